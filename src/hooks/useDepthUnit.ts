// The unit in which depths are entered and shown.
import { type Setting, useSetting } from '@/src/context/SettingsContext';
import type { DepthUnit } from '@/src/dives/depthUnit';

export const DEPTH_UNIT_SETTING: Setting<DepthUnit> = { key: 'depthUnit', defaultValue: 'metres' };

export function useDepthUnit(): DepthUnit {
  const [depthUnit] = useSetting(DEPTH_UNIT_SETTING);
  return depthUnit;
}
