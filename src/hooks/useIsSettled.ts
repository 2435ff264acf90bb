// Guards a button that appears under the user's finger from the second half of a double tap.
import { useEffect, useState } from 'react';

import { DOUBLE_TAP_WINDOW_MS } from '@/src/ui/tokens';

/** False from mounting until a double tap would be over. */
export function useIsSettled(): boolean {
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSettled(true), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSettled;
}
