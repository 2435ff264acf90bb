import type { PropsWithChildren, ReactNode } from 'react';

export function CallNumbersProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
