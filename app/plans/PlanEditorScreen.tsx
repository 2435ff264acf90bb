// Creates, edits or duplicates a plan, or reviews a scanned one. Saving never puts a plan in use.
import { type ReactElement, useState } from 'react';
import { type FieldErrors, FormProvider } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { PlanFormFields } from '@/components/plans/PlanFormFields';
import { SavedVersionNotice } from '@/components/plans/SavedVersionNotice';
import { ScanReviewNotice } from '@/components/plans/ScanReviewNotice';
import { ActionButton } from '@/components/ui/ActionButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { usePlansActiveFirst, usePlanStore } from '@/src/context/PlansContext';
import { useServices } from '@/src/context/ServicesContext';
import { usePlanForm } from '@/src/hooks/usePlanForm';
import type { PlanFields } from '@/src/plans/actionPlan';
import { findSavedVersion } from '@/src/plans/findSavedVersion';
import { isStorageFullError } from '@/src/storage/isStorageFullError';

const TITLES_BY_MODE = {
  create: 'New plan',
  edit: 'Edit plan',
  duplicate: 'Duplicate plan',
  review: 'Check this plan',
};

export function PlanEditorScreen({ navigation, route }: ScreenProps<'PlanEditor'>): ReactElement {
  const { source = { mode: 'create' }, chosenRegionCode } = route.params ?? {};
  const { clock, createUuid } = useServices();
  const planStore = usePlanStore();
  const form = usePlanForm(source.plan, chosenRegionCode);
  const { isDirty } = form.formState;
  const { discardSheet, allowLeaving } = useDiscardGuard(isDirty || source.mode === 'review');
  // One id for the life of the screen, so that a repeated Save cannot add a second plan.
  const [ownPlanId] = useState(() => (source.mode === 'edit' ? source.plan.id : createUuid()));
  const plans = usePlansActiveFirst();
  // Looked up once, so that the plan that this screen saves is not taken for an earlier version.
  const [savedVersion] = useState(() =>
    source.mode === 'review' ? findSavedVersion(source.plan, plans) : undefined,
  );
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function savePlan(fields: PlanFields, planId: string): Promise<void> {
    // An unchanged plan keeps the revision date that its printed sheet shows.
    const keptUpdatedAt =
      isDirty || source.mode === 'duplicate' ? undefined : source.plan?.updatedAt;
    const updatedAt = keptUpdatedAt ?? new Date(clock.getTimestamp().epochMs).toISOString();
    Keyboard.dismiss();
    setFailureMessage(null);
    try {
      await planStore.savePlan({ ...fields, id: planId, updatedAt });
    } catch (error) {
      return setFailureMessage(
        isStorageFullError(error)
          ? 'Phone storage is full. Free some space, then save again.'
          : 'Everything is still here. Try saving again.',
      );
    }
    allowLeaving();
    navigation.popTo('Plan', { planId });
  }

  function openRegionList(): void {
    Keyboard.dismiss();
    navigation.navigate('PlanRegion', { regionCode: form.getValues('regionCode') });
  }

  // The form scrolls to an invalid text field by focusing it, but the region row takes no focus.
  function revealRegionError(errors: FieldErrors): void {
    if (errors.regionCode && Object.keys(errors).length === 1) openRegionList();
  }

  function submitForm(planId: string): Promise<void> {
    return form.handleSubmit((fields) => savePlan(fields, planId), revealRegionError)();
  }

  const saveButtons = savedVersion ? (
    <ButtonRow>
      <ActionButton label="Keep both" appearance="outline" onPress={() => submitForm(ownPlanId)} />
      <ActionButton label="Replace mine" onPress={() => submitForm(savedVersion.id)} />
    </ButtonRow>
  ) : (
    <ActionButton label="Save plan" icon="checkmark" onPress={() => submitForm(ownPlanId)} />
  );

  return (
    <ScreenLayout
      eyebrow={source.mode === 'review' ? 'Scanned, not saved' : 'Action plans'}
      title={TITLES_BY_MODE[source.mode]}
      sheet={discardSheet}
      footer={
        <>
          {failureMessage !== null && (
            <Notice isAnnounced tone="emergency" title="Plan not saved" message={failureMessage} />
          )}
          {saveButtons}
        </>
      }
    >
      {source.mode === 'review' && <ScanReviewNotice plan={source.plan} />}
      {source.mode === 'review' && savedVersion && (
        <SavedVersionNotice sheetPlan={source.plan} savedPlan={savedVersion} />
      )}
      <FormProvider {...form}>
        <PlanFormFields onChooseRegion={openRegionList} />
      </FormProvider>
    </ScreenLayout>
  );
}
