// The controls for age, mode and rate, shared by the prompter and Settings.
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { getCprFigures } from '@/src/cards/cprFigures';
import type { CprOptions } from '@/src/cpr/CprPrompter';
import { createRhythm, formatMode, RATE_STEP } from '@/src/cpr/rhythm';

export interface OptionControlProps {
  options: CprOptions;
  onChange: (changes: Partial<CprOptions>) => void;
}

const AGE_CHOICES = [
  { value: 'adult', label: 'Adult' },
  { value: 'child', label: 'Child' },
  { value: 'baby', label: 'Baby' },
] as const;

const MODES = ['with_breaths', 'hands_only'] as const;

export function AgeControl({ options, onChange }: OptionControlProps): ReactElement {
  return (
    <SegmentedControl
      accessibilityLabel="Age"
      options={AGE_CHOICES}
      value={options.age}
      onChange={(age) => onChange({ age })}
    />
  );
}

/** Takes the place of AgeControl until the user has said how old the casualty is. */
export function AgeButtons({ onChange }: Pick<OptionControlProps, 'onChange'>): ReactElement {
  return (
    <ButtonRow>
      {AGE_CHOICES.map(({ value, label }) => (
        <ActionButton
          key={value}
          label={label}
          onPress={() => onChange({ age: value, isAgeUnknown: false })}
        />
      ))}
    </ButtonRow>
  );
}

export function ModeControl({ options, onChange }: OptionControlProps): ReactElement {
  const modeChoices = MODES.map((mode) => ({
    value: mode,
    label: formatMode(createRhythm(options.age, mode, options.rate)),
  }));
  return (
    <SegmentedControl
      accessibilityLabel="CPR mode"
      options={modeChoices}
      value={options.mode}
      onChange={(mode) => onChange({ mode })}
    />
  );
}

export function RateControl({ options, onChange }: OptionControlProps): ReactElement {
  const { minRate, maxRate } = getCprFigures(options.age);
  return (
    <Stepper
      label="Per min"
      accessibilityLabel="rate"
      value={createRhythm(options.age, options.mode, options.rate).rate}
      minimum={minRate}
      maximum={maxRate}
      step={RATE_STEP}
      onChange={(rate) => onChange({ rate })}
    />
  );
}
