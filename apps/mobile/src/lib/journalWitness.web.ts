// A cookie, because a browser that evicts a site's storage leaves its cookies.
import type { JournalKind, JournalWitness } from './journalWitness.types';

const LONGEST_LIFE_S = 400 * 24 * 60 * 60;
// Cookies ignore the port, and storage does not.
const NAME = `mistake-journal${window.location.port}`;

export const journalWitness: JournalWitness = {
  read: () => document.cookie.match(`(?:^|; )${NAME}=(alone|synced)`)?.[1] as JournalKind,
  write(kind) {
    const life = kind ? LONGEST_LIFE_S : 0;
    document.cookie = `${NAME}=${kind ?? ''}; path=/; max-age=${life}; samesite=strict`;
  },
};
