// The full-screen form that enters a dive by hand or edits a stored one.
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';

import { ActionButton } from '@/components/ui/ActionButton';
import { CardContainer } from '@/components/ui/CardContainer';
import { Notice } from '@/components/ui/Notice';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useServices } from '@/src/context/ServicesContext';
import { DEPTH_UNIT_SYMBOLS } from '@/src/dives/depthUnit';
import type { Dive } from '@/src/dives/dive';
import {
  createDiveFormSchema,
  createDiveFormValues,
  listEditableParts,
} from '@/src/dives/diveForm';
import { formatDiveDateTime, formatDiveDuration } from '@/src/dives/diveFormat';
import type { StoredDive } from '@/src/dives/diveLog';
import { useDepthUnit } from '@/src/hooks/useDepthUnit';
import { type DiveConflict, saveDive } from '@/src/storage/diveRepository';

import { DateTimeField } from './DateTimeField';
import { FormTextField } from './FormTextField';
import { GasFields } from './GasFields';
import { useDiveWrite } from './useDiveWrite';

interface DiveFormProps {
  incidentId: string | null;
  /** Absent for a new dive. */
  originalDive?: StoredDive;
  initialDate?: string;
  onSaved: (diveId: string) => void;
}

export function DiveForm({
  incidentId,
  originalDive,
  initialDate,
  onSaved,
}: DiveFormProps): ReactElement {
  const { createUuid } = useServices();
  const unit = useDepthUnit();
  // One id for the life of the form, so that saving twice stores one dive.
  const [diveId] = useState(() => originalDive?.id ?? createUuid());
  const [conflictCount, setConflictCount] = useState(0);
  const form = useForm({
    defaultValues: createDiveFormValues(unit, originalDive),
    resolver: zodResolver(createDiveFormSchema(unit, originalDive)),
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const { runWrite, failureNotice } = useDiveWrite();
  const editableParts = listEditableParts(originalDive);

  function showConflict({ storedDive }: DiveConflict): void {
    const storedTime = `${formatDiveDateTime(storedDive.startAt)} (${formatDiveDuration(storedDive.durationS)})`;
    form.setError('startAt', { message: `This overlaps the dive on ${storedTime}.` });
    setConflictCount(conflictCount + 1);
  }

  function submitDive(dive: Dive): Promise<void> {
    return runWrite(
      (connection) => saveDive(connection, diveId, dive, { incidentId, createUuid }),
      (conflict) => {
        if (conflict) return showConflict(conflict);
        allowLeaving();
        onSaved(diveId);
      },
    );
  }

  return (
    <FormProvider {...form}>
      <ScreenLayout
        eyebrow={incidentId ? 'Casualty’s dive' : 'Dive log'}
        title={originalDive ? 'Edit dive' : 'Enter a dive'}
        sheet={discardSheet}
        scrollKey={conflictCount}
        footer={
          <>
            {failureNotice}
            <ActionButton
              label="Save dive"
              icon="checkmark"
              onPress={form.handleSubmit(submitDive)}
            />
          </>
        }
      >
        <CardContainer>
          <Controller
            name="startAt"
            render={({ field, fieldState }) => (
              <DateTimeField
                label="Start"
                value={field.value}
                initialDate={initialDate}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
          {editableParts.profile && (
            <>
              <FormTextField
                name="profile.depth"
                label="Maximum depth"
                suffix={DEPTH_UNIT_SYMBOLS[unit]}
                inputMode="decimal"
              />
              <FormTextField
                name="profile.minutes"
                label="Dive time"
                labelNote="Surface to surface"
                suffix="min"
                inputMode="decimal"
              />
            </>
          )}
        </CardContainer>
        {editableParts.gas && <GasFields />}
        <Notice
          tone="neutral"
          message={
            editableParts.profile
              ? 'The dive is drawn as a worst-case shape, at its maximum depth throughout. That overstates most real dives.'
              : 'The recorded depths stay as the dive computer logged them.'
          }
        />
      </ScreenLayout>
    </FormProvider>
  );
}
