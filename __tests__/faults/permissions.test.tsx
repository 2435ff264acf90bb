import { screen } from '@testing-library/react-native';

import { advanceTime, openRoute, pressControl, renderApp } from '@/__tests__/support/renderApp';

it.each([
  ['location', 'Location', { location: 'denied' }, /settings/i],
  ['the camera', 'ScanSheet', { camera: 'denied' }, /Allow the camera/],
  [
    'Bluetooth',
    'BluetoothImport',
    { 'dive-computer': 'permission-denied' },
    /Allow Bluetooth in settings/,
  ],
])(
  'dials and records the call while %s is denied',
  async (_name, routeName, scenarios, expectedText) => {
    const { connection } = await renderApp({ scenarios });
    await openRoute(routeName);
    if (routeName === 'BluetoothImport') await pressControl(/^(Search|Scan|Find|Look)/);
    await advanceTime(1000);
    await screen.findAllByText(expectedText);

    await pressControl(/^Call local emergency/);

    expect(await connection.execute('SELECT kind FROM events')).toEqual([{ kind: 'call' }]);
  },
);
