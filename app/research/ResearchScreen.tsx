import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/ui/ScreenLayout';

export function ResearchScreen(): ReactElement {
  return <ScreenLayout title="Research" />;
}
