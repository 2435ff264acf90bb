import type { PropsWithChildren, ReactNode } from 'react';

export function CprSessionProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
