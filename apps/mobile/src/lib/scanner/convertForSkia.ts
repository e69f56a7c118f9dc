// Has the phone's own decoder convert what Skia cannot read, or not within a phone's memory.
import { FULL_LONG_EDGE, type PhotoFile } from '@mistake-journal/scanner/engine';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const CONVERTED_QUALITY = 0.97;
/** Above 24 megapixels. A long screenshot is narrower than this, and must keep its pixels. */
const HUGE_SHORT_EDGE = 4500;

export async function readableBySkia(
  photo: PhotoFile,
  uri: string,
): Promise<Pick<PhotoFile, 'bytes' | 'orientation'>> {
  const { format, storedSize } = photo;
  const isHuge = Math.min(storedSize.width, storedSize.height) > HUGE_SHORT_EDGE;
  if (!isHuge && format !== 'heic' && format !== 'avif') return photo;

  // expo-image shrinks a photo while decoding it; the manipulator would first hold all of it.
  const limit = { maxWidth: FULL_LONG_EDGE, maxHeight: FULL_LONG_EDGE };
  const shrunk = isHuge ? await Image.loadAsync({ uri }, limit) : null;
  const context = ImageManipulator.manipulate(shrunk ?? uri);
  const held: { release(): void }[] = shrunk ? [shrunk, context] : [context];
  try {
    const upright = await context.renderAsync();
    held.push(upright);
    const mayBeTransparent = format === 'png' || format === 'webp';
    const saved = await upright.saveAsync({
      format: mayBeTransparent ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: CONVERTED_QUALITY,
    });
    const file = new File(saved.uri);
    return { bytes: await file.bytes().finally(() => file.delete()), orientation: 1 };
  } finally {
    for (const shared of held) shared.release();
  }
}
