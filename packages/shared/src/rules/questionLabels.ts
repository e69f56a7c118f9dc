// The lines that stand for a question in lists.
import type { Question } from '../records/question';
import { tidySpacing } from './text';

const TITLE_LENGTH = 160;

const joined = (parts: (string | undefined)[]): string => parts.filter(Boolean).join(' · ');

/** The start of the text or, for a question that is only a photo, where it came from. */
export function questionTitle({ text, examRange, origin }: Question): string {
  const opening = tidySpacing(
    Array.from(text.trimStart().slice(0, 2 * TITLE_LENGTH))
      .slice(0, TITLE_LENGTH)
      .join(''),
  );
  if (opening && opening !== COPY_SUFFIX) return opening;
  const place = origin
    ? joined([examRange ?? 'Photo', `page ${origin.page}`, String(origin.number)])
    : joined([examRange, 'Photo question']);
  return `${place} ${opening}`.trim();
}

export const COPY_SUFFIX = '(copy)';

export function questionTopic({ subject, chapter }: Question): string {
  return joined([subject, chapter]);
}
