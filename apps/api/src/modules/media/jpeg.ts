// Lets only whole JPEGs in.
import { LIMITS } from '@mistake-journal/shared';
import sharp from 'sharp';
import { ApiError } from '../../utils/ApiError';
import { budget } from '../../utils/budget';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

// A progressive JPEG is decoded whole, at up to 8 bytes a pixel, however small its file.
const pixelsInMemory = budget(LIMITS.uploadPixels);
// No upload is read twice, and the cache would hold on to its decoder.
sharp.cache(false);

function refuseAsDamaged(): never {
  throw new ApiError(400, 'bad_image', 'The JPEG is damaged or cut short.');
}

export async function checkJpeg(bytes: Buffer): Promise<void> {
  // Checked first, so that no other format's decoder ever sees an upload.
  if (!bytes.subarray(0, JPEG_START.length).equals(JPEG_START)) {
    throw new ApiError(415, 'not_jpeg', 'The file is not a JPEG.');
  }
  const image = sharp(bytes, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseAsDamaged);
  if (width * height > LIMITS.uploadPixels) {
    const limit = LIMITS.uploadPixels / 1e6;
    throw new ApiError(413, 'too_large', `An image can have at most ${limit} megapixels.`);
  }
  // Only decoding finds a missing end; decoding to a thumbnail reads every block for less.
  const decode = (): Promise<Buffer> => image.resize(32, 32, { fit: 'fill' }).raw().toBuffer();
  await pixelsInMemory(width * height, decode).catch(refuseAsDamaged);
}
