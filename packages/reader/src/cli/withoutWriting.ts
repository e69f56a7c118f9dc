// A scan as review shows it before the answer.
import type { PhotoInput } from '@mistake-journal/scanner';
import { LIMITS, type Recipe } from '@mistake-journal/shared';
import sharp from 'sharp';
import { paintOver } from '../writing/paint';
import { pixelsOf, type Tools } from './questions';

/** The writing is found in the photo's own colours, whatever the filter. Returns a JPEG. */
export async function withoutWriting(
  { scanner, reader }: Tools,
  input: PhotoInput,
  recipe: Recipe,
): Promise<Uint8Array> {
  const original = await scanner.render(input, { ...recipe, filter: 'original' });
  const { mask, isHandwritten } = await reader.findWriting(await pixelsOf(original));
  const { bytes } = await scanner.render(input, recipe);
  if (isHandwritten || !mask.data.includes(255)) return bytes;
  const { data, ...size } = paintOver(await pixelsOf({ bytes }), mask);
  return sharp(data, { raw: { ...size, channels: 4 } })
    .removeAlpha()
    .jpeg({ quality: Math.round(LIMITS.jpegQuality * 100) })
    .toBuffer();
}
