// Provides the research pack's store.
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';

import { useStore } from '@/src/hooks/useStore';
import type { Library } from '@/src/research/openLibrary';
import { ResearchStore } from '@/src/storage/ResearchStore';

import { useServices } from './ServicesContext';
import { useStorage } from './StorageContext';
import { useRequiredContext } from './useRequiredContext';

const ResearchContext = createContext<ResearchStore | null>(null);

export function ResearchProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const { database } = useStorage();
  const [store] = useState(() => new ResearchStore(database, services));

  useEffect(() => {
    void store.loadRecord();
    return () => store.close();
  }, [store]);

  return <ResearchContext value={store}>{children}</ResearchContext>;
}

export function useResearchStore(): ResearchStore {
  return useRequiredContext(ResearchContext);
}

/** Opens the installed pack on first use. Returns undefined until then, and null if there is none. */
export function useLibrary(): Library | null | undefined {
  const store = useResearchStore();
  useEffect(() => void store.openInstalledPack(), [store]);
  return useStore(store.library);
}
