import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createShortDives } from '@/__tests__/support/diveImport/createTestTarget';
import { DIVE_QUERY, openImport, pressAndWait } from '@/__tests__/support/diveImport/importScreens';
import { writeUddfDocument } from '@/__tests__/support/diveImport/xmlFixtures';
import { openRoute, openTab, pressControl, renderApp } from '@/__tests__/support/renderApp';
import { createFile } from '@/dev/samples/dives/sampleFiles';
import { writeUddf } from '@/dev/samples/dives/writeUddf';

describe('file import', () => {
  const openFileImport = (option) =>
    openImport('ImportFile', { scenarios: { 'dive-file': option } });

  async function importFile(option) {
    const app = await openFileImport(option);
    await pressAndWait('Choose files');
    return app;
  }

  it('announces what was imported and skipped', async () => {
    await importFile('with-skipped-dives');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      '8 imported, 1 duplicate, 1 probable duplicate, 1 without a profile',
    );
  });

  it('lists an overlapping dive by its start', async () => {
    await importFile('with-skipped-dives');
    expect(screen.getByText(/Jan 2027, 14:36$/)).toBeOnTheScreen();
  });

  it('reads UTF-16 with the phone’s text decoder', async () => {
    const bytes = new Uint8Array(Buffer.from(`\ufeff${writeUddfDocument()}`, 'utf16le'));
    const filePicker = { pickFiles: async () => [createFile('LOG.UDDF', bytes)] };
    await openImport('ImportFile', { serviceOverrides: { filePicker } });
    await pressAndWait('Choose files');
    expect(screen.getByText('Sat 14 Mar 2026, 09:30')).toBeOnTheScreen();
  });

  it('removes only its own dives on Undo', async () => {
    const app = await importFile('several-files');
    await pressAndWait('Done');
    await app.changeScenarios({ 'dive-file': 'sample-dives' });
    await openRoute('ImportFile');
    await pressAndWait('Choose files');
    await pressAndWait('Undo import');
    expect(await app.listStoredDives()).toHaveLength(2);
  });

  it('says so when Undo fails', async () => {
    const app = await importFile('several-files');
    await app.changeScenarios({ storage: 'full' });
    await pressAndWait('Undo import');
    expect(screen.getByText('Could not undo')).toBeOnTheScreen();
  });

  it.each([
    ['no-samples', 'It has no depth samples.'],
    ['too-deep', 'It has a dive deeper than 200 m.'],
    ['truncated', 'It is cut short.'],
    ['unknown-format', 'It is in an unknown format.'],
    ['database', 'It is a database, not an export.'],
  ])('gives the cause for the rejected file %s', async (option, expectedCause) => {
    await importFile(option);
    expect(screen.getByText(/file could not be read/)).toBeOnTheScreen();
    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  });

  it('stays on the first step when the picker is dismissed', async () => {
    await importFile('cancelled');
    expect(screen.getByRole('button', { name: 'Choose files' })).toBeEnabled();
  });

  it('stores an ambiguous date as the user confirms it', async () => {
    const app = await importFile('ambiguous-date');
    await pressAndWait('4 Jun 2026');
    expect(await app.listStoredDives()).toMatchObject([{ startAt: '2026-06-04T11:58:49' }]);
  });

  it('gives the casualty’s last 48 hours to the incident and nothing to the log', async () => {
    const { connection } = await renderApp();
    await pressAndWait(/^Call local emergency/);
    const [{ incidentId }] = await connection.execute('SELECT id AS incidentId FROM incidents');
    await openRoute('ImportFile', { incidentId });
    await pressAndWait('Choose files');
    await pressAndWait('Import 5 dives');
    expect(await connection.execute(DIVE_QUERY)).toMatchObject(Array(5).fill({ incidentId }));
  });

  it('warns when one of several files is rejected', async () => {
    await importFile('several-files');
    expect(screen.getByRole('heading', { name: 'Not every file was read' })).toBeOnTheScreen();
  });

  it('returns to an unchanged list when left while saving', async () => {
    const file = createFile('log.uddf', writeUddf(createShortDives(60)));
    await renderApp({ serviceOverrides: { filePicker: { pickFiles: async () => [file] } } });
    await openTab('Dives');
    await openRoute('ImportFile');
    await pressControl('Choose files');
    await screen.findByText('20 of 60', {}, { interval: 1 });
    await pressAndWait('Back');
    expect(screen.getByRole('heading', { name: 'No dives yet' })).toBeOnTheScreen();
  });

  describe('while the file is being read', () => {
    async function startSlowImport(content) {
      const bytes = new Uint8Array(Buffer.from(content));
      const readBytes = () => new Promise((resolve) => setTimeout(resolve, 5000, bytes));
      const filePicker = {
        pickFiles: async () => [{ ...createFile('log.uddf', bytes), readBytes }],
      };
      const app = await openImport('ImportFile', { serviceOverrides: { filePicker } });
      await pressAndWait('Choose files');
      return {
        ...app,
        listCalls: () => app.connection.execute("SELECT id FROM events WHERE kind = 'call'"),
      };
    }

    it('saves an incident event at once', async () => {
      const app = await startSlowImport(writeUddfDocument());
      await pressAndWait(/^Call local emergency/);
      expect(screen.getByRole('progressbar', { name: 'Reading the file' })).toBeOnTheScreen();
      expect(await app.listCalls()).toHaveLength(1);
    });

    it('keeps that event when the import then fails', async () => {
      const app = await startSlowImport(writeUddfDocument().slice(0, -20));
      await pressAndWait(/^Call local emergency/, 5000);
      expect(screen.getByText(/file could not be read/)).toBeOnTheScreen();
      expect(await app.listCalls()).toHaveLength(1);
    });

    it.each(['Cancel', 'Back'])('adds no dive after %s', async (buttonName) => {
      const app = await startSlowImport(writeUddfDocument());
      await pressAndWait(buttonName, 5000);
      expect(await app.listStoredDives()).toEqual([]);
    });
  });

  describe('with full storage', () => {
    async function importIntoFullStorage() {
      const app = await importFile('several-files');
      await pressAndWait('Done');
      await app.changeScenarios({ 'dive-file': 'sample-dives', storage: 'full' });
      await openRoute('ImportFile');
      await pressAndWait('Choose files');
      return app;
    }

    it('names the cause', async () => {
      await importIntoFullStorage();
      expect(screen.getByText('The phone’s storage is full')).toBeOnTheScreen();
    });

    it('loses no saved dive', async () => {
      const app = await importIntoFullStorage();
      expect(await app.listStoredDives()).toHaveLength(2);
    });

    it('leaves the call bar working', async () => {
      const app = await importIntoFullStorage();
      const openDialer = jest.spyOn(app.services.dialer, 'dialNumber');
      await pressAndWait(/^Call local emergency/);
      expect(openDialer).toHaveBeenCalledTimes(1);
    });

    it('completes on retry once there is space', async () => {
      const app = await importIntoFullStorage();
      await app.changeScenarios({ storage: 'works' });
      await pressAndWait('Try again');
      expect(screen.getByText('6 imported, 2 duplicates')).toBeOnTheScreen();
    });
  });
});
