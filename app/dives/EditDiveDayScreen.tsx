// Edits a day's gradient factors and note.
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { FormTextField } from '@/components/dives/FormTextField';
import { PendingDivesScreen } from '@/components/dives/PendingDivesScreen';
import { useDiveWrite } from '@/components/dives/useDiveWrite';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TileGrid } from '@/components/ui/TileGrid';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useStorage } from '@/src/context/StorageContext';
import { formatGradientFactors, type GradientFactors } from '@/src/decompression/gradientFactors';
import { dayFormSchema } from '@/src/dives/dayForm';
import { formatDiveDate } from '@/src/dives/diveFormat';
import type { DiveDay, DiveDaySettings } from '@/src/dives/diveLog';
import { useLoadOnFocus } from '@/src/hooks/useLoadOnFocus';
import { selectDay, updateDay } from '@/src/storage/diveDayRepository';
import {
  saveUsualGradientFactors,
  selectUsualGradientFactors,
} from '@/src/storage/gradientFactorRepository';

export function EditDiveDayScreen({ route }: ScreenProps<'EditDiveDay'>): ReactElement {
  const { dayId } = route.params;
  const { database } = useStorage();
  const load = useLoadOnFocus(
    useCallback(async () => {
      const day = await database.read((connection) => selectDay(connection, dayId));
      return day && { day, usualFactors: await database.read(selectUsualGradientFactors) };
    }, [database, dayId]),
  );
  if (load.status !== 'ready' || !load.data)
    return <PendingDivesScreen title="Edit day" load={load} />;
  return <DayForm {...load.data} />;
}

function DayForm({
  day,
  usualFactors,
}: {
  day: DiveDay;
  usualFactors: GradientFactors;
}): ReactElement {
  const navigation = useNavigation();
  const form = useForm({
    defaultValues: { gfLow: String(day.gfLow), gfHigh: String(day.gfHigh), note: day.note ?? '' },
    resolver: zodResolver(dayFormSchema),
  });
  const [isUsual, setIsUsual] = useState(false);
  const { discardSheet, allowLeaving } = useDiscardGuard(form.formState.isDirty || isUsual);
  const { runWrite, failureNotice } = useDiveWrite();

  function saveDay(changes: Partial<DiveDaySettings>): Promise<void> {
    const settings = { ...day, ...changes };
    return runWrite(
      async (connection) => {
        if (isUsual) await saveUsualGradientFactors(connection, settings);
        await updateDay(connection, day.id, settings);
      },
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
            (high). Smaller numbers give a deeper ceiling.
          </AppText>
          <SwitchRow
            label="Make these my usual factors"
            description={`For new days, and every day now at ${formatGradientFactors(usualFactors)}.`}
            value={isUsual}
            onChange={setIsUsual}
          />
        </CardContainer>
        <CardContainer>
          <FormTextField name="note" label="Note" labelNote="Optional" multiline />
        </CardContainer>
      </ScreenLayout>
    </FormProvider>
  );
}
