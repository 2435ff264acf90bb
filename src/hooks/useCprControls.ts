// The CPR screen's options and actions, before, during and after a session.
import { useEffect, useState } from 'react';

import type { CprAge } from '@/src/cards/types';
import { useCprPrompter, useCprSession } from '@/src/context/CprSessionContext';
import type { CprOptions } from '@/src/cpr/CprPrompter';

import { useCprDefaults } from './useCprDefaults';

/** What the card that opened the prompter knows about the casualty. */
export interface CprPreset {
  age?: CprAge;
  /** Selects 30:2 even if the default in Settings is hands-only. */
  requiresBreaths?: boolean;
  /** Implies `requiresBreaths`. */
  withOpeningBreaths?: boolean;
}

interface CprControls {
  status: 'ready' | 'running' | 'stopped';
  options: CprOptions;
  withOpeningBreaths: boolean;
  changeOptions: (changes: Partial<CprOptions>) => void;
  startSession: () => void;
  stopSession: () => void;
}

export function useCprControls(preset: CprPreset = {}): CprControls {
  const prompter = useCprPrompter();
  const session = useCprSession();
  const [defaults] = useCprDefaults();
  const [choices, setChoices] = useState<Partial<CprOptions>>({});
  const [idleStatus, setIdleStatus] = useState<'ready' | 'stopped'>('ready');

  const options: CprOptions = session?.options ?? {
    ...defaults,
    age: preset.age ?? defaults.age,
    isAgeUnknown: preset.withOpeningBreaths && !preset.age,
    mode: preset.requiresBreaths || preset.withOpeningBreaths ? 'with_breaths' : defaults.mode,
    ...choices,
  };
  const { age, mode, rate } = options;
  useEffect(() => prompter.preloadSounds({ age, mode, rate }), [prompter, age, mode, rate]);

  // A child starts with breaths. A card that names the age also says whether they are still due.
  const needsOpeningBreaths = preset.withOpeningBreaths ?? (age !== 'adult' && age !== preset.age);
  const withOpeningBreaths =
    needsOpeningBreaths && mode === 'with_breaths' && idleStatus === 'ready';

  return {
    status: session ? 'running' : idleStatus,
    options,
    withOpeningBreaths,
    changeOptions(changes) {
      setChoices((previousChoices) => ({ ...previousChoices, ...changes }));
      prompter.changeOptions(changes);
    },
    startSession: () => prompter.startSession(options, withOpeningBreaths),
    stopSession() {
      setChoices(options);
      setIdleStatus('stopped');
      prompter.stopSession();
    },
  };
}
