// Flattens a scan in Node, from the same picture that the app hands to its reader.
import sharp from 'sharp';
import type { Scanner } from '../engine';
import { FLATTENING_LONG_EDGE, flattenPage, surroundingsOf } from '../flatten/flattenPage';
import type { Framing } from '../geometry/view';
import type { PhotoInput } from '../photo/photoInput';
import { runToEnd } from '../steps';

/** The framing as it was, where the page is flat. */
export async function flattened(
  scanner: Scanner,
  input: PhotoInput,
  framing: Framing,
): Promise<Framing> {
  const { photo } = await scanner.measure(input);
  const longEdge = FLATTENING_LONG_EDGE;
  const { bytes, ...size } = await scanner.render(input, surroundingsOf(framing), { longEdge });
  const data = await sharp(bytes).ensureAlpha().raw().toBuffer();
  return runToEnd(flattenPage({ ...size, data }, { photo, framing })) ?? framing;
}
