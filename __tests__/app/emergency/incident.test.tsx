import { screen } from '@testing-library/react-native';

import {
  addNote,
  closeIncident,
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
import { renderPopulatedApp } from '@/__tests__/support/renderPopulatedApp';
import { seedPlan } from '@/__tests__/support/seedPlan';
import { navigationRef } from '@/app/navigation/navigationRef';
import { IDLE_LIMIT_MS } from '@/src/incident/findIdleGap';

describe('Start incident', () => {
  it('leads to the cards', async () => {
    await renderApp();
    await pressControl('Start incident');
    await pressControl('Start and see first aid');
    expect(navigationRef.getCurrentRoute().name).toBe('FirstAid');
  });

  it('offers to continue an open incident', async () => {
    await renderApp();
    await startIncident('First casualty');
    await openRoute('StartIncident');
    await pressControl('Continue this incident');
    expect(screen.getByRole('heading', { name: 'First casualty' })).toBeVisible();
  });

  it('closes the open incident before starting another', async () => {
    const { connection } = await renderApp();
    await startIncident();
    await openRoute('StartIncident');
    await pressControl('Close it and start a new one');
    await pressControl('Start and see first aid');
    expect(await connection.execute('SELECT status FROM incidents ORDER BY rowid')).toEqual([
      { status: 'closed' },
      { status: 'open' },
    ]);
  });
});

describe('the open incident', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp();
    await startIncident();
  });

  it('still asks for the emergency number after the hotline was dialled', async () => {
    await pressControl(/^Call dive hotline/);
    expect(
      screen.getByText(/Dialled 14:32: Dive hotline.*\s+Emergency number not dialled yet/),
    ).toBeVisible();
  });

  it('dials the emergency number from the first task', async () => {
    await pressControl('Call for help');
    expect(app.services.dialer.dialedNumbers).toEqual(['112']);
  });

  it('times the oxygen from one tap', async () => {
    await pressControl('Log oxygen start');
    jest.setSystemTime(Date.now() + 64_000);
    await advanceTime(1000);
    expect(screen.getByText('1:05')).toBeVisible();
  });

  it('keeps the diver flag editable', async () => {
    await pressControl('Edit casualty');
    await pressControl('No', 'radio');
    await pressControl('Done');
    expect(screen.getByText('Incident · Non-diver')).toBeVisible();
  });

  it('keeps a note draft when its sheet is dismissed', async () => {
    await pressControl('Add note');
    await enterText('Note', 'Half a thought');
    await pressControl('Dismiss');
    await pressControl('Finish note');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
  });

  it("shows the active plan's oxygen location", async () => {
    await seedPlan(app, { isActive: true, oxygenLocation: 'Aft locker' });
    await openRoute('Incident');
    expect(screen.getByText('Aft locker')).toBeVisible();
  });

  it('prefers the active plan to the one that it started with', async () => {
    await seedPlan(app, { isActive: true, oxygenLocation: 'Aft locker' });
    await seedPlan(app, { isActive: true, id: 'plan-2', oxygenLocation: 'Wheelhouse' });
    await openRoute('Incident');
    expect(screen.getByText('Wheelhouse')).toBeVisible();
  });

  it('asks for a note draft to be finished before the report', async () => {
    await pressControl('Add note');
    await enterText('Note', 'Half a thought');
    await pressControl('Dismiss');
    await pressControl('Report');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
  });

  describe('after two idle hours', () => {
    beforeEach(async () => {
      jest.setSystemTime(LAUNCH_TIME_MS + IDLE_LIMIT_MS);
      await app.restartApp();
    });

    it('stops asking once the user continues it', async () => {
      await pressControl('Yes, continue');
      expect(screen.queryByText('Is this the same emergency?')).toBeNull();
    });

    it('closes when the user says it is another emergency', async () => {
      await pressControl('No, close it');
      expect(await app.connection.execute('SELECT status FROM incidents')).toEqual([
        { status: 'closed' },
      ]);
    });
  });
});

describe('a closed incident', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp();
    await startIncident();
    await addNote('Handed over');
    await closeIncident();
    await app.restartApp();
    await openRoute('IncidentHistory');
    await pressControl('Blue wetsuit');
  });

  it('opens from the history with its timeline', () => {
    expect(listTimelineEntries()).toEqual(['14:32, Note, Handed over']);
  });

  it('takes no further events', async () => {
    await pressControl(/^Call local emergency/);
    expect(listTimelineEntries()).toHaveLength(1);
  });

  it('can be deleted', async () => {
    await pressControl('Delete');
    await pressControl('Delete incident');
    expect(screen.getByText('No past incidents')).toBeVisible();
  });
});

describe('the report', () => {
  it('shows the summary in large text for the handover', async () => {
    await renderApp();
    await startIncident();
    await pressControl('Log oxygen start');
    await pressControl('Report');
    await pressControl('Show the doctor');
    expect(screen.getByText('From 14:32, no stop recorded')).toHaveStyle({ fontSize: 24 });
  });

  it('leads the handover with the care given after CPR', async () => {
    await renderApp();
    await openRoute('Cpr');
    await pressControl('Start CPR');
    await openRoute('Incident');
    await pressControl('Report');
    await pressControl('Show the doctor');
    const [firstGroupTitle] = screen.getAllByText(/^(Casualty|First aid and findings)$/);
    expect(firstGroupTitle).toHaveTextContent('First aid and findings');
  });

  it('keeps the screen on during the handover', async () => {
    const { services } = await renderApp();
    await startIncident();
    await pressControl('Report');
    await pressControl('Show the doctor');
    expect(services.keepAwake.isScreenKeptOn()).toBe(true);
  });

  it('does not offer deletion when unsaved text keeps it open after Close', async () => {
    const { connection } = await renderApp();
    await startIncident();
    await openRoute('CallScript');
    await enterText('Doctor said', 'Half a thought');
    const [{ id }] = await connection.execute('SELECT id FROM incidents');
    await openRoute('Report', { incidentId: id });
    await closeIncident();
    expect(screen.queryByText('Delete this incident?')).toBeNull();
  });

  it('includes unsaved events in the PDF', async () => {
    const app = await renderApp();
    await startIncident();
    await app.changeScenarios({ storage: 'full' });
    await addNote('Not on disk');
    await pressControl('Report');
    await pressControl('Share PDF');
    expect(app.services.pdf.sharedDocuments[0].html).toContain('Not on disk');
  });

  it('names full storage as the cause of a failed PDF', async () => {
    await renderApp({ scenarios: { pdf: 'storage-full' } });
    await startIncident();
    await pressControl('Report');
    await pressControl('Share PDF');
    expect(screen.getByText(/Phone storage is full/)).toBeVisible();
  });

  it('shares the PDF on Retry after a failure', async () => {
    const app = await renderApp({ scenarios: { pdf: 'fails' } });
    await startIncident();
    await pressControl('Report');
    await pressControl('Share PDF');
    await app.changeScenarios({ pdf: 'works' });
    await pressControl('Retry');
    expect(app.services.pdf.sharedDocuments).toHaveLength(1);
  });
});

describe.each(['Report', 'Handover'])('%s with an attached dive', (routeName) => {
  beforeEach(async () => {
    await renderPopulatedApp();
    await openRoute(routeName, { incidentId: 'open-incident' });
  });

  it('counts it in the summary', () => {
    expect(screen.getByText('1 dive on 1 day, deepest 79 feet')).toBeVisible();
  });

  it("leads to the casualty's dives", async () => {
    await pressControl("The casualty's dives");
    expect(navigationRef.getCurrentRoute().name).toBe('IncidentDives');
  });
});
