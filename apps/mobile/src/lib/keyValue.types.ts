// The device's store for small text values.

export interface KeyValueStore {
  /** Whether other running copies of the app (browser tabs) write to the same store. */
  isShared: boolean;
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  /** Resolves once the values are stored. Atomic only where the store is shared. */
  setMany(pairs: [key: string, value: string][]): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
  keysStartingWith(prefix: string): Promise<string[]>;
  /** Runs work while no other copy of the app holds the same name. */
  exclusively<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  /** Tells the other copies that something under this name changed. */
  announce(name: string): void;
  onAnnounced(name: string, listener: () => void): () => void;
}
