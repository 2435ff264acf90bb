// Confirms and performs the deletion of a plan.
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useActivePlan, usePlanStore } from '@/src/context/PlansContext';
import type { ActionPlan } from '@/src/plans/actionPlan';
import { isStorageFullError } from '@/src/storage/isStorageFullError';

interface DeletePlanSheetProps {
  plan: ActionPlan;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeletePlanSheet({ plan, onDeleted, onCancel }: DeletePlanSheetProps): ReactElement {
  const planStore = usePlanStore();
  const isActive = useActivePlan()?.id === plan.id;
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  function showFailure(error: unknown): void {
    setFailureMessage(
      isStorageFullError(error)
        ? 'Phone storage is full. Free some space, then try again.'
        : 'The plan is unchanged. Try again.',
    );
  }

  const consequence = isActive
    ? 'It is in use, so the call buttons will stop using its numbers.'
    : 'A printed sheet can still be scanned in again.';
  return (
    <ConfirmSheet
      title={failureMessage ? 'Plan not deleted' : 'Delete this plan?'}
      message={failureMessage ?? `“${plan.name}” will be removed from this phone. ${consequence}`}
      confirmLabel="Delete"
      onConfirm={() => planStore.deletePlan(plan.id).then(onDeleted, showFailure)}
      onCancel={onCancel}
    />
  );
}
