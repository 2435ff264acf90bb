// Data stored by version 1 must open whole in every later release.
import { screen } from '@testing-library/react-native';

import { listTimelineEntries } from '@/__tests__/support/incidentSteps';
import { advanceTime, openRoute, pressControl } from '@/__tests__/support/renderApp';
import { renderPopulatedApp, VERSION_1_SQL } from '@/__tests__/support/renderPopulatedApp';
import { MIGRATIONS } from '@/src/storage/migrations';

it('keeps the first migration as it was released', () => {
  expect(VERSION_1_SQL).toContain(MIGRATIONS[0]);
});

describe('on a version 1 database', () => {
  let app;

  beforeEach(async () => {
    app = await renderPopulatedApp();
  });

  it('names the active plan in the call bar', async () => {
    await openRoute('About');
    expect(screen.getByText(/North reefs day boat/)).toBeVisible();
  });

  it("shows the open incident's timeline", async () => {
    await openRoute('Incident');
    expect(listTimelineEntries()).toEqual(
      expect.arrayContaining([
        '14:14, Doctor said, Keep on oxygen, head for port',
        '14:09, Strength: abnormal, Left leg',
      ]),
    );
  });

  it('lists the closed incident', async () => {
    await openRoute('IncidentHistory');
    expect(screen.getByLabelText('Swimmer, 8 Jan 2027, 14:00 · 4 entries')).toBeVisible();
  });

  it('shows a logged dive in the stored depth unit', async () => {
    await openRoute('DiveDetail', { diveId: 'dive-2' });
    expect(await screen.findByLabelText('Max depth: 79 ft')).toBeVisible();
  });

  it("puts the casualty's dive in the PDF", async () => {
    await openRoute('Report', { incidentId: 'open-incident' });
    await pressControl('Share PDF');
    await advanceTime(1000);
    expect(app.services.pdf.sharedDocuments[0].html).toMatch(
      /The casualty's dives.*9 Jan 2027, 12:45.*<svg/s,
    );
  });
});
