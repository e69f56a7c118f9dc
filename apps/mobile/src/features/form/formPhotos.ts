// What the form does with a photo beyond what every draft can.
import type { DraftPhoto } from '../drafts/draft';
import type { OpenDraft } from '../drafts/OpenDraft';
import { changePhoto } from '../drafts/photoEdits';
import { measure } from '../images/measure';

export async function toggleAnswer(draft: OpenDraft, { key, image }: DraftPhoto): Promise<void> {
  if (!image) return;
  const role = image.role === 'answer' ? 'question' : 'answer';
  changePhoto(draft, key, { image: { ...(await measure(draft.files, image)), role } });
}

export const isAnswerPhoto = ({ image }: DraftPhoto): boolean => image?.role === 'answer';
