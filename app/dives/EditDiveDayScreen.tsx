// Edits a day's gradient factors and note.
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { FormTextField } from '@/components/dives/FormTextField';
import { PendingDivesScreen } from '@/components/dives/PendingDivesScreen';
import { useDiveWrite } from '@/components/dives/useDiveWrite';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { TileGrid } from '@/components/ui/TileGrid';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useStorage } from '@/src/context/StorageContext';
import {
  DEFAULT_GRADIENT_FACTORS,
  formatGradientFactors,
} from '@/src/decompression/gradientFactors';
import { dayFormSchema } from '@/src/dives/dayForm';
import { formatDiveDate } from '@/src/dives/diveFormat';
import type { DiveDay, DiveDaySettings } from '@/src/dives/diveLog';
import { useLoadOnFocus } from '@/src/hooks/useLoadOnFocus';
import { selectDay, updateDay } from '@/src/storage/diveDayRepository';

export function EditDiveDayScreen({ route }: ScreenProps<'EditDiveDay'>): ReactElement {
  const { dayId } = route.params;
  const { database } = useStorage();
  const load = useLoadOnFocus(
    useCallback(
      () => database.read((connection) => selectDay(connection, dayId)),
      [database, dayId],
    ),
  );
  if (load.status !== 'ready' || !load.data)
    return <PendingDivesScreen title="Edit day" load={load} />;
  return <DayForm day={load.data} />;
}

function DayForm({ day }: { day: DiveDay }): ReactElement {
  const navigation = useNavigation();
  const form = useForm({
    defaultValues: { gfLow: String(day.gfLow), gfHigh: String(day.gfHigh), note: day.note ?? '' },
    resolver: zodResolver(dayFormSchema),
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const { runWrite, failureNotice } = useDiveWrite();

  function saveDay(changes: Partial<DiveDaySettings>): Promise<void> {
    return runWrite(
      (connection) => updateDay(connection, day.id, { ...day, ...changes }),
      () => {
        allowLeaving();
        navigation.goBack();
      },
    );
  }

  return (
    <FormProvider {...form}>
      <ScreenLayout
        eyebrow={formatDiveDate(day.date)}
        title="Edit day"
        sheet={discardSheet}
        footer={
          <>
            {failureNotice}
            <ActionButton label="Save day" icon="checkmark" onPress={form.handleSubmit(saveDay)} />
          </>
        }
      >
        <CardContainer>
          <AppText role="heading" variant="bodyStrong">
            Gradient factors
          </AppText>
          <TileGrid columnCount={2}>
            <FormTextField name="gfLow" label="GF low" suffix="%" inputMode="numeric" />
            <FormTextField name="gfHigh" label="GF high" suffix="%" inputMode="numeric" />
          </TileGrid>
          <AppText variant="caption" color="secondaryText">
            How much of the model’s limit to allow at the first stop (low) and at the surface
            (high). Smaller numbers give a deeper ceiling. The default is{' '}
            {formatGradientFactors(DEFAULT_GRADIENT_FACTORS)}.
          </AppText>
        </CardContainer>
        <CardContainer>
          <FormTextField name="note" label="Note" labelNote="Optional" multiline />
        </CardContainer>
      </ScreenLayout>
    </FormProvider>
  );
}
