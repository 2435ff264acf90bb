// Tells the reviewer of a scanned sheet that a version of its plan is already on the phone.
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useActivePlan } from '@/src/context/PlansContext';
import type { ActionPlan, SheetPlan } from '@/src/plans/actionPlan';
import { formatRevisionDate } from '@/src/plans/formatPlanField';

interface SavedVersionNoticeProps {
  sheetPlan: SheetPlan;
  savedPlan: ActionPlan;
}

export function SavedVersionNotice({
  sheetPlan,
  savedPlan,
}: SavedVersionNoticeProps): ReactElement {
  const isActive = useActivePlan()?.id === savedPlan.id;
  const isSheetOlder =
    sheetPlan.updatedAt !== undefined &&
    Date.parse(sheetPlan.updatedAt) < Date.parse(savedPlan.updatedAt);
  const sentences = [
    `Yours is dated ${formatRevisionDate(savedPlan.updatedAt)}.`,
    sheetPlan.updatedAt && `The sheet is dated ${formatRevisionDate(sheetPlan.updatedAt)}.`,
    isActive && 'Replacing yours updates the call buttons.',
  ];
  return (
    <Notice
      tone={isSheetOlder ? 'warning' : 'primary'}
      title={isSheetOlder ? 'You have a newer version' : 'You already have this plan'}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
