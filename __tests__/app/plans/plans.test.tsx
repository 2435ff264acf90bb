import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  openRoute,
  openTab,
  pressControl,
  renderApp,
} from '@/__tests__/support/renderApp';
import { seedPlan } from '@/__tests__/support/seedPlan';
import { selectPlans } from '@/src/storage/planRepository';

async function openNewPlan() {
  const app = await renderApp();
  await openTab('Plans');
  await pressControl('New plan');
  return app;
}

async function openSavedPlan(overrides?) {
  const app = await renderApp();
  const plan = await seedPlan(app, overrides);
  await openTab('Plans');
  await pressControl(/^North reefs day boat, MV Blue Heron/);
  return { ...app, plan };
}

async function chooseRegion(name) {
  await enterText('Search regions', name);
  await pressControl(name);
}

async function fillRequiredFields() {
  await enterText('Plan name', 'House reef');
  await enterText('Boat or site', 'Navy pier');
  await pressControl('Region, Choose a region');
  await chooseRegion('Australia');
}

function getCallButton(name) {
  return screen.getByRole('button', { name: new RegExp(`^Call ${name}`) });
}

describe('editor', () => {
  it('prefills the numbers of the chosen region', async () => {
    await openNewPlan();

    await fillRequiredFields();

    expect(screen.getByLabelText('Local emergency number')).toHaveDisplayValue('000');
  });

  it('lists a new plan after going back', async () => {
    await openNewPlan();
    await fillRequiredFields();

    await pressControl('Save plan');
    await pressControl('Back');

    expect(screen.getByRole('button', { name: /^House reef, Navy pier/ })).toBeOnTheScreen();
  });

  it('stores a typed number as digits', async () => {
    const app = await openSavedPlan();
    await pressControl('Edit plan');

    await enterText('Dive hotline number', '+44 (0)7831 151523');
    await pressControl('Save plan');

    expect(await selectPlans(app.connection)).toMatchObject([{ hotlineNumber: '+447831151523' }]);
  });

  it('dates an edited plan anew', async () => {
    const app = await openSavedPlan();
    await pressControl('Edit plan');

    await enterText('Oxygen', 'Stern locker');
    await pressControl('Save plan');

    const [{ updatedAt }] = await selectPlans(app.connection);
    expect(updatedAt).toMatch(/^2027-01-09T12:32/);
  });

  it('shows the errors of an incomplete form instead of saving it', async () => {
    const app = await openNewPlan();

    await pressControl('Save plan');

    expect(screen.getByText('Give the plan a name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a region.')).toBeOnTheScreen();
    expect(await selectPlans(app.connection)).toEqual([]);
  });

  it('opens the region list on Save when only the region is missing', async () => {
    await openNewPlan();
    await enterText('Plan name', 'House reef');
    await enterText('Boat or site', 'Navy pier');
    await enterText('Local emergency number', '000');
    await enterText('Dive hotline number', '(1800) 088 200');

    await pressControl('Save plan');

    expect(screen.getByLabelText('Search regions')).toBeOnTheScreen();
  });

  it('reports an exceeded limit while typing', async () => {
    await openNewPlan();

    await enterText('Plan name', 'x'.repeat(41));

    expect(screen.getByText('41 / 40')).toBeOnTheScreen();
    expect(screen.getByText(/Shorten this to 40 characters/)).toBeOnTheScreen();
  });

  it('asks before discarding edits', async () => {
    await openNewPlan();
    await enterText('Plan name', 'House reef');

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Plan name')).toHaveDisplayValue('House reef');
  });

  it('leaves an unchanged plan without asking', async () => {
    await openSavedPlan();
    await pressControl('Edit plan');

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Use this plan' })).toBeOnTheScreen();
  });

  it('saves one plan on a double tap', async () => {
    const app = await openNewPlan();
    await fillRequiredFields();

    const saveButton = screen.getByRole('button', { name: 'Save plan' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(0);

    expect(await selectPlans(app.connection)).toHaveLength(1);
  });
});

describe('with storage full', () => {
  async function failToSaveEdit() {
    const app = await openSavedPlan({ isActive: true });
    await pressControl('Edit plan');
    await enterText('Local emergency number', '122');
    await app.changeScenarios({ storage: 'full' });
    await pressControl('Save plan');
    return app;
  }

  it('says why the plan was not saved', async () => {
    await failToSaveEdit();

    expect(screen.getByText(/^Phone storage is full/)).toBeOnTheScreen();
  });

  it('keeps the saved plan on disk and in the call bar', async () => {
    const app = await failToSaveEdit();

    expect(await selectPlans(app.connection)).toEqual([app.plan]);
    expect(getCallButton('local emergency')).toHaveTextContent(/123/);
  });

  it('saves the typed text once there is space', async () => {
    const app = await failToSaveEdit();

    await app.changeScenarios({ storage: 'works' });
    await pressControl('Save plan');

    expect(await selectPlans(app.connection)).toMatchObject([{ localNumber: '122' }]);
  });

  it('says when a plan was not deleted', async () => {
    const app = await openSavedPlan();
    await app.changeScenarios({ storage: 'full' });

    await pressControl('Delete plan');
    await pressControl('Delete');

    expect(screen.getByText('Plan not deleted')).toBeOnTheScreen();
  });
});

describe('a saved plan', () => {
  it('stays in use after a restart', async () => {
    const app = await openSavedPlan({ localNumber: '122' });
    await advanceTime(1000);
    await pressControl('Use this plan');

    await app.restartApp();

    expect(getCallButton('local emergency')).toHaveTextContent(/122/);
  });

  it('leaves the call bar when no longer used', async () => {
    await openSavedPlan({ isActive: true });

    await pressControl('Stop using this plan');

    expect(getCallButton('local emergency')).toHaveTextContent(/112/);
  });

  it('replaces a region that was chosen before it is used', async () => {
    await openSavedPlan();
    await openRoute('RegionPicker');
    await chooseRegion('Australia');

    await advanceTime(1000);
    await pressControl('Use this plan');

    expect(getCallButton('local emergency')).toHaveTextContent(/123/);
  });

  it('says when a region chosen later outranks it', async () => {
    await openSavedPlan({ isActive: true });

    await openRoute('RegionPicker');
    await chooseRegion('Australia');

    expect(screen.getByText(/^The call buttons use Australia/)).toBeOnTheScreen();
  });

  it('is duplicated under a new name', async () => {
    const { connection, plan } = await openSavedPlan();

    await pressControl('Duplicate');
    await pressControl('Save plan');

    expect(await selectPlans(connection)).toMatchObject([
      plan,
      { name: 'North reefs day boat (copy)', oxygenLocation: plan.oxygenLocation },
    ]);
  });

  it('is kept when its deletion is cancelled', async () => {
    const app = await openSavedPlan();

    await pressControl('Delete plan');
    await pressControl('Cancel');

    expect(await selectPlans(app.connection)).toHaveLength(1);
  });

  it('leaves the list and the call bar when deleted', async () => {
    await openSavedPlan({ isActive: true });

    await pressControl('Delete plan');
    await pressControl('Delete');

    expect(screen.getByText('No plans yet')).toBeOnTheScreen();
    expect(getCallButton('local emergency')).toHaveTextContent(/112/);
  });

  it.each([
    ['Print A5', 'printedDocuments'],
    ['Share PDF', 'sharedDocuments'],
  ])('becomes an A5 sheet on %s', async (buttonName, documentListName) => {
    const app = await openSavedPlan();

    await pressControl(buttonName);

    expect(app.services.pdf[documentListName]).toMatchObject([
      { paperSize: 'A5', html: expect.stringContaining('MV Blue Heron') },
    ]);
  });
});

it('loads the plans again after a failed read', async () => {
  const app = await renderApp();
  await seedPlan(app);
  await app.connection.executeScript('ALTER TABLE action_plans RENAME TO unreadable_plans');
  await app.restartApp();
  await openTab('Plans');
  await app.connection.executeScript('ALTER TABLE unreadable_plans RENAME TO action_plans');

  await pressControl('Try again');

  expect(screen.getByText('North reefs day boat')).toBeOnTheScreen();
});
