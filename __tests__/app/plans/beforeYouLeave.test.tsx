import { screen } from '@testing-library/react-native';

import { advanceTime, openTab, pressControl, renderApp } from '@/__tests__/support/renderApp';
import { seedPlan } from '@/__tests__/support/seedPlan';

const SOUND_TEST_DURATION_MS = 2500;

async function openChecks({ scenarios = {}, plan = null } = {}) {
  const app = await renderApp({ scenarios });
  if (plan) await seedPlan(app, plan);
  await openTab('Plans');
  await pressControl(/^Before you leave/);
  return app;
}

function expectCheck(expectedSummary) {
  expect(screen.getByLabelText(expectedSummary)).toBeOnTheScreen();
}

it('passes no check on a fresh install', async () => {
  await openChecks();

  expect(screen.getByText('0 of 5 ready')).toBeOnTheScreen();
});

it('asks for the location permission and finds the position', async () => {
  await openChecks();

  await pressControl('Use my location');

  expectCheck(/^GPS position, ready/);
});

it('offers the system settings when location is denied', async () => {
  await openChecks({ scenarios: { location: 'denied' } });

  expect(screen.getByRole('button', { name: 'Allow location' })).toBeOnTheScreen();
});

it("opens the phone's location switch when location is switched off", async () => {
  const { services } = await openChecks({ scenarios: { location: 'switched-off' } });
  const openServiceSettings = jest.spyOn(services.location, 'openServiceSettings');

  await pressControl('Turn on location');

  expect(openServiceSettings).toHaveBeenCalled();
});

it('does not pass a stored position once the permission has lapsed', async () => {
  const app = await renderApp({ scenarios: { location: 'granted' } });
  await app.changeScenarios({ location: 'not-asked' });
  await app.restartApp();

  await openTab('Plans');
  await pressControl(/^Before you leave/);

  expectCheck(/^GPS position, not ready/);
});

it('does not pass a region taken from an old position', async () => {
  await openChecks({ scenarios: { location: 'granted', position: 'old-fix' } });

  expectCheck(/^Region, not ready/);
});

it("notices that the last trip's plan is for another region", async () => {
  await openChecks({
    scenarios: { location: 'granted', position: 'australia' },
    plan: { isActive: true },
  });

  expectCheck('Region, not ready. The numbers are for Egypt, but you seem to be in Australia.');
});

it("does not pass the last trip's plan", async () => {
  await openChecks({
    scenarios: { location: 'granted', position: 'australia' },
    plan: { isActive: true },
  });

  expectCheck('Action plan, not ready. North reefs day boat is for Egypt.');
});

it('leads to the list when no saved plan is in use', async () => {
  await openChecks({ plan: { isActive: false } });

  await pressControl('Choose a plan');

  expect(screen.getByText('Your plans')).toBeOnTheScreen();
});

it('does not pass the sound until the user has heard it', async () => {
  await openChecks();

  await pressControl('Test sound');
  await advanceTime(SOUND_TEST_DURATION_MS);
  await pressControl('No sound');

  expectCheck(/^Sound, not ready. Turn the volume up/);
});

it('reports a sound that fails to play', async () => {
  await openChecks({ scenarios: { sound: 'interrupted' } });

  await pressControl('Test sound');

  expectCheck(/^Sound, not ready. The sound did not play/);
});

it('lights the torch until the user answers', async () => {
  await openChecks();

  await pressControl('Test torch');
  expect(screen.getByTestId('torch-light')).toBeOnTheScreen();

  await pressControl('It is on');
  expect(screen.queryByTestId('torch-light')).toBeNull();
});

it('explains a denied torch', async () => {
  await openChecks({ scenarios: { torch: 'denied' } });

  await pressControl('Test torch');

  expectCheck(/^Torch, not ready. Allow the camera/);
});

it('is ready to go on a phone without a torch once the other checks pass', async () => {
  await openChecks({
    scenarios: { location: 'granted', torch: 'absent' },
    plan: { isActive: true },
  });

  await pressControl('Test sound');
  await advanceTime(SOUND_TEST_DURATION_MS);
  await pressControl('I heard it');

  expect(screen.getByRole('button', { name: 'Ready to go' })).toBeOnTheScreen();
});
