// The Settings card that chooses metres or feet.
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSetting } from '@/src/context/SettingsContext';
import { DEPTH_UNIT_SETTING } from '@/src/hooks/useDepthUnit';

const UNIT_OPTIONS = [
  { value: 'metres', label: 'Metres' },
  { value: 'feet', label: 'Feet' },
] as const;

export function DepthUnitSetting(): ReactElement {
  const [depthUnit, setDepthUnit] = useSetting(DEPTH_UNIT_SETTING);
  return (
    <CardContainer>
      <SegmentedControl
        accessibilityLabel="Depth unit"
        options={UNIT_OPTIONS}
        value={depthUnit}
        onChange={setDepthUnit}
      />
      <AppText variant="caption" color="secondaryText">
        Used for entering dives, charts and the call script.
      </AppText>
    </CardContainer>
  );
}
