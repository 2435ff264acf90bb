import type { PropsWithChildren, ReactNode } from 'react';

export function LocationProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
