// The details that the form gives one question, and a batch gives all of its questions.
import { addTags, distinctNames, knownSpelling, nameKey } from '@mistake-journal/shared';
import { imagesOf, questionContentSchema } from '@mistake-journal/shared';
import type { Question, QuestionContent } from '@mistake-journal/shared';
import { z } from 'zod';

export const detailsSchema = z.object({
  subject: z.string(),
  chapter: z.string(),
  examRange: z.string(),
  tags: z.array(z.string()),
  /** Typed, but not yet a chip. It counts on Save. */
  tagText: z.string(),
  notebookIds: z.array(z.string()),
});
export type Details = z.infer<typeof detailsSchema>;

export const NO_DETAILS: Details = {
  subject: '',
  chapter: '',
  examRange: '',
  tags: [],
  tagText: '',
  notebookIds: [],
};

const NAMES = ['subject', 'chapter', 'examRange'] as const;

export type DetailFields = Pick<QuestionContent, (typeof NAMES)[number] | 'tags' | 'notebookIds'>;

/**
 * The details as they are saved: each name in the spelling that the other questions use, unless
 * the learner has just respelled the one that a saved question had.
 */
export function detailsToSave(
  details: Details,
  others: readonly Question[],
  opened = NO_DETAILS,
): DetailFields {
  const fields: DetailFields = {
    tags: addTags(details.tags, details.tagText).tags,
    notebookIds: details.notebookIds,
  };
  for (const key of NAMES) {
    const [now, before] = [details[key].trim(), opened[key].trim()];
    const isRespelled = now !== before && nameKey(now) === nameKey(before);
    const known = isRespelled ? [] : distinctNames(others.map((question) => question[key]));
    fields[key] = knownSpelling(details[key], known) || undefined;
  }
  return fields;
}

/** What stands in the way of saving, by field. */
export type Problems = Partial<Record<string, string>>;

const ONLY_AN_ANSWER =
  'Every image is marked as the answer. Add the question too, as text or as an image.';

export function problemsOfContent(content: Partial<QuestionContent>): Problems {
  const issues = questionContentSchema.safeParse(content).error?.issues ?? [];
  const problems = Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
  const { text = '', imagePaths = [], imageInfo } = content;
  const shown = imagesOf({ imagePaths, imageInfo }, 'question');
  const isOnlyAnswer = imagePaths.length > 0 && shown.length === 0 && !text.trim();
  return isOnlyAnswer ? { ...problems, text: ONLY_AN_ANSWER } : problems;
}

export function problemsOfDetails(details: Details): Problems {
  const { text: _noBody, ...problems } = problemsOfContent(detailsToSave(details, []));
  const refusal = addTags(details.tags, details.tagText).problem;
  return refusal ? { ...problems, tags: refusal } : problems;
}

/** The chapters used with a subject or, while there is none, all of them. */
export function chaptersOf(questions: readonly Question[], subject: string): string[] {
  const key = nameKey(subject);
  const subjects = [...new Set(questions.map((question) => question.subject))];
  const spellings = new Set(subjects.filter((name) => !key || nameKey(name ?? '') === key));
  return distinctNames(
    questions.map((question) => (spellings.has(question.subject) ? question.chapter : undefined)),
  );
}

/** The known names that go on from what has been typed so far. */
export function completionsOf(typed: string, known: readonly string[]): string[] {
  const key = nameKey(typed);
  const matches = known.filter((name) => nameKey(name).includes(key));
  return matches.some((name) => nameKey(name) === key) ? [] : matches;
}
