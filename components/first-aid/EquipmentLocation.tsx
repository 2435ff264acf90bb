// Where the action plan keeps an item that the step needs. Renders nothing if the plan does not say.
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { Equipment } from '@/src/cards/types';
import { useActivePlan } from '@/src/context/PlansContext';

const EQUIPMENT_FIELDS = {
  oxygen: { name: 'Oxygen', planField: 'oxygenLocation' },
  kit: { name: 'First-aid kit', planField: 'kitLocation' },
  aed: { name: 'AED', planField: 'aedLocation' },
} as const;

export function EquipmentLocation({ equipment }: { equipment: Equipment }): ReactElement | null {
  const plan = useActivePlan();
  const { name, planField } = EQUIPMENT_FIELDS[equipment];
  if (!plan?.[planField]) return null;
  return (
    <Notice
      tone="hotline"
      icon="location"
      title={`${name}: ${plan[planField]}`}
      message={`From the plan for ${plan.name}`}
    />
  );
}
