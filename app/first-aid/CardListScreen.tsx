import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/ui/ScreenLayout';

export function CardListScreen(): ReactElement {
  return <ScreenLayout title="First aid" />;
}
