// From the First aid tab to the right card and its references.
import { screen } from '@testing-library/react-native';

import {
  enterText,
  openRoute,
  openTab,
  pressControl,
  renderApp,
} from '@/__tests__/support/renderApp';

beforeEach(() => renderApp());

describe('card list', () => {
  beforeEach(() => openTab('First aid'));

  it('opens a life-saving guide at its first step', async () => {
    await pressControl(/^Heavy bleeding/);

    expect(screen.getByText('Press directly on the wound with your hands')).toBeVisible();
    expect(screen.getByText('Step 1 of 8')).toBeVisible();
  });

  it('skips the rescue for someone already pulled from the water', async () => {
    await pressControl(/^Pulled from water/);

    expect(screen.getByText('No response and not breathing normally? Start CPR')).toBeVisible();
  });

  it('opens the signs of a card found by a misspelt word', async () => {
    await enterText('Search first aid', 'chocking');
    await pressControl(/^Choking: adult or child/);

    expect(screen.getByText('They may grip their throat, panic or turn blue.')).toBeVisible();
  });

  it('offers the sting chooser when a search finds sting cards', async () => {
    await enterText('Search first aid', 'jelly fish');

    expect(screen.getByText('Stung or bitten?')).toBeVisible();
  });

  it('leads back to the full list when a search finds nothing', async () => {
    await enterText('Search first aid', 'xylophone');
    await pressControl('Show all cards');

    expect(screen.getByText('Diving injuries')).toBeVisible();
  });
});

describe('card list after "Start incident"', () => {
  beforeEach(async () => {
    await pressControl('Start incident');
    await pressControl('Start and see first aid');
  });

  it('leads to the open incident', async () => {
    await pressControl('Open incident');

    expect(screen.getByText('Give first aid')).toBeVisible();
  });

  it('leads to the call script', async () => {
    await pressControl('Call script');

    expect(screen.getByText(/This is a medical emergency/)).toBeVisible();
  });
});

describe('overview', () => {
  beforeEach(() => openRoute('CardOverview', { cardKey: 'decompression-illness' }));

  it('expands a long list of signs', async () => {
    expect(screen.queryByText(/very shallow dive/)).toBeNull();
    await pressControl('Show all 11 signs');

    expect(screen.getByText(/very shallow dive/)).toBeVisible();
  });

  it('shows the warnings of each step', () => {
    expect(screen.getByText('Do not take the diver back underwater to recompress.')).toBeVisible();
  });

  it('shows the critical notes of each step', () => {
    expect(screen.getByText('Unconscious but breathing? Use the recovery position.')).toBeVisible();
  });

  it('continues from the step that was open', async () => {
    await pressControl(/^Step 3:/);
    await pressControl('Next');
    await pressControl('Signs and all steps');
    await pressControl('Continue at step 4');

    expect(screen.getByText('Step 4 of 8')).toBeVisible();
  });

  it('leaves the card with one Back after a visit to the steps', async () => {
    await pressControl('Start step by step');
    await pressControl('Signs and all steps');
    await pressControl('Back');

    expect(screen.queryByText('Decompression illness')).toBeNull();
  });
});

describe('sting chooser', () => {
  beforeEach(() => openRoute('StingChooser'));

  it('opens the card for an animal', async () => {
    await pressControl('Cone shell');

    expect(screen.getByText('Octopus, cone shell, sea snake')).toBeVisible();
  });

  it('opens the card for a wound', async () => {
    await pressControl('Only the signs', 'radio');
    await pressControl('Extreme pain at a puncture or gash');

    expect(screen.getByText('Stingray and spines')).toBeVisible();
  });

  it.each([
    ['Yes, or not sure', 'Box jellyfish and Irukandji'],
    ['No, not the tropics', 'Bluebottle and other jellyfish'],
  ])('sends an unknown jellyfish from "%s" to %s', async (answer, expectedTitle) => {
    await pressControl('Other or unknown jellyfish');
    await pressControl(answer);

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });
});

describe('references', () => {
  it('opens the full reference from a chip', async () => {
    await openRoute('Card', { cardKey: 'shock' });
    await pressControl('Source: AHA/Red Cross, 2024');

    expect(screen.getByText(/Circulation 2024;150:e519-e579/)).toBeVisible();
  });

  it('explains "Unsourced"', async () => {
    await openRoute('Card', { cardKey: 'shock' });
    await pressControl('Unsourced');

    expect(screen.getByText('Unsourced advice')).toBeVisible();
  });

  it('opens a reference from the list of all sources', async () => {
    await openRoute('Sources');
    await pressControl(/^AHA\/AAP, 2025/);

    expect(screen.getByText('https://doi.org/10.1542/peds.2025-074350')).toBeVisible();
  });
});
