// Decodes an image to the small copy that analysis reads.
import sharp from 'sharp';
import type { Pixels } from '../src/pixels';

export async function smallCopy(image: Buffer | string, longEdge: number): Promise<Pixels> {
  const { data, info } = await sharp(image)
    .autoOrient()
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#fff' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}
