// A picture of what hiding will do to an image that is being worked on.
import { fixedColours, toBase64, type ImageInfo } from '@mistake-journal/shared';
import { useEffect, useEffectEvent, useState } from 'react';
import { log } from '../../lib/log';
import { runReader } from '../../lib/reader';
import type { AccountImages } from '../account/AccountImages';
import { useAccount } from '../account/useAccount';
import { groundworkOf, planOf, type Groundwork } from './findWriting';

/** `tint` marks what will be hidden; `blank` is the image as review will show it. */
export type WritingLook = 'tint' | 'blank';

export interface WritingPicture {
  stage: 'finding' | 'ready' | 'failed';
  /** To lay over the image. Absent while there is nothing to show. */
  uri?: string;
  groundwork?: Groundwork;
}

async function paint(
  images: AccountImages,
  image: ImageInfo,
  look: WritingLook,
  options: { signal: AbortSignal; isUrgent: boolean },
): Promise<WritingPicture> {
  const groundwork = await groundworkOf(images, image, options);
  if (!(image.hiding?.isOn ?? !groundwork.isHandwritten)) return { stage: 'ready', groundwork };
  const [plan, light] = [planOf(groundwork, image), { ...options, isLight: true }];
  const { pictures } = groundwork;
  const bytes =
    look === 'tint'
      ? await runReader('paintTint', [plan, [...fixedColours.writingTint], ...pictures], light)
      : (await runReader('paintBlank', [plan, ...pictures], light)).jpeg;
  const uri = bytes && `data:image/${look === 'tint' ? 'png' : 'jpeg'};base64,${toBase64(bytes)}`;
  return { stage: 'ready', uri, groundwork };
}

/** The last picture of an image stays until the next is ready, so a correction never flickers. */
export function useWritingPicture(
  image: ImageInfo,
  look: WritingLook,
  isUrgent = false,
): WritingPicture {
  const { images } = useAccount();
  const [made, setMade] = useState<WritingPicture & { path: string }>();
  const { path, hiding, role } = image;
  const isWanted = role === 'question' && hiding !== undefined && hiding.isOn !== false;
  const wanted = JSON.stringify(hiding);
  const start = useEffectEvent((signal: AbortSignal) =>
    paint(images, image, look, { signal, isUrgent }),
  );

  useEffect(() => {
    if (!isWanted) return undefined;
    const leaving = new AbortController();
    const show = (picture: WritingPicture): void =>
      void (leaving.signal.aborted || setMade({ ...picture, path }));
    start(leaving.signal).then(show, (error: unknown) => {
      if (!leaving.signal.aborted) log.warn('Handwriting could not be previewed', error);
      show({ stage: 'failed' });
    });
    return () => leaving.abort();
  }, [path, wanted, look, isWanted]);

  if (!isWanted) return { stage: 'ready' };
  return made?.path === path ? made : { stage: 'finding' };
}
