// The small copy of a photo that analysis reads.
import type { Size } from '@mistake-journal/shared';

/** Upright, opaque RGBA bytes, row by row. */
export interface Pixels extends Size {
  data: Uint8Array;
}

/** One integer a pixel, with lightness in its high bits, so that comparing two carries colour. */
export interface Packed extends Size {
  pixels: Int32Array;
}
