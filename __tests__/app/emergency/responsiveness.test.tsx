import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, enterText, pressControl, renderApp } from '@/__tests__/support/renderApp';
import { createFakeLocationService } from '@/dev/stand-ins/createFakeLocationService';
import * as phoneScript from '@/src/callScript/buildPhoneScript';
import * as gazetteer from '@/src/location/gazetteer';

const findNearestPlace = jest.spyOn(gazetteer, 'findNearestPlace');
const buildPhoneScript = jest.spyOn(phoneScript, 'buildPhoneScript');

it('does not read the gazetteer within a dial tap', async () => {
  findNearestPlace.mockClear();
  await renderApp({ scenarios: { location: 'granted' } });

  fireEvent.press(screen.getByRole('button', { name: 'Call local emergency, 123' }));
  expect(findNearestPlace).not.toHaveBeenCalled();

  await advanceTime(0);
  expect(findNearestPlace).toHaveBeenCalled();
});

it('does not rebuild the script while a doctor’s note is typed', async () => {
  await renderApp({ scenarios: { location: 'granted' } });
  await pressControl('Call script');
  await enterText('Doctor said', 'H');
  buildPhoneScript.mockClear();

  await enterText('Doctor said', 'Head for port');

  expect(buildPhoneScript).not.toHaveBeenCalled();
});

it('rebuilds the script twice for a minute of one fix a second', async () => {
  const location = createFakeLocationService();
  const watchPosition = jest.spyOn(location, 'watchPosition');
  await renderApp({ scenarios: { location: 'granted' }, serviceOverrides: { location } });
  await pressControl('Call script');
  const [reportFix] = watchPosition.mock.lastCall;
  buildPhoneScript.mockClear();

  for (let elapsedS = 1; elapsedS <= 60; elapsedS += 1) {
    const lat = 26.31 + elapsedS / 100_000;
    act(() => reportFix({ lat, lon: 34.85, accuracyM: 8, atMs: Date.now() + elapsedS * 1000 }));
  }

  expect(buildPhoneScript).toHaveBeenCalledTimes(2);
});
