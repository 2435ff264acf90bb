// Loads a screen's data whenever the screen comes to the front, so it shows changes made elsewhere.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

type LoadState<Data> =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; data: Data };

/** `load` must be memoised. Earlier data stays on screen during a reload. */
export function useLoadOnFocus<Data>(
  load: () => Promise<Data>,
): LoadState<Data> & { reload: () => void } {
  const [state, setState] = useState<LoadState<Data>>({ status: 'loading' });
  const latestRequest = useRef<Promise<Data> | null>(null);

  const reload = useCallback(() => {
    const request = load();
    latestRequest.current = request;
    function applyIfLatest(nextState: LoadState<Data>): void {
      if (latestRequest.current === request) setState(nextState);
    }
    request.then(
      (data) => applyIfLatest({ status: 'ready', data }),
      () => applyIfLatest({ status: 'failed' }),
    );
  }, [load]);

  useFocusEffect(reload);
  return { ...state, reload };
}
