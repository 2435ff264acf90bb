import type { PropsWithChildren, ReactNode } from 'react';

export function ResearchProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
