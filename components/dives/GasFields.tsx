// The gas part of the dive form: air, nitrox or trimix, and the percentages that each needs.
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TileGrid } from '@/components/ui/TileGrid';
import type { DiveFormValues } from '@/src/dives/diveForm';

import { FormTextField } from './FormTextField';

const GAS_OPTIONS = [
  { value: 'air', label: 'Air' },
  { value: 'nitrox', label: 'Nitrox' },
  { value: 'trimix', label: 'Trimix' },
] as const;

export function GasFields(): ReactElement {
  const { value: kind, onChange } = useController<DiveFormValues, 'gas.kind'>({
    name: 'gas.kind',
  }).field;
  return (
    <CardContainer>
      <AppText variant="label">Gas</AppText>
      <SegmentedControl
        accessibilityLabel="Gas"
        options={GAS_OPTIONS}
        value={kind}
        onChange={onChange}
      />
      {kind !== 'air' && (
        <TileGrid columnCount={kind === 'trimix' ? 2 : 1}>
          <FormTextField name="gas.oxygen" label="Oxygen" suffix="%" inputMode="decimal" />
          {kind === 'trimix' && (
            <FormTextField name="gas.helium" label="Helium" suffix="%" inputMode="decimal" />
          )}
        </TileGrid>
      )}
    </CardContainer>
  );
}
