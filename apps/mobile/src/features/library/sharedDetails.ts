// Edits the details of several questions at once. Only what was changed is written.
import { LIMITS, questionTitle, type Question } from '@mistake-journal/shared';
import type { Journal } from '../../storage/Journal';
import { detailsToSave, NO_DETAILS, type DetailFields, type Details } from '../form/details';
import { editQuestions } from '../questions/questionActions';

const NAMES = ['subject', 'chapter', 'examRange'] as const;
const LISTS = ['tags', 'notebookIds'] as const;

/** What all of the questions have in common. A name on which they differ is blank. */
export function sharedDetails([first, ...others]: readonly Question[]): Details {
  const details = { ...NO_DETAILS };
  if (!first) return details;
  for (const key of NAMES) {
    if (others.every((other) => other[key] === first[key])) details[key] = first[key] ?? '';
  }
  for (const key of LISTS) {
    details[key] = first[key].filter((item) => others.every((other) => other[key].includes(item)));
  }
  return details;
}

export interface DetailsChange {
  opened: Details;
  typed: Details;
  /** The journal's questions, whose spellings are kept to. */
  known: readonly Question[];
}

/** Each question keeps the tags and notebooks that only it has. */
export function changeDetails(
  journal: Journal,
  ids: readonly string[],
  { opened, typed, known }: DetailsChange,
): Promise<void> {
  const wanted = detailsToSave(typed, known);
  return editQuestions(journal, ids, (question) => {
    const edit: Partial<DetailFields> = {};
    for (const key of NAMES) {
      if (typed[key] !== opened[key] && question[key] !== wanted[key]) edit[key] = wanted[key];
    }
    for (const key of LISTS) {
      const own = question[key];
      const kept = own.filter((item) => wanted[key].includes(item) || !opened[key].includes(item));
      const added = wanted[key].filter(
        (item) => !own.includes(item) && !opened[key].includes(item),
      );
      if (added.length || kept.length < own.length) edit[key] = [...kept, ...added];
    }
    if (edit.tags && edit.tags.length > LIMITS.tagsPerQuestion) {
      throw new Error(
        `“${questionTitle(question)}” would have more than ${LIMITS.tagsPerQuestion} tags.`,
      );
    }
    return edit;
  });
}
