// What a question knows about each of its images.
import { z } from 'zod';
import { LIMITS } from '../limits';
import { imagePathSchema, limitedText } from './fields';
import { hiddenSchema, hidingSchema } from './hiding';
import { pointSchema, recipeSchema } from './recipe';

const coverPoints = z.array(pointSchema).min(1).max(LIMITS.pointsPerCover);

/**
 * Points are fractions of the image. An area is a polygon, because a box stops being one when its
 * page is cropped again. A stroke's width is a fraction of the image's long edge.
 */
export const coverSchema = z.discriminatedUnion('kind', [
  z.looseObject({ kind: z.literal('area'), points: coverPoints }),
  z.looseObject({ kind: z.literal('stroke'), points: coverPoints, width: z.number().positive() }),
]);
export type Cover = z.infer<typeof coverSchema>;

/** What a device read in the image. Use it through `printedTextOf`. */
const printedSchema = z.looseObject({
  text: limitedText('An image’s print'),
  /** The usual height of its letters, as a fraction of the image's. */
  lineHeight: z.number().positive().optional(),
  /** The `keyOfShown` that it was read at. */
  of: z.string().max(32),
});

export const imageInfoSchema = z.looseObject({
  path: imagePathSchema,
  role: z.enum(['question', 'answer']),
  width: z.number().int().positive(),
  height: z.number().int().positive(),
  recipe: recipeSchema.optional(),
  /** The source photo's file name on the device that took it. */
  source: imagePathSchema.optional(),
  covers: z
    .array(coverSchema)
    .max(LIMITS.coversPerImage, `An image can have at most ${LIMITS.coversPerImage} covers.`)
    .default([]),
  /** Covers that the crop leaves out, kept for when it is widened again. */
  coversOutside: z.array(coverSchema).max(LIMITS.coversPerImage).optional(),
  /** Absent on images from before handwriting was hidden, which stay as they are. */
  hiding: hidingSchema.optional(),
  hidden: hiddenSchema.optional(),
  printed: printedSchema.optional(),
});
export type ImageInfo = z.infer<typeof imageInfoSchema>;
export type ImageRole = ImageInfo['role'];

/** An image as screens show it. Its size is unknown when the question has no entry for it. */
export type QuestionImage = Pick<ImageInfo, 'path' | 'role' | 'covers'> & Partial<ImageInfo>;

/** A question's images in order, optionally only those of one role. */
export function imagesOf(
  question: { imagePaths: string[]; imageInfo?: ImageInfo[] },
  role?: ImageRole,
): QuestionImage[] {
  const images = question.imagePaths.map(
    (path): QuestionImage =>
      question.imageInfo?.find((info) => info.path === path) ?? {
        path,
        role: 'question',
        covers: [],
      },
  );
  return role ? images.filter((image) => image.role === role) : images;
}
