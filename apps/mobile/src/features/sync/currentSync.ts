// The engine that runs for the open journal. There is none while the learner is signed out.
import { useSyncExternalStore } from 'react';
import type { SyncEngine } from './SyncEngine';

let current: SyncEngine | undefined;
const listeners = new Set<() => void>();

export function currentSync(): SyncEngine | undefined {
  return current;
}

export function setCurrentSync(engine: SyncEngine | undefined): void {
  current = engine;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useCurrentSync(): SyncEngine | undefined {
  return useSyncExternalStore(subscribe, currentSync);
}
