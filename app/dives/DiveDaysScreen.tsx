import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/ui/ScreenLayout';

export function DiveDaysScreen(): ReactElement {
  return <ScreenLayout title="Dives" />;
}
