// The callback number belongs to the phone, not to a casualty, so it outlives an incident.
import { type Setting, useSetting } from '@/src/context/SettingsContext';

const CALLBACK_NUMBER_SETTING: Setting<string | undefined> = {
  key: 'callbackNumber',
  defaultValue: undefined,
};

export function useCallbackNumber(): [
  string | undefined,
  (phoneNumber: string | undefined) => void,
] {
  return useSetting(CALLBACK_NUMBER_SETTING);
}
