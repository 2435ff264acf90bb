// Subscribes a component to a Store, or to the part of it that `select` returns.
import { useSyncExternalStore } from 'react';

import type { Store } from '@/src/state/createStore';

export function useStore<State>(store: Store<State>): State;
/** `select` must return a primitive or an object that the state already holds. */
export function useStore<State, Selection>(
  store: Store<State>,
  select: (state: State) => Selection,
): Selection;
export function useStore<State>(
  store: Store<State>,
  select: (state: State) => unknown = (state) => state,
): unknown {
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
