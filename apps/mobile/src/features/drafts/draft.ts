// Work that is not saved yet. A draft's schema holds no limits, as what is typed may break them.
import {
  imageInfoSchema,
  recipeSchema,
  type QuestionImage,
  type Recipe,
  type ScanFilter,
} from '@mistake-journal/shared';
import { z } from 'zod';

export const draftImageSchema: z.ZodType<QuestionImage> = imageInfoSchema.partial({
  width: true,
  height: true,
});

const photoSchema = z.object({
  /** Stays the same while the image is turned or scanned again. */
  key: z.string(),
  /** What messages call it. */
  name: z.string(),
  /** Absent until the photo has been prepared. */
  image: draftImageSchema.optional(),
  /** The size of the photo behind the image. */
  sourceSize: z.object({ width: z.number(), height: z.number() }).optional(),
  /** Whether it is to be straightened and cleaned as it is prepared. */
  isScan: z.boolean().optional(),
  /** What it is saved with, while its image is in colour for picking from. */
  filter: recipeSchema.shape.filter.optional(),
  /** The key of the long screenshot that it is a later part of. */
  cutFrom: z.string().optional(),
  /** The PDF among the sources that it is a page of, counted from 1. */
  pdf: z.object({ path: z.string(), name: z.string(), page: z.number() }).optional(),
  /** Where the picker left it, until it has been stored. */
  uri: z.string().optional(),
  /** Its file among the sources, until it has been prepared. */
  stored: z.string().optional(),
});

/** `problem` (why it could not be prepared) and `isBusy` are not read back after a restart. */
export type DraftPhoto = z.infer<typeof photoSchema> & { problem?: string; isBusy?: boolean };

/** What every draft with a screen of its own has: a form, a batch of pages or a quick pass. */
export const draftSchema = z.object({
  id: z.string(),
  /** The address of the screen that works on it. */
  place: z.string(),
  photos: z.array<z.ZodType<DraftPhoto>>(photoSchema),
  /** What was wrong with files that could not be used. */
  notices: z.array(z.string()),
  /** Set while the system's picker is open, because Android may end the app meanwhile. */
  picking: z.object({ isScan: z.boolean() }).optional(),
  /** Images of a saved question, which are never the draft's to remove. */
  borrowed: z.array(z.string()).optional(),
});
export type Draft = z.infer<typeof draftSchema>;

export interface DraftKind<D extends Draft> {
  place: string;
  schema: z.ZodType<D>;
  /** How many photos it can hold, and the sentence that says so. */
  limit: { photos: number; message: string };
  /** Its scans are shown in colour, and get their filter only as they are saved. */
  showsColour?: boolean;
  fresh(): Omit<D, keyof Draft> & Partial<Draft>;
  /** Brings a draft that was left up to date with whatever it is a draft of. */
  resumed?(draft: D): D;
  /** A few words for it, or nothing while it holds nothing that could be lost. */
  summarise(draft: D): string | undefined;
}

/** The filter that shows the teacher's red, and is otherwise closest to the given one. */
export const inColour = (filter: Recipe['filter']): ScanFilter =>
  filter === 'original' ? filter : 'colour';

export function readyImages(photos: readonly DraftPhoto[]): QuestionImage[] {
  return photos.flatMap((photo) => photo.image ?? []);
}
