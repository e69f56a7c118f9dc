// Work that is not saved yet: a form, a batch of pages or a quick pass.
import type { QuestionImage, Size } from '@mistake-journal/shared';

export interface DraftPhoto {
  /** Stays the same while the image is turned or scanned again. */
  key: string;
  /** What messages call it. */
  name: string;
  /** Absent until the photo has been prepared. */
  image?: QuestionImage;
  /** The size of the photo behind the image. */
  sourceSize?: Size;
  /** Whether it is to be straightened and cleaned as it is prepared. */
  isScan?: boolean;
  /** Where the picker left it, until it has been stored. */
  uri?: string;
  /** Its file among the sources, until it has been prepared. */
  stored?: string;
  /** Why it could not be prepared this time. */
  problem?: string;
  isBusy?: boolean;
}

export interface Draft {
  id: string;
  /** The address of the screen that works on it. */
  place: string;
  photos: DraftPhoto[];
  /** What was wrong with files that could not be used. */
  notices: string[];
  /** Set while the system's picker is open, because Android may end the app meanwhile. */
  picking?: { isScan: boolean };
  /** Images of a saved question, which are never the draft's to remove. */
  borrowed?: string[];
}

/** A draft as it is kept on the device. */
export interface KeptDraft<D extends Draft = Draft> {
  draft: D;
  summary?: string;
  touchedAt: number;
}

export interface DraftKind<D extends Draft> {
  place: string;
  /** How many photos it can hold, and the sentence that says so. */
  limit: { photos: number; message: string };
  fresh(): Omit<D, keyof Draft> & Partial<Draft>;
  /** A few words for it, or nothing while it holds nothing that could be lost. */
  summarise(draft: D): string | undefined;
}

export const DRAFT_NOTES = 'drafts/';

export function readyImages(photos: readonly DraftPhoto[]): QuestionImage[] {
  return photos.flatMap((photo) => photo.image ?? []);
}

/** Every file that a draft needs, in either folder. */
export function filesOfDraft({ photos }: Draft): string[] {
  return photos.flatMap(({ stored, image }) =>
    [stored, image?.path, image?.source].flatMap((name) => name ?? []),
  );
}
