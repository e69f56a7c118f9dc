// A note, kept apart from the journal, that there is one. It tells a cleared device from a new one.

export type JournalKind = 'alone' | 'synced';

export interface JournalWitness {
  read(): JournalKind | undefined;
  write(kind: JournalKind | undefined): void;
}
