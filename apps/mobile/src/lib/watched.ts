// A value outside React and Redux that components can watch with `useSyncExternalStore`.
export interface Watched<Value> {
  get(): Value | undefined;
  set(value: Value | undefined): void;
  subscribe(listener: () => void): () => void;
}

export function watched<Value>(): Watched<Value> {
  const listeners = new Set<() => void>();
  let current: Value | undefined;
  return {
    get: () => current,
    set(value) {
      current = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
