import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  advanceTime,
  enterText,
  openRoute,
  openTab,
  pressControl,
  renderApp,
} from '@/__tests__/support/renderApp';
import { seedPlan } from '@/__tests__/support/seedPlan';
import { SAMPLE_PLAN } from '@/dev/samples/samplePlan';
import { encodePlanPayload } from '@/src/plans/planPayload';
import { selectPlans } from '@/src/storage/planRepository';

const BOAT_PLAN = {
  ...SAMPLE_PLAN,
  localNumber: '122',
  hotlineNumber: '+447700900123',
  updatedAt: '2026-11-02T12:00:00.000Z',
};

async function openScanner(scenarios = {}) {
  const app = await renderApp({ scenarios });
  await openTab('Plans');
  await pressControl('Scan sheet');
  return app;
}

async function scanPlan(plan) {
  const app = await openScanner();
  await enterText('QR text', encodePlanPayload(plan));
  return app;
}

async function scanSaveAndUsePlan(plan) {
  const app = await scanPlan(plan);
  await pressControl('Save plan');
  await advanceTime(1000);
  await pressControl('Use this plan');
  return app;
}

describe('a sheet that is scanned, saved and used', () => {
  it("dials the boat's numbers from the call bar", async () => {
    const app = await scanSaveAndUsePlan(BOAT_PLAN);

    await pressControl(/^Call local emergency/);
    await advanceTime(5000);
    await pressControl(/^Call dive hotline/);

    expect(app.services.dialer.dialedNumbers).toEqual(['122', '+447700900123']);
  });

  it('is named in the call bar', async () => {
    await scanSaveAndUsePlan(BOAT_PLAN);

    await pressControl('Back');
    await openTab('Emergency');

    expect(screen.getByText(/North reefs day boat/)).toBeOnTheScreen();
  });

  it('names the vessel in the radio script', async () => {
    await scanSaveAndUsePlan(BOAT_PLAN);

    await openRoute('CallScript', { channel: 'radio' });

    expect(screen.getByText(/This is MV Blue Heron/i)).toBeOnTheScreen();
  });

  it('locates the oxygen on the incident screen', async () => {
    await scanSaveAndUsePlan(BOAT_PLAN);

    await pressControl(/^Call local emergency/);
    await openRoute('Incident');

    expect(screen.getByText(/Green case under the port bench/)).toBeOnTheScreen();
  });

  it('leaves the bundled number one tap away', async () => {
    const app = await scanSaveAndUsePlan(BOAT_PLAN);
    await pressControl('Back');
    await openTab('Emergency');

    await pressControl(/^Call .*, 123$/);

    expect(app.services.dialer.dialedNumbers).toEqual(['123']);
  });
});

describe('review', () => {
  it('stores nothing before Save', async () => {
    const app = await scanPlan(BOAT_PLAN);

    expect(screen.getByLabelText('Boat or site')).toHaveDisplayValue('MV Blue Heron');
    expect(await selectPlans(app.connection)).toEqual([]);
  });

  it("saves the whole plan with the sheet's revision date", async () => {
    const app = await scanPlan(BOAT_PLAN);

    await pressControl('Save plan');

    expect(await selectPlans(app.connection)).toMatchObject([BOAT_PLAN]);
  });

  it('does not put the saved plan in use', async () => {
    await scanPlan(BOAT_PLAN);

    await pressControl('Save plan');

    expect(screen.getByRole('button', { name: 'Call local emergency, 112' })).toBeOnTheScreen();
  });

  it('ignores the second tap of a double tap on Save, which lands on "Use this plan"', async () => {
    await scanPlan(BOAT_PLAN);

    await pressControl('Save plan');
    await pressControl('Use this plan');

    expect(screen.getByRole('button', { name: 'Call local emergency, 112' })).toBeOnTheScreen();
  });

  it('highlights a number that differs from the bundled one', async () => {
    await scanPlan({ ...SAMPLE_PLAN, localNumber: '122' });

    expect(
      screen.getByText('Local emergency number on the sheet: 122 Topside lists 123 for Egypt.'),
    ).toBeOnTheScreen();
  });

  it('offers the bundled number in place of a different one', async () => {
    await scanPlan(BOAT_PLAN);

    await pressControl('Use 123');

    expect(screen.getByLabelText('Local emergency number')).toHaveDisplayValue('123');
  });

  it('confirms numbers that match the bundled ones', async () => {
    await scanPlan(SAMPLE_PLAN);

    expect(screen.getByText(/numbers match Topside's for Egypt/)).toBeOnTheScreen();
  });

  it('asks before discarding the scanned plan', async () => {
    await scanPlan(BOAT_PLAN);

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });
});

describe('a sheet with an excluded hotline', () => {
  const OLD_PLAN = { ...SAMPLE_PLAN, hotlineNumber: '+390642118685' };

  it('cannot be saved as it is', async () => {
    const app = await scanPlan(OLD_PLAN);

    await pressControl('Save plan');

    expect(await selectPlans(app.connection)).toEqual([]);
  });

  it('is saved with the replacement', async () => {
    const app = await scanPlan(OLD_PLAN);

    await pressControl('Use +39 06 4211 5685');
    await pressControl('Save plan');

    expect(await selectPlans(app.connection)).toMatchObject([{ hotlineNumber: '+390642115685' }]);
  });
});

describe('another revision of the plan in use', () => {
  const REVISED_PLAN = { ...BOAT_PLAN, updatedAt: '2027-01-08T12:00:00.000Z' };

  async function scanWithPlanInUse(sheetPlan) {
    const app = await renderApp();
    await seedPlan(app, { isActive: true, updatedAt: '2027-01-02T12:00:00.000Z' });
    await openRoute('ScanSheet');
    await enterText('QR text', encodePlanPayload(sheetPlan));
    return app;
  }

  it('replaces the saved plan on request', async () => {
    const app = await scanWithPlanInUse(REVISED_PLAN);

    await pressControl('Replace mine');

    expect(await selectPlans(app.connection)).toEqual([{ ...REVISED_PLAN, id: 'plan-1' }]);
  });

  it('leaves the call bar unchanged when both are kept', async () => {
    await scanWithPlanInUse(REVISED_PLAN);

    await pressControl('Keep both');

    expect(screen.getByRole('button', { name: 'Call local emergency, 123' })).toBeOnTheScreen();
  });

  it('warns when the sheet is the older one', async () => {
    await scanWithPlanInUse(BOAT_PLAN);

    expect(screen.getByText('You have a newer version')).toBeOnTheScreen();
  });

  it("is not confused with another boat's plan of the same name", async () => {
    await scanWithPlanInUse({ ...REVISED_PLAN, siteOrVessel: 'MY Sea Serpent' });

    expect(screen.getByRole('button', { name: 'Save plan' })).toBeOnTheScreen();
  });
});

describe('an unusable code', () => {
  it.each([
    ['https://example.com', 'Not a Topside sheet'],
    ['TOPSIDE:2:FUTURE', 'Update Topside to scan this'],
    ['TOPSIDE:1:00000000:AAAA', 'This code cannot be used'],
  ])('%s shows "%s"', async (text, expectedTitle) => {
    await openScanner();

    await enterText('QR text', text);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('does not stop the next scan', async () => {
    await openScanner();
    await enterText('QR text', 'https://example.com');

    await enterText('QR text', encodePlanPayload(BOAT_PLAN));

    expect(screen.getByText('Check this plan')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('offers the editor when permission is denied', async () => {
    await openScanner({ camera: 'denied' });

    await pressControl('Type it in');

    expect(screen.getByLabelText('Plan name')).toBeOnTheScreen();
  });

  it('starts after permission is granted in the system settings', async () => {
    AppState.addEventListener.mockClear();
    const app = await openScanner({ camera: 'denied' });
    await pressControl('Open settings');

    await app.changeScenarios({ camera: 'granted' });
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    await advanceTime(0);

    expect(screen.getByText("Point at the sheet's code")).toBeOnTheScreen();
  });

  it('can be restarted after failing to start', async () => {
    await openScanner();
    await pressControl('Camera fails', 'radio');

    await pressControl('Try again');

    expect(screen.getByText("Point at the sheet's code")).toBeOnTheScreen();
  });
});
