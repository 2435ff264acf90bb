// The options with which a CPR session starts. Only Settings changes them, so that muting the
// sound in one emergency does not silence the next.
import { type Setting, useSetting } from '@/src/context/SettingsContext';
import type { CprOptions } from '@/src/cpr/CprPrompter';

const CPR_DEFAULTS_SETTING: Setting<CprOptions> = {
  key: 'cprDefaults',
  defaultValue: {
    age: 'adult',
    mode: 'with_breaths',
    rate: null,
    isSoundOn: true,
    isTorchOn: false,
    isVibrationOn: true,
  },
};

export function useCprDefaults(): [CprOptions, (options: CprOptions) => void] {
  return useSetting(CPR_DEFAULTS_SETTING);
}
