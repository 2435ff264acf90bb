import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/ui/ScreenLayout';

export function HomeScreen(): ReactElement {
  return <ScreenLayout title="Emergency" />;
}
