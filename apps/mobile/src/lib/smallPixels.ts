// A small copy of a saved image as pixels, on a phone. The system shrinks it; Skia reads the copy.
import type { Size } from '@mistake-journal/shared';
import type * as Graphics from '@shopify/react-native-skia';
import { shrinkImage } from './scanner';

export interface SmallPixels extends Size {
  /** Red, green, blue and alpha. */
  data: ArrayLike<number>;
}

export async function smallPixels(uri: string, longEdge: number): Promise<SmallPixels> {
  const copy = await shrinkImage(uri, { longEdge, covers: [] });
  // Loaded at first need, as in the scanner.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { AlphaType, ColorType, Skia } = require('@shopify/react-native-skia') as typeof Graphics;
  const jpeg = Skia.Data.fromBase64(copy.uri.slice(copy.uri.indexOf(',') + 1));
  const image = Skia.Image.MakeImageFromEncoded(jpeg);
  try {
    const size = { width: copy.width, height: copy.height };
    const layout = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const data = image?.readPixels(0, 0, layout);
    if (!data) throw new Error('This image could not be read.');
    return { ...size, data };
  } finally {
    image?.dispose();
    jpeg.dispose();
  }
}
