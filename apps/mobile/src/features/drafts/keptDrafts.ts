// Reads the drafts that are kept on this device.
import type { Journal } from '../../storage/Journal';
import { DRAFT_NOTES, type KeptDraft } from './draft';

/** The most recently changed first. */
export async function keptDrafts(journal: Journal): Promise<KeptDraft[]> {
  const names = await journal.noteNames(DRAFT_NOTES);
  const notes = await Promise.all(names.map((name) => journal.readNote<KeptDraft>(name)));
  return notes.flatMap((note) => note ?? []).sort((a, b) => b.touchedAt - a.touchedAt);
}
