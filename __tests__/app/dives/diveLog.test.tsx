import { fireEvent, screen } from '@testing-library/react-native';

import { createSquareDive, scheduleAfter } from '@/__tests__/support/diveFixtures';
import {
  openDive,
  openDiveForm,
  pickTime,
  renderDiveLog,
  submitDiveForm,
} from '@/__tests__/support/diveScreens';
import {
  advanceTime,
  enterText,
  openTab,
  pressControl,
  renderApp,
} from '@/__tests__/support/renderApp';

const MONDAY = 'Mon 1 Jun 2026';
const morningDive = createSquareDive(18, 45);

describe('days list', () => {
  it('summarises a day without reading samples', async () => {
    const app = await renderDiveLog([
      morningDive,
      scheduleAfter(morningDive, 1, createSquareDive(25, 30)),
    ]);
    await app.connection.executeScript('DROP TABLE dive_samples');
    await app.restartApp();
    await openTab('Dives');
    expect(screen.getByRole('button', { name: `${MONDAY}, 2 dives · max 25 m` })).toBeOnTheScreen();
  });

  it('goes to a month that is beyond the first page', async () => {
    const weeklyDives = Array.from({ length: 40 }, (_, weekIndex) =>
      scheduleAfter(morningDive, weekIndex * 7 * 24, morningDive),
    );
    await renderDiveLog(weeklyDives);
    await pressControl('Go to a month');
    await pressControl('Jun', 'radio');
    expect(await screen.findByText(MONDAY)).toBeOnTheScreen();
  });

  it('recovers from a failed read', async () => {
    const app = await renderApp();
    await app.changeScenarios({ storage: 'reads-fail' });
    await openTab('Dives');
    await app.changeScenarios({ storage: 'works' });
    await pressControl('Try again');
    expect(screen.getByText('No dives yet')).toBeOnTheScreen();
  });
});

describe('day', () => {
  async function openTuesday() {
    const tuesdayDive = scheduleAfter(morningDive, 20, morningDive);
    await renderDiveLog([morningDive, tuesdayDive, scheduleAfter(tuesdayDive, 1.5, morningDive)]);
    await pressControl(/^Tue 2 Jun 2026/);
    await screen.findByText('This day');
  }

  it('shows the surface interval between dives', async () => {
    await openTuesday();
    expect(screen.getByText('1 h 30 min at the surface')).toBeOnTheScreen();
  });

  it('shows the surface interval since the previous day', async () => {
    await openTuesday();
    expect(screen.getByText('20 h 00 min at the surface')).toBeOnTheScreen();
  });

  it('says that an earlier day contributes', async () => {
    await openTuesday();
    expect(screen.getByText('Includes gas left from Mon 1 Jun.')).toBeOnTheScreen();
  });

  it('leaves earlier days out when started fresh', async () => {
    await openTuesday();
    await pressControl('Start this day fresh', 'switch');
    expect(await screen.findByText(/earlier days are not counted/)).toBeOnTheScreen();
  });

  it('analyses again with new gradient factors', async () => {
    await openTuesday();
    await pressControl(/^Gradient factors/);
    await enterText('GF high', '70');
    await pressControl('Save day');
    expect(
      await screen.findByRole('button', { name: /^Dive 1, .*Above your chosen GF ceiling/ }),
    ).toBeOnTheScreen();
  });

  it('applies the usual gradient factors to another day', async () => {
    await openTuesday();
    await pressControl(/^Gradient factors/);
    await enterText('GF high', '70');
    await pressControl('Make these my usual factors', 'switch');
    await pressControl('Save day');
    await pressControl('Back');
    await pressControl(new RegExp(`^${MONDAY}`));
    expect(await screen.findByText('Low 30, high 70')).toBeOnTheScreen();
  });

  it('shows a saved note', async () => {
    await openTuesday();
    await pressControl(/^Note/);
    await enterText('Note', "Jack's reef; <strong> current");
    await pressControl('Save day');
    expect(await screen.findByText("Jack's reef; <strong> current")).toBeOnTheScreen();
  });

  it('leaves the list when deleted', async () => {
    await openTuesday();
    await pressControl('Delete day');
    await pressControl('Delete');
    expect(await screen.findByText('1 dive')).toBeOnTheScreen();
    expect(screen.queryByText('Tue 2 Jun 2026')).toBeNull();
  });
});

describe('manual entry', () => {
  it('rejects a start that overlaps another dive', async () => {
    await renderDiveLog([morningDive]);
    await openDiveForm();
    await submitDiveForm({ start: '2026-06-01 08:30', depth: '12', minutes: '30' });
    expect(
      screen.getByText('This overlaps the dive on Mon 1 Jun, 08:00 (45 min).'),
    ).toBeOnTheScreen();
  });

  it('stores a depth entered in feet as metres', async () => {
    const app = await renderDiveLog();
    await app.connection.execute(`INSERT INTO settings VALUES ('depthUnit', '"feet"')`);
    await app.restartApp();
    await openTab('Dives');
    await openDiveForm();
    await submitDiveForm({ depth: '100', minutes: '20' });
    expect(screen.getByLabelText('Max depth: 100 ft')).toBeOnTheScreen();
    expect(await app.connection.execute('SELECT max_depth_m FROM dives')).toEqual([
      { max_depth_m: 30.48 },
    ]);
  });

  async function submitWithFullStorage() {
    const app = await renderDiveLog();
    await openDiveForm();
    await app.changeScenarios({ storage: 'full' });
    await submitDiveForm({ depth: '12', minutes: '30' });
    return app;
  }

  it('says that storage is full', async () => {
    await submitWithFullStorage();
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  it('saves the same entry once storage is free', async () => {
    const app = await submitWithFullStorage();
    await app.changeScenarios({ storage: 'works' });
    await pressControl('Save dive');
    expect(await screen.findByLabelText('Max depth: 12 m')).toBeOnTheScreen();
  });

  it('stores one dive when Save is tapped twice', async () => {
    const app = await renderDiveLog();
    await openDiveForm();
    await submitDiveForm({ depth: '12', minutes: '' });
    await enterText('Dive time', '30');
    const saveButton = screen.getByRole('button', { name: 'Save dive' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(100);
    expect(await app.connection.execute('SELECT id FROM dives')).toHaveLength(1);
  });

  it('asks before discarding typed text', async () => {
    await renderDiveLog();
    await openDiveForm();
    await enterText('Maximum depth', '12');
    await pressControl('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('shows the edited depth', async () => {
    await renderDiveLog([morningDive]);
    await openDive(MONDAY);
    await pressControl('Edit dive');
    await enterText('Maximum depth', '21,5');
    await pressControl('Save dive');
    expect(await screen.findByLabelText('Max depth: 21.5 m')).toBeOnTheScreen();
  });

  it('lists a recorded dive under its corrected date', async () => {
    await renderDiveLog([{ ...morningDive, source: 'file' }]);
    await openDive(MONDAY);
    await pressControl('Edit dive');
    await pickTime(/^Start, /, '2026-06-05 10:00');
    await pressControl('Save dive');
    await pressControl('Back');
    expect(
      await screen.findByRole('button', { name: /^Fri 5 Jun 2026, 1 dive/ }),
    ).toBeOnTheScreen();
  });

  it('returns to the empty list after the only dive is deleted', async () => {
    await renderDiveLog([morningDive]);
    await openDive(MONDAY);
    await pressControl('Delete dive');
    await pressControl('Delete');
    expect(await screen.findByText('No dives yet')).toBeOnTheScreen();
  });
});
