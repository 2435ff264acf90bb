// Tops the review of a scanned plan, and names each number that differs from the bundled one.
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { PlanFields } from '@/src/plans/actionPlan';
import { findNumberDifference, NUMBER_FIELD_NAMES } from '@/src/plans/bundledNumbers';
import { formatPlanField } from '@/src/plans/formatPlanField';
import { PLAN_FIELDS } from '@/src/plans/planForm';
import { formatCount } from '@/src/text/formatCount';

export function ScanReviewNotice({ plan }: { plan: PlanFields }): ReactElement {
  const differences = NUMBER_FIELD_NAMES.flatMap((fieldName) => {
    const difference = findNumberDifference(plan, fieldName);
    if (!difference) return [];
    const { label } = PLAN_FIELDS[fieldName];
    return `${label} on the sheet:\n${formatPlanField(plan, fieldName)}\n${difference.message}`;
  });

  return differences.length === 0 ? (
    <Notice
      isAnnounced
      tone="success"
      title="Sheet scanned"
      message={`Both of its numbers match Topside's for ${formatPlanField(plan, 'regionCode')}.`}
    />
  ) : (
    <Notice
      isAnnounced
      title={`Check ${formatCount(differences.length, 'number')} with the crew`}
      message={differences.join('\n\n')}
    />
  );
}
