// Flattens a scan in Node, from the same picture that the app hands to its reader.
import {
  FLATTENING_LONG_EDGE,
  flattenPage,
  runToEnd,
  surroundingsOf,
  type Framing,
  type PhotoInput,
} from '@mistake-journal/scanner';
import type { Scanner } from '@mistake-journal/scanner/engine';
import { pixelsOf } from './questions';

/** The framing as it was, where the page is flat. */
export async function flattened(
  scanner: Scanner,
  input: PhotoInput,
  framing: Framing,
): Promise<Framing> {
  const { photo } = await scanner.measure(input);
  const longEdge = FLATTENING_LONG_EDGE;
  const page = await pixelsOf(await scanner.render(input, surroundingsOf(framing), { longEdge }));
  return runToEnd(flattenPage(page, { photo, framing })) ?? framing;
}
