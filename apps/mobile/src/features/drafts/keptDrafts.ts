// Reads the drafts that are kept on this device.
import { z } from 'zod';
import type { Journal } from '../../storage/Journal';
import { DRAFT_NOTES, type KeptDraft } from './draft';

/** The most recently changed first. */
export async function keptDrafts(journal: Journal): Promise<KeptDraft[]> {
  const names = await journal.noteNames(DRAFT_NOTES);
  const notes = await Promise.all(
    names.map((name) => journal.readNote(name, z.custom<KeptDraft>())),
  );
  return notes.flatMap((note) => note ?? []).sort((a, b) => b.touchedAt - a.touchedAt);
}
