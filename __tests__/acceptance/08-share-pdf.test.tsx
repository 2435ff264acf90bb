import { addNote, closeIncident, startIncident } from '@/__tests__/support/incidentSteps';
import { pressExamButtons } from '@/__tests__/support/neuroExamActions';
import { enterText, openRoute, pressControl, renderApp } from '@/__tests__/support/renderApp';

describe('acceptance 8: Share PDF on a closed incident', () => {
  let sharedDocuments;

  beforeAll(async () => {
    const { services } = await renderApp();
    await startIncident();
    await addNote('Moved into the shade');
    await openRoute('NeuroExam');
    await pressExamButtons('Start exam', 'Normal');
    await openRoute('CallScript');
    await enterText('Doctor said', 'Give oxygen');
    await pressControl('Save');
    await openRoute('Incident');
    await closeIncident();
    await pressControl('Share PDF');
    ({ sharedDocuments } = services.pdf);
  });

  it('opens the share sheet with one PDF', () => {
    expect(sharedDocuments).toMatchObject([{ fileName: 'Topside-incident-2027-01-09-1432.pdf' }]);
  });

  it('includes the timeline', () => {
    expect(sharedDocuments[0].html).toMatch(/<h2>Timeline<.*14:32:00.*Moved into the shade/s);
  });

  it('includes the neuro results', () => {
    expect(sharedDocuments[0].html).toMatch(
      /<h2>Neuro exam results<.*Orientation<\/td><td>Normal/s,
    );
  });

  it("includes the doctor's notes", () => {
    expect(sharedDocuments[0].html).toContain('14:32: Give oxygen');
  });
});
