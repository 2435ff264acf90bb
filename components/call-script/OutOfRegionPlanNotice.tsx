// Warns before a radio call names the boat of an earlier trip.
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import { useActivePlanId } from '@/src/context/PlansContext';
import { useOutOfRegionPlan } from '@/src/hooks/useOutOfRegionPlan';
import { formatPlanField } from '@/src/plans/formatPlanField';

export function OutOfRegionPlanNotice(): ReactElement | null {
  const plan = useOutOfRegionPlan();
  const [, setActivePlanId] = useActivePlanId();
  if (!plan) return null;
  return (
    <Notice
      icon="boat"
      title={`Are you on ${plan.siteOrVessel}?`}
      message={`That name is from your plan for ${formatPlanField(plan, 'regionCode')}.`}
    >
      <TextLink label="No, stop using that plan" onPress={() => setActivePlanId(null)} />
    </Notice>
  );
}
