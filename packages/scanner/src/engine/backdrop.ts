// Transparency is shown on white, unless the writing is white too, as a dark theme exports it.
import type { Size } from '@mistake-journal/shared';
import type { SkImage } from '@shopify/react-native-skia';
import { fitWithin } from '../geometry/view';
import type { Host } from './host';
import { LINEAR, NO_MIPMAPS, disposing, imageOfPixels } from './skia';

const DARK = '#202124';
const GLANCE_LONG_EDGE = 256;
/** How many times more detail must show on a dark ground than on white. */
const CLEARER = 2;

const sizeOf = (image: SkImage): Size => ({ width: image.width(), height: image.height() });

/** RGBA bytes, with the colours multiplied by alpha. */
function drawn({ Skia, toPixels }: Host, image: SkImage, size: Size, ground?: string) {
  return disposing((keep) => {
    const recorder = keep(Skia.PictureRecorder());
    const canvas = recorder.beginRecording({ x: 0, y: 0, ...size });
    if (ground) canvas.drawColor(Skia.Color(ground));
    canvas.scale(size.width / image.width(), size.height / image.height());
    canvas.drawImageOptions(image, 0, 0, LINEAR, NO_MIPMAPS);
    return toPixels(keep(recorder.finishRecordingAsPicture()), size);
  });
}

export async function needsDarkGround(host: Host, image: SkImage): Promise<boolean> {
  const data = await drawn(host, image, fitWithin(sizeOf(image), GLANCE_LONG_EDGE));
  let [onDark, onWhite] = [0, 0];
  for (let at = 4; at < data.length; at += 4) {
    const lighter =
      (data[at] + data[at + 1] + data[at + 2] - data[at - 4] - data[at - 3] - data[at - 2]) / 3;
    onDark += Math.abs(lighter);
    onWhite += Math.abs(lighter - data[at + 3] + data[at - 1]);
  }
  return onDark > CLEARER * onWhite;
}

/** Disposes of the image that it is given. */
export async function onDarkGround(host: Host, image: SkImage): Promise<SkImage> {
  const size = sizeOf(image);
  const data = await drawn(host, image, size, DARK).finally(() => image.dispose());
  return imageOfPixels(host.Skia, { ...size, data });
}
