import { fireEvent, screen } from '@testing-library/react-native';

import {
  addNote,
  closeIncident,
  listCallButtons,
  listTimelineEntries,
  startIncident,
} from '@/__tests__/support/incidentSteps';
import {
  advanceTime,
  enterText,
  LAUNCH_TIME_MS,
  openRoute,
  pressControl,
  renderApp,
} from '@/__tests__/support/renderApp';

describe('a restart', () => {
  const steps = [
    { name: 'starting', perform: () => startIncident() },
    { name: 'dialling', perform: () => pressControl(/^Call local emergency/) },
    { name: 'starting oxygen', perform: () => pressControl('Log oxygen start') },
    { name: 'a note', perform: () => addNote('Awake') },
    { name: 'starting CPR', perform: startCprAndReturn },
    { name: 'closing', perform: closeIncident },
  ];

  async function startCprAndReturn() {
    await openRoute('NotResponding');
    await pressControl(/an adult collapsed/);
    await openRoute('Incident');
  }

  it.each(steps.map(({ name }, stepIndex) => [name, stepIndex]))(
    'keeps the timeline after %s',
    async (_name, stepIndex) => {
      const app = await renderApp();
      for (const step of steps.slice(0, stepIndex + 1)) await step.perform();
      const expectedEntries = listTimelineEntries();

      await app.restartApp();

      const [{ id }] = await app.connection.execute('SELECT id FROM incidents');
      await openRoute('Report', { incidentId: id });
      expect(listTimelineEntries()).toEqual(expectedEntries);
    },
  );
});

describe('a double tap', () => {
  async function pressTwice(name) {
    const button = screen.getByRole('button', { name });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(0);
  }

  it('on Start opens one incident', async () => {
    const { connection } = await renderApp();
    await openRoute('StartIncident');
    await pressTwice('Start and see first aid');
    expect(await connection.execute('SELECT status FROM incidents')).toEqual([{ status: 'open' }]);
  });

  it('on Save stores one note', async () => {
    await renderApp();
    await startIncident();
    await pressControl('Add note');
    await enterText('Note', 'Once');
    await pressTwice('Save note');
    expect(listTimelineEntries()).toEqual(['14:32, Note, Once']);
  });

  it('on the oxygen tile leaves the oxygen running', async () => {
    await renderApp();
    await startIncident();
    await pressTwice('Log oxygen start');
    expect(listTimelineEntries()).toEqual(['14:32, Oxygen started']);
  });

  it('on Close closes one incident', async () => {
    const { connection } = await renderApp();
    await startIncident();
    await pressControl('Close incident');
    await pressTwice('Close it');
    expect(await connection.execute('SELECT status FROM incidents')).toEqual([
      { status: 'closed' },
    ]);
  });
});

describe('a change during an incident', () => {
  it('of the clock keeps the order of the timeline', async () => {
    const app = await renderApp();
    await startIncident();
    await addNote('Before');
    jest.setSystemTime(LAUNCH_TIME_MS - 3_600_000);
    await addNote('After');
    await app.restartApp();
    await openRoute('Incident');
    expect(listTimelineEntries()).toEqual(['13:32, Note, After', '14:32, Note, Before']);
  });

  it('of the zone marks later entries with their offset', async () => {
    const { services } = await renderApp();
    await startIncident();
    await addNote('Before');
    services.clock.getTimestamp = () => ({ epochMs: Date.now(), utcOffsetMinutes: 180 });
    await addNote('After');
    expect(listTimelineEntries()).toEqual(['15:32, UTC+03:00, Note, After', '14:32, Note, Before']);
  });
});

describe('a screen that throws', () => {
  beforeEach(async () => {
    await renderApp();
    await startIncident();
    await addNote('Before the error');
    // React logs the error that the boundary catches. Report throws without its parameters.
    const errorLog = jest.spyOn(console, 'error').mockImplementation();
    await openRoute('Report');
    errorLog.mockRestore();
  });

  it('leaves both call buttons', () => {
    expect(listCallButtons()).toHaveLength(2);
  });

  it('offers the way back to Home', async () => {
    await pressControl('Back to Home');
    expect(screen.getByRole('button', { name: /Not responding/ })).toBeVisible();
  });

  it('loses no entry', async () => {
    await pressControl('Back to Home');
    await openRoute('Incident');
    expect(listTimelineEntries()).toEqual(['14:32, Note, Before the error']);
  });
});
