// Turns the hiding of handwriting on or off, and keeps the learner's corrections either way.
import { AUTOMATIC_HIDING, imagesOf, type QuestionImage } from '@mistake-journal/shared';
import type { Hiding, ImageInfo } from '@mistake-journal/shared';
import type { Journal } from '../../storage/Journal';
import type { OpenAccount } from '../account/OpenAccount';
import type { OpenDraft } from '../drafts/OpenDraft';
import { isMeasured, measure } from '../images/measure';
import { editQuestions } from '../questions/questionActions';

function withHiding<Image extends QuestionImage>(image: Image, isOn: boolean | undefined): Image {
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

/** The corrections are the edited image's own. A change of the switch is for all of them. */
function editedHiding<Image extends QuestionImage>(
  image: Image,
  edited: QuestionImage,
  hiding: Hiding,
): Image {
  if (image.path === edited.path) return { ...image, hiding };
  return hiding.isOn === edited.hiding?.isOn ? image : withHiding(image, hiding.isOn);
}

export function saveHiding(
  journal: Journal,
  id: string,
  edited: ImageInfo,
  hiding: Hiding,
): Promise<void> {
  return editQuestions(journal, [id], (question) => ({
    imageInfo: imagesOf(question)
      .map((image) => (image.path === edited.path ? { ...edited, ...image } : image))
      .map((image) => editedHiding(image, edited, hiding))
      .filter(isMeasured),
  }));
}

export function draftHiding(draft: OpenDraft, edited: ImageInfo, hiding: Hiding): void {
  const photos = draft.state.photos.map(({ image, ...photo }) => ({
    ...photo,
    image:
      image &&
      editedHiding(image.path === edited.path ? { ...edited, ...image } : image, edited, hiding),
  }));
  draft.update({ photos });
}
