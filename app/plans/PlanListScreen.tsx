import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/ui/ScreenLayout';

export function PlanListScreen(): ReactElement {
  return <ScreenLayout title="Plans" />;
}
