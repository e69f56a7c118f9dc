// How an image was made from its source photo, so that a scan can be redone.
import { z } from 'zod';

export const SCAN_FILTERS = ['clean', 'colour', 'bw', 'original'] as const;
export type ScanFilter = (typeof SCAN_FILTERS)[number];

export const pointSchema = z.tuple([z.number(), z.number()]);
export type Point = z.infer<typeof pointSchema>;

/** Top left, top right, bottom right, bottom left. */
export const quadSchema = z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]);
export type Quad = z.infer<typeof quadSchema>;

export const rectSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number().positive(),
  height: z.number().positive(),
});
export type Rect = z.infer<typeof rectSchema>;

export interface Size {
  width: number;
  height: number;
}

const fanSchema = z.number().min(-90).max(90);

const knotsSchema = z.number().int().min(4).max(24);
const stretchSchema = z.number().min(0.1).max(10);

/** Flattens a curved page: where each point of the flat page lies on the plainly scanned one. */
export const meshSchema = z
  .looseObject({
    columns: knotsSchema,
    rows: knotsSchema,
    /** A cubic B-spline's control values, x then y, row by row, in ten-thousandths of the page. */
    shifts: z.array(z.number()),
    /** The flat page's width and height, as multiples of the plain page's. */
    stretch: z.tuple([stretchSchema, stretchSchema]),
  })
  .refine(({ columns, rows, shifts }) => shifts.length === 2 * columns * rows);
export type Mesh = z.infer<typeof meshSchema>;

export const recipeSchema = z.looseObject({
  /** The page, in fractions of the upright photo; null keeps the whole photo. */
  corners: quadSchema.nullable(),
  /** Degrees clockwise by which a whole photo's text lines slope; the scan undoes them. */
  skew: z.number().min(-45).max(45).optional(),
  /**
   * Where the lines fan out in perspective: the degrees by which their slope grows across the
   * photo's width and across its height. `skew` is then the slope at the centre.
   */
  fan: z.tuple([fanSchema, fanSchema]).optional(),
  /** The part of a levelled photo that is kept, in fractions of the upright photo. */
  crop: quadSchema.optional(),
  /** Absent where the page is flat or was not examined; null where flattening is switched off. */
  mesh: meshSchema.nullish(),
  /** Degrees clockwise, applied after straightening. */
  rotation: z.literal([0, 90, 180, 270]),
  /** Only images saved in format 1 have `no-pen`. */
  filter: z.enum([...SCAN_FILTERS, 'no-pen']),
  /** The part that is kept, in fractions of the straightened and rotated page. */
  region: rectSchema.optional(),
});
export type Recipe = z.infer<typeof recipeSchema>;

/** The filter that the recipe is drawn with today. */
export const filterOf = ({ filter }: Pick<Recipe, 'filter'>): ScanFilter =>
  filter === 'no-pen' ? 'clean' : filter;
