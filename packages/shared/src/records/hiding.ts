// An image's hidden handwriting: what the learner chose, and what a device worked out from that.
import { z } from 'zod';
import { LIMITS } from '../limits';
import { imagePathSchema } from './fields';
import { pointSchema, rectSchema } from './recipe';

/** Shaped like a brushed cover, so that it follows a crop as one does. */
const correctionSchema = z.looseObject({
  kind: z.literal('stroke'),
  points: z.array(pointSchema).min(1).max(LIMITS.pointsPerCover),
  width: z.number().positive(),
  /** Otherwise it brings writing back. */
  hides: z.boolean(),
  /** It takes the whole pen stroke at its point, and not only what lies under it. */
  isTap: z.boolean().optional(),
});
export type Correction = z.infer<typeof correctionSchema>;

export const TOO_MANY_CORRECTIONS = `An image can have at most ${LIMITS.correctionsPerImage} corrections.`;

export const hidingSchema = z.looseObject({
  /** Until the learner says, it is on unless the question itself is handwritten. */
  isOn: z.boolean().optional(),
  /** Oldest first. */
  corrections: z.array(correctionSchema).max(LIMITS.correctionsPerImage, TOO_MANY_CORRECTIONS),
  redrawsOptions: z.boolean().optional(),
});
export type Hiding = z.infer<typeof hidingSchema>;

export const AUTOMATIC_HIDING: Hiding = { corrections: [] };

const optionMarkSchema = z.object({ label: z.string().max(8), rect: rectSchema });
export type OptionMark = z.infer<typeof optionMarkSchema>;

export const hiddenSchema = z.looseObject({
  /** The `keyOfHiding` that this was made for. */
  key: z.string().max(32),
  /** The image without its handwriting. Absent where it has none. */
  blankPath: imagePathSchema.optional(),
  /** The image in colour, where its filter turned a coloured pen grey. */
  colourPath: imagePathSchema.optional(),
  paper: z.string().regex(/^#[0-9a-f]{6}$/),
  isHandwritten: z.boolean().optional(),
  /** The marks of a set of options, where hidden writing touches one of them. */
  optionMarks: z.array(optionMarkSchema).max(LIMITS.coversPerImage).optional(),
  /** The blank image has those marks drawn anew. */
  isRedrawn: z.boolean().optional(),
});
export type Hidden = z.infer<typeof hiddenSchema>;
