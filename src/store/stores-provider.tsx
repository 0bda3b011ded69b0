import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from "react";
import { useStore } from "zustand";

import type { CompletedSession, Draft } from "@/domain/session";
import type { Services } from "@/services/services";

import { createStores, type Stores } from "./create-stores";
import type { DocumentState } from "./document-store";
import type { HistoryState } from "./history-store";
import { loadStores } from "./storage-actions";

const StoresContext = createContext<Stores | null>(null);

interface StoresProviderProps {
  services: Services;
  children: ReactNode;
}

/** Creates the stores and renders `children` once the data of the first screen has been read. */
export function StoresProvider({ services, children }: StoresProviderProps): ReactElement | null {
  const [loadedStores, setLoadedStores] = useState<Stores | null>(null);
  useEffect(() => {
    const stores = createStores(services);
    void loadStores(stores).then(() => setLoadedStores(stores));
  }, [services]);
  return loadedStores && <StoresContext value={loadedStores}>{children}</StoresContext>;
}

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (stores === null) throw new Error("useStores requires an enclosing StoresProvider.");
  return stores;
}

/** Selects from the draft; the result is `undefined` while no draft exists. */
export function useDraft<Selected>(selector: (draft: Draft) => Selected): Selected | undefined {
  return useStore(useStores().draft, ({ value }) => (value === null ? undefined : selector(value)));
}

export function useHasDraft(): boolean {
  return useStore(useStores().draft, ({ value }) => value !== null);
}

export function useHistory<Selected>(selector: (history: HistoryState) => Selected): Selected {
  return useStore(useStores().history, selector);
}

export function useCompletedSession(sessionId: string): CompletedSession | undefined {
  return useHistory(({ sessions }) => sessions.find(({ id }) => id === sessionId));
}

/** Returns whether `predicate` holds for the draft, the pins, the reminder settings or the preferences. */
export function useSomeDocumentMatches(predicate: (state: DocumentState<unknown>) => boolean): boolean {
  const { draft, pins, reminders, preferences } = useStores();
  return [
    useStore(draft, predicate),
    useStore(pins, predicate),
    useStore(reminders, predicate),
    useStore(preferences, predicate),
  ].includes(true);
}
