// How every draft is kept in the journal's notes, and which files the kept ones own.
import { z } from 'zod';
import { logged } from '../../lib/log';
import type { Journal } from '../../storage/Journal';

export const DRAFT_NOTES = 'drafts/';

export const draftNoteSchema = z.object({
  draft: z.unknown(),
  /** What Today calls it. */
  summary: z.string().optional(),
  /** The files that it owns, in either folder. Format 1 did not list them. */
  files: z.array(z.string()).optional(),
  touchedAt: z.number(),
});
export type DraftNote = z.infer<typeof draftNoteSchema>;
export type Kept<Value> = Omit<DraftNote, 'draft'> & { draft: Value; id: string };

/** Where a draft's list of files cannot be read, every word in it may be a file's name. */
export async function filesOfDrafts(journal: Journal): Promise<Set<string>> {
  const filesOf = async (name: string): Promise<string[]> => {
    const note = await journal
      .readNote(name, draftNoteSchema)
      .catch(logged('A draft could not be read'));
    return note?.files ?? (await journal.readNoteText(name))?.match(/[\w.-]+/g) ?? [];
  };
  const names = await journal.noteNames(DRAFT_NOTES);
  return new Set((await Promise.all(names.map(filesOf))).flat());
}
