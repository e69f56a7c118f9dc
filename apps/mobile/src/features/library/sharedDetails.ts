// Edits the details of several questions at once. Only what was changed is written.
import type { Question } from '@mistake-journal/shared';
import type { Journal } from '../../storage/Journal';
import { detailsToSave, NO_DETAILS, type Details } from '../form/details';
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
  return editQuestions(journal, ids, detailsToSave(typed, known), detailsToSave(opened, known));
}
