// What the form does with a photo beyond what every draft can.
import { TOO_MANY_IMAGES, type ImageInfo } from '@mistake-journal/shared';
import type { DraftPhoto } from '../drafts/draft';
import type { OpenDraft } from '../drafts/OpenDraft';
import { changePhoto, replacePhoto, roomIn } from '../drafts/photoEdits';
import { measure } from '../images/measure';

/** A scan takes its photo's place. After No pen its colour version follows as an answer photo. */
export function keepScan(
  draft: OpenDraft,
  photo: DraftPhoto,
  [scan, ...answers]: ImageInfo[],
): void {
  if (answers.length > roomIn(draft)) {
    throw new Error(`No pen adds the colour version as an answer photo. ${TOO_MANY_IMAGES}`);
  }
  const added = answers.map((image) => ({ key: image.path, name: photo.name, image }));
  replacePhoto(draft, photo.key, [{ ...photo, image: scan }, ...added]);
}

export async function toggleAnswer(draft: OpenDraft, { key, image }: DraftPhoto): Promise<void> {
  if (!image) return;
  const role = image.role === 'answer' ? 'question' : 'answer';
  changePhoto(draft, key, { image: { ...(await measure(draft.files, image)), role } });
}

export const isAnswerPhoto = ({ image }: DraftPhoto): boolean => image?.role === 'answer';
