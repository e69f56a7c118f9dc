// A phone never clears an app's documents by itself.
import type { JournalWitness } from './journalWitness.types';

export const journalWitness: JournalWitness = { read: () => undefined, write() {} };
