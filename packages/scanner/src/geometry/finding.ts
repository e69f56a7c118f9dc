// What the scanner saw in a photo, and the framing that follows from it.
import type { Quad } from '@mistake-journal/shared';
import type { Framing } from './view';

export interface Finding {
  /** In fractions of the photo; null where no page is seen. */
  corners: Quad | null;
  /** The slope of the text lines in degrees clockwise; 0 where there are corners. */
  skew: number;
  fan?: Framing['fan'];
}

export function suggestedFraming({ corners, skew, fan }: Finding): Framing {
  return { corners, rotation: 0, ...(skew !== 0 && { skew }), ...(fan && { fan }) };
}
