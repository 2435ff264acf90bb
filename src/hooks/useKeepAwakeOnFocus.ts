// Stops the phone from locking while the calling screen is the one in front.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '@/src/context/ServicesContext';

export function useKeepAwakeOnFocus(): void {
  const { keepAwake } = useServices();
  useFocusEffect(useCallback(() => keepAwake.acquireLock(), [keepAwake]));
}
