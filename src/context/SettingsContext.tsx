// Stored preferences. Each feature declares its own Setting beside the code that uses it.
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useState,
} from 'react';

import { useStore } from '@/src/hooks/useStore';
import { SettingsStore } from '@/src/storage/SettingsStore';

import { useStorage } from './StorageContext';
import { useRequiredContext } from './useRequiredContext';

/** `Value` is stored as JSON. `defaultValue` also applies until the database has opened. */
export interface Setting<Value> {
  key: string;
  defaultValue: Value;
}

const SettingsContext = createContext<SettingsStore | null>(null);

export function SettingsProvider({ children }: PropsWithChildren): ReactElement {
  const { database, writeQueue } = useStorage();
  const [settingsStore] = useState(() => new SettingsStore(database, writeQueue));
  useEffect(() => void settingsStore.loadValues(), [settingsStore]);
  return <SettingsContext value={settingsStore}>{children}</SettingsContext>;
}

export function useSetting<Value>({
  key,
  defaultValue,
}: Setting<Value>): [Value, (value: Value) => void] {
  const settingsStore = useRequiredContext(SettingsContext);
  const storedValue = useStore(settingsStore.values, (values) => values[key] as Value | undefined);
  const setValue = useCallback(
    (value: Value) => settingsStore.setValue(key, value),
    [settingsStore, key],
  );
  return [storedValue ?? defaultValue, setValue];
}
