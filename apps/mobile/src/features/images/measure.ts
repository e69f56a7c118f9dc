// Learns an image's size where its question has no entry for it. Covers and roles need an entry.
import type { ImageInfo, QuestionImage } from '@mistake-journal/shared';
import { Image } from 'react-native';
import type { ImageFiles } from '../../lib/imageFiles.types';

export function isMeasured(image: QuestionImage): image is ImageInfo {
  return Boolean(image.width && image.height);
}

export async function measure(files: ImageFiles, image: QuestionImage): Promise<ImageInfo> {
  if (isMeasured(image)) return image;
  const uri = await files.uri('images', image.path);
  return new Promise((resolve, reject) => {
    const fail = (): void => reject(new Error('This image has not reached this device yet.'));
    if (uri) Image.getSize(uri, (width, height) => resolve({ ...image, width, height }), fail);
    else fail();
  });
}
