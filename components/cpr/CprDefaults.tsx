// The Settings card for the options with which the CPR prompter starts.
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { CprOptions } from '@/src/cpr/CprPrompter';
import { useCprDefaults } from '@/src/hooks/useCprDefaults';

import { ModeControl, RateControl } from './OptionControls';

export function CprDefaults(): ReactElement {
  const [defaults, setDefaults] = useCprDefaults();

  function changeDefaults(changes: Partial<CprOptions>): void {
    setDefaults({ ...defaults, ...changes });
  }

  return (
    <CardContainer>
      <ModeControl options={defaults} onChange={changeDefaults} />
      {defaults.mode === 'hands_only' && (
        <AppText variant="caption" color="secondaryText">
          “Not responding?” and the cards for drowning and children still start with breaths
          included.
        </AppText>
      )}
      <RateControl options={defaults} onChange={changeDefaults} />
      <SwitchRow
        label="Sound"
        value={defaults.isSoundOn}
        onChange={(isSoundOn) => changeDefaults({ isSoundOn })}
      />
      <SwitchRow
        label="Vibrate"
        value={defaults.isVibrationOn}
        onChange={(isVibrationOn) => changeDefaults({ isVibrationOn })}
      />
    </CardContainer>
  );
}
