import { screen } from '@testing-library/react-native';

import { openImport, pressAndWait } from '@/__tests__/support/diveImport/importScreens';
import { pressControl } from '@/__tests__/support/renderApp';

describe('Bluetooth import', () => {
  const DOWNLOAD_TIME_MS = 20_000;
  const openBluetoothImport = (option) =>
    openImport('BluetoothImport', { scenarios: { 'dive-computer': option } });

  async function connectToComputer(name = /^Perdix 2/) {
    await pressAndWait('Find the computer');
    await pressAndWait(name, 15_000);
  }

  async function downloadAllDives(option) {
    const app = await openBluetoothImport(option);
    await connectToComputer();
    await pressAndWait('Import 8 dives', DOWNLOAD_TIME_MS);
    return app;
  }

  it('says which models need a file', async () => {
    await openBluetoothImport('works');
    expect(screen.getByText(/Predator, Petrel 1 and NERD 1 need a file/)).toBeOnTheScreen();
  });

  it('does not let a double tap cancel the search', async () => {
    await openBluetoothImport('works');
    await pressControl('Find the computer');
    await pressAndWait('Cancel');
    expect(screen.getByRole('button', { name: /^Perdix 2/ })).toBeOnTheScreen();
  });

  it('imports only the ticked dives', async () => {
    const app = await openBluetoothImport('works');
    await connectToComputer(/^Perdix 3/);
    await pressControl(/11:05/, 'checkbox');
    await pressAndWait('Import 7 dives', DOWNLOAD_TIME_MS);
    expect(await app.listStoredDives()).toHaveLength(7);
  });

  it('links to settings when permission is denied', async () => {
    const openSystemSettings = jest.fn();
    await openImport('BluetoothImport', {
      scenarios: { 'dive-computer': 'permission-denied' },
      serviceOverrides: { openSystemSettings },
    });
    await pressAndWait('Find the computer');
    await pressControl('Open settings');
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['permission-denied', 'Allow Bluetooth in settings'],
    ['bluetooth-off', 'Bluetooth is off'],
    ['nothing-found', 'No computer found'],
  ])('explains a search that ends in %s', async (option, expectedTitle) => {
    await openBluetoothImport(option);
    await pressAndWait('Find the computer', 21_000);
    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it.each([
    ['never-answers', 'The computer did not answer'],
    ['no-dives', 'No dives on this computer'],
  ])('explains a connection that ends in %s', async (option, expectedTitle) => {
    await openBluetoothImport(option);
    await connectToComputer();
    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  describe('during the third dive of a download', () => {
    async function startDownload() {
      const app = await openBluetoothImport('works');
      await connectToComputer();
      await pressControl('Import 8 dives');
      await screen.findByText('Fetching dive 3 of 8', {}, { timeout: DOWNLOAD_TIME_MS });
      return app;
    }

    it('keeps the screen on', async () => {
      const app = await startDownload();
      expect(app.services.keepAwake.isScreenKeptOn()).toBe(true);
    });

    it('reports the completed dives on Stop', async () => {
      await startDownload();
      await pressAndWait('Stop');
      expect(screen.getByText('2 imported, 6 missing')).toBeOnTheScreen();
    });

    it('does not let a double tap on Stop reach Undo', async () => {
      const app = await startDownload();
      await pressAndWait('Stop', 200);
      await pressAndWait('Undo import');
      expect(await app.listStoredDives()).toHaveLength(2);
    });

    it('keeps the completed dives and fetches no more on Back', async () => {
      const app = await startDownload();
      await pressAndWait('Back', DOWNLOAD_TIME_MS);
      expect(await app.listStoredDives()).toHaveLength(2);
    });
  });

  describe('after a dropped link', () => {
    it('says how many dives are missing', async () => {
      await downloadAllDives('drops-link');
      expect(screen.getByText('3 imported, 5 missing')).toBeOnTheScreen();
    });

    it('fetches only the missing dives', async () => {
      const app = await downloadAllDives('drops-link');
      await app.changeScenarios({ 'dive-computer': 'works' });
      await pressAndWait('Fetch 5 missing dives');
      await connectToComputer();
      expect(screen.getByText('8 imported')).toBeOnTheScreen();
    });

    it('shows a different computer’s list, with the imported dives marked', async () => {
      await downloadAllDives('drops-link');
      await pressAndWait('Fetch 5 missing dives');
      await connectToComputer(/^Perdix 3/);
      expect(screen.getAllByLabelText(/already imported$/)).toHaveLength(3);
    });
  });
});
