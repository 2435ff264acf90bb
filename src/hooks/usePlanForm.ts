// The state and validation of the plan editor's form.
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { PlanFields } from '@/src/plans/actionPlan';
import { getPrefilledNumber, NUMBER_FIELD_NAMES } from '@/src/plans/bundledNumbers';
import { formatPlanField } from '@/src/plans/formatPlanField';
import { createPlanDraft, type PlanDraft } from '@/src/plans/planForm';
import { planDraftSchema } from '@/src/plans/planSchema';

/** Each new `chosenRegionCode` sets the region and prefills its numbers. */
export function usePlanForm(
  initialFields: PlanFields | undefined,
  chosenRegionCode: string | undefined,
): UseFormReturn<PlanDraft, unknown, PlanFields> {
  const form = useForm<PlanDraft, unknown, PlanFields>({
    mode: 'onTouched',
    resolver: zodResolver(planDraftSchema),
    defaultValues: createPlanDraft(
      initialFields && {
        ...initialFields,
        localNumber: formatPlanField(initialFields, 'localNumber'),
        hotlineNumber: formatPlanField(initialFields, 'hotlineNumber'),
      },
    ),
  });
  const { getValues, setValue, trigger } = form;

  // A scanned or stored plan may break a rule of the form, which should show before Save.
  useEffect(() => {
    if (initialFields) void trigger();
  }, [initialFields, trigger]);

  useEffect(() => {
    if (!chosenRegionCode) return;
    for (const fieldName of NUMBER_FIELD_NAMES) {
      const phoneNumber = getPrefilledNumber(getValues(), fieldName, chosenRegionCode);
      setValue(fieldName, phoneNumber, { shouldDirty: true, shouldValidate: true });
    }
    setValue('regionCode', chosenRegionCode, { shouldDirty: true, shouldValidate: true });
  }, [chosenRegionCode, getValues, setValue]);

  return form;
}
