// Photos for tests that run the scanner on real Skia, in the file system's stand-in.
import { File, Paths } from 'expo-file-system';

const skia = () => require('@shopify/react-native-skia');

export function cached(name, bytes) {
  const file = new File(Paths.cache, name);
  file.write(bytes);
  return { uri: file.uri, name };
}

/** A dark desk with a page across its middle 60%, which has a black square near its top left. */
export function deskPhoto(width = 300, height = 400) {
  const { Skia, ImageFormat } = skia();
  const surface = Skia.Surface.Make(width, height);
  const paint = Skia.Paint();
  for (const [colour, start, size] of [
    ['#3a3028', 0, 1],
    ['#d8d4cc', 0.2, 0.6],
    ['#101010', 0.29, 0.12],
  ]) {
    paint.setColor(Skia.Color(colour));
    surface
      .getCanvas()
      .drawRect(Skia.XYWHRect(start * width, start * height, size * width, size * height), paint);
  }
  return surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, 92);
}

/** The green level of an encoded image at a point given in fractions. */
export function levelAt(bytes, [x, y]) {
  const { Skia } = skia();
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  const at = Math.floor(y * image.height()) * image.width() + Math.floor(x * image.width());
  return image.readPixels()[at * 4 + 1];
}
