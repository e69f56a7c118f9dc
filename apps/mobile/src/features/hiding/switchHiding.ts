// Turns the hiding of handwriting on or off, and keeps the learner's corrections either way.
import { AUTOMATIC_HIDING, imagesOf, type QuestionImage } from '@mistake-journal/shared';
import type { ImageInfo } from '@mistake-journal/shared';
import type { OpenAccount } from '../account/OpenAccount';
import { isMeasured, measure } from '../images/measure';
import { editQuestions } from '../questions/questionActions';

export function withHiding<Image extends QuestionImage>(
  image: Image,
  isOn: boolean | undefined,
): Image {
  if (image.role !== 'question') return image;
  return { ...image, hiding: { ...AUTOMATIC_HIDING, ...image.hiding, isOn } };
}

/** `undefined` hides all but questions that are themselves handwritten. */
export async function switchHiding(
  { journal, images }: OpenAccount,
  ids: readonly string[],
  isOn: boolean | undefined,
): Promise<void> {
  const measured = new Map<string, ImageInfo>();
  for (const id of ids) {
    const question = journal.entry('questions', id)?.record;
    for (const image of question ? imagesOf(question) : []) {
      if (isMeasured(image)) continue;
      await images.uriOf(image.path);
      measured.set(image.path, await measure(images.files, image));
    }
  }
  await editQuestions(journal, ids, (question) => ({
    imageInfo: imagesOf(question)
      .map((image) => withHiding(measured.get(image.path) ?? image, isOn))
      .filter(isMeasured),
  }));
}
