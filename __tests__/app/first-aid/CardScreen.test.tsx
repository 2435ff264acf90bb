import { screen } from '@testing-library/react-native';

import { advanceTime, openRoute, pressControl, renderApp } from '@/__tests__/support/renderApp';
import { seedPlan } from '@/__tests__/support/seedPlan';
import { MS_PER_MINUTE } from '@/src/time/timestamp';

async function openStep(cardKey, stepKey?, options?) {
  const app = await renderApp(options);
  await openRoute('Card', { cardKey, stepKey });
  return app;
}

function selectEvents(app) {
  return app.connection.execute('SELECT kind, ref_id, text FROM events ORDER BY sequence');
}

describe('paging', () => {
  it('moves to the next step', async () => {
    await openStep('shock');
    await pressControl('Next');

    expect(screen.getByText('Step 2 of 7')).toBeVisible();
  });

  it('records nothing with no incident open', async () => {
    const app = await openStep('shock');
    await pressControl('Next');

    expect(await selectEvents(app)).toEqual([]);
  });

  it('returns to the previous step', async () => {
    await openStep('shock', 'call');
    await pressControl('Previous step');

    expect(screen.getByText('Step 2 of 7')).toBeVisible();
  });

  it('offers the call script after the last step', async () => {
    await openStep('shock', 'stay');
    await pressControl('Next');

    expect(screen.getByText('What to say on the call')).toBeVisible();
  });

  it('keeps the screen on only while a step shows', async () => {
    const { services } = await openStep('shock');
    expect(services.keepAwake.isScreenKeptOn()).toBe(true);

    await pressControl('Back');
    expect(services.keepAwake.isScreenKeptOn()).toBe(false);
  });
});

describe('with an incident started from the step', () => {
  let app;
  beforeEach(async () => {
    app = await openStep('anaphylaxis', 'inject');
    await pressControl('Start an incident to log steps');
  });

  it('logs Done as a step and not as a treatment', async () => {
    await pressControl('Done');

    expect(await selectEvents(app)).toEqual([
      {
        kind: 'card_step',
        ref_id: 'anaphylaxis/inject',
        text: 'Severe allergic reaction, step 2 of 7: Use their adrenaline (epinephrine) injector now, into the outer thigh',
      },
    ]);
  });

  it('logs nothing for Skip', async () => {
    await pressControl('Skip');

    expect(await selectEvents(app)).toEqual([]);
  });

  it('counts a double tap on Done once', async () => {
    await pressControl('Done');
    await pressControl('Done');

    expect(screen.getByText('Step 3 of 7')).toBeVisible();
  });

  it('shows the time of a done step in the overview', async () => {
    await pressControl('Done');
    await pressControl('Signs and all steps');

    expect(screen.getByText('Step 2, done 14:32')).toBeVisible();
  });
});

describe('links', () => {
  it('returns from a linked card to the step that linked to it', async () => {
    await openStep('decompression-illness', 'oxygen');
    await pressControl('How to give oxygen');
    expect(screen.getByText('Step 1 of 7')).toBeVisible();

    await pressControl('Back');
    expect(screen.getByText('Step 2 of 8')).toBeVisible();
  });

  it('jumps past the steps that do not apply', async () => {
    await openStep('oxygen-toxicity-seizure');
    await pressControl('The fit is on deck or ashore');

    expect(screen.getByText('Fit on deck? Move away anything they could hit')).toBeVisible();
  });

  it('opens the prompter with opening breaths from the drowning card', async () => {
    await openStep('drowning', 'opening-breaths');
    await pressControl('Open the CPR prompter');

    expect(screen.getByText('Start with 5 breaths')).toBeVisible();
  });
});

describe('equipment', () => {
  const locations = {
    oxygenLocation: 'Port bench',
    kitLocation: 'Galley',
    aedLocation: 'Wheelhouse',
  };

  it.each([
    ['decompression-illness', 'oxygen', 'Oxygen: Port bench'],
    ['severe-bleeding', 'press', 'First-aid kit: Galley'],
    ['cpr-adult', 'start-cpr', 'AED: Wheelhouse'],
  ])('shows the location from the active plan on %s/%s', async (cardKey, stepKey, expectedText) => {
    await seedPlan(await renderApp(), { isActive: true, ...locations });
    await openRoute('Card', { cardKey, stepKey });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('omits a location that the plan leaves blank', async () => {
    await seedPlan(await renderApp(), { isActive: true, kitLocation: '' });
    await openRoute('Card', { cardKey: 'severe-bleeding' });

    expect(screen.queryByText(/^First-aid kit/)).toBeNull();
  });
});

describe('treatments', () => {
  it.each([
    ['anaphylaxis', 'inject', 'Adrenaline given', { kind: 'treatment', ref_id: 'adrenaline' }],
    [
      'severe-bleeding',
      'tighten-tourniquet',
      'Tourniquet applied',
      { kind: 'treatment', ref_id: 'tourniquet' },
    ],
    ['decompression-illness', 'oxygen', 'Oxygen started', { kind: 'oxygen_start' }],
  ])(
    'records the button of %s/%s, opening an incident',
    async (cardKey, stepKey, label, expectedEvent) => {
      const app = await openStep(cardKey, stepKey);
      await pressControl(label);

      expect(screen.getByText(`${label} at 14:32`)).toBeVisible();
      expect(await selectEvents(app)).toMatchObject([expectedEvent]);
    },
  );

  it('removes the entry on Undo', async () => {
    const app = await openStep('severe-bleeding', 'tighten-tourniquet');
    await pressControl('Tourniquet applied');
    await advanceTime(1000);
    await pressControl('Undo: Tourniquet applied');

    expect(await selectEvents(app)).toEqual([]);
  });

  it('withdraws Undo after five minutes', async () => {
    await openStep('severe-bleeding', 'tighten-tourniquet');
    await pressControl('Tourniquet applied');
    await advanceTime(5 * MS_PER_MINUTE);

    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('does not take a double tap for a second dose', async () => {
    const app = await openStep('anaphylaxis', 'inject');
    await pressControl('Adrenaline given');
    await pressControl('Another dose given');

    expect(await selectEvents(app)).toHaveLength(1);
  });

  it('lists the time of each dose', async () => {
    await openStep('anaphylaxis', 'second-dose');
    await pressControl('Adrenaline given');
    await advanceTime(6 * MS_PER_MINUTE);
    await pressControl('Another dose given');

    expect(screen.getByText('Adrenaline given at 14:32')).toBeVisible();
    expect(screen.getByText('Adrenaline given at 14:38')).toBeVisible();
  });

  it('stops oxygen that was started on another card', async () => {
    const app = await openStep('decompression-illness', 'oxygen');
    await pressControl('Oxygen started');
    await advanceTime(1000);
    await openRoute('Card', { cardKey: 'emergency-oxygen', stepKey: 'continue' });
    await pressControl('Log oxygen stop');

    expect(await selectEvents(app)).toMatchObject([
      { kind: 'oxygen_start' },
      { kind: 'oxygen_stop' },
    ]);
  });
});

describe('countdowns', () => {
  async function startBurnTimer() {
    const app = await openStep('burns', 'cool');
    await pressControl('Start 20-minute timer');
    return app;
  }

  it('continues while other steps show', async () => {
    await startBurnTimer();
    await pressControl('Next');
    await advanceTime(MS_PER_MINUTE);
    await pressControl('Previous step');

    expect(screen.getByRole('timer')).toHaveTextContent(/19:00/);
  });

  it('leads back to its step after the card is closed', async () => {
    await startBurnTimer();
    await pressControl('Back');
    await pressControl('Burn cooling timer: 20:00');

    expect(screen.getByText('Step 2 of 7')).toBeVisible();
  });

  it('speaks and vibrates when the time is up', async () => {
    const { services } = await openStep('box-jellyfish', 'vinegar');
    await pressControl('Start 30-second timer');
    await advanceTime(30_000);
    await advanceTime(2000);

    expect(services.speech.getCurrentText()).toBe('Vinegar: time is up.');
    expect(services.haptics.pulseTimesMs).not.toEqual([]);
  });

  it('can be cancelled', async () => {
    await startBurnTimer();
    await advanceTime(1000);
    await pressControl('Cancel timer');

    expect(screen.queryByText('Burn cooling')).toBeNull();
  });

  it('leads to the second dose five minutes after adrenaline', async () => {
    await openStep('anaphylaxis', 'inject');
    await pressControl('Adrenaline given');
    await advanceTime(5 * MS_PER_MINUTE);
    await pressControl('Second-dose check timer: Time is up');

    expect(screen.getByText('No better after 5 minutes? Give a second dose')).toBeVisible();
  });
});

describe('read-aloud', () => {
  it('speaks each new step once switched on', async () => {
    const { services } = await openStep('recovery-position', 'bend-knee');
    await pressControl('Read aloud');
    await pressControl('Next');

    expect(services.speech.getCurrentText()).toBe('Step 4. Roll them onto their side.');
  });

  it.each(['Stop reading aloud', 'Signs and all steps', 'Back'])('stops on "%s"', async (label) => {
    const { services } = await openStep('recovery-position');
    await pressControl('Read aloud');
    await pressControl(label);

    expect(services.speech.getCurrentText()).toBeNull();
  });

  it('says so when the phone cannot speak', async () => {
    const speech = { speakText: () => Promise.reject(new Error('No engine')), stopSpeaking() {} };
    await openStep('recovery-position', 'roll', { serviceOverrides: { speech } });
    await pressControl('Read aloud');

    expect(screen.getByText('This phone cannot read aloud')).toBeVisible();
  });
});
