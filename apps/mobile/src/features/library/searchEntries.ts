// Each question's words, folded once for all searches.
import { MISTAKE_TYPE_LABELS, printOf, questionTitle } from '@mistake-journal/shared';
import type { MistakeType, Question, ReviewLog } from '@mistake-journal/shared';
import { foldForSearch } from './foldForSearch';

export type LogsOf = (questionId: string) => readonly ReviewLog[];

/** Not a space, which would let a phrase match across two parts. */
export const PART_BREAK = '\0';
const PREPARED_AT_ONCE = 100;

export interface SearchEntry {
  logs: readonly ReviewLog[];
  /** The details, then the question's own words, then its answer and reflections. */
  text: string;
  detailsEnd: number;
  questionEnd: number;
  tags: string[];
}

// Records are replaced and never changed, so an entry is good for as long as its key lives.
const entries = new WeakMap<Question, SearchEntry>();

/** The question's own type, and those chosen in its reviews. */
export function mistakeTypesOf(question: Question, logs: readonly ReviewLog[]): MistakeType[] {
  const types = new Set<MistakeType>();
  if (question.mistakeType) types.add(question.mistakeType);
  for (const { mistakeType } of logs) if (mistakeType) types.add(mistakeType);
  return [...types];
}

const folded = (parts: (string | false | undefined)[]): string =>
  foldForSearch(parts.filter(Boolean).join(PART_BREAK)) + PART_BREAK;

export function searchEntry(question: Question, logs: readonly ReviewLog[]): SearchEntry {
  const known = entries.get(question);
  if (known?.logs === logs) return known;
  const types = mistakeTypesOf(question, logs).map((type) => MISTAKE_TYPE_LABELS[type]);
  const { subject, chapter, examRange } = question;
  const details = PART_BREAK + folded([subject, chapter, examRange, ...types, ...question.tags]);
  const ofPhotos =
    question.imagePaths.length > 0 ? [questionTitle(question), printOf(question)] : [];
  const asked = folded([...ofPhotos, question.text]);
  const notes = folded([
    question.answer,
    ...logs.flatMap((log) => [log.whyMissed, log.concept, log.correctMethod]),
  ]);
  const entry = {
    logs,
    // Joined, since engines would put off copying a sum of strings until the first search.
    text: [details, asked, notes].join(''),
    detailsEnd: details.length,
    questionEnd: details.length + asked.length,
    tags: question.tags.map(foldForSearch),
  };
  entries.set(question, entry);
  return entry;
}

/** Does the first search's work ahead of it, between frames. Returns the way to stop. */
export function prepareSearch(questions: readonly Question[], logsOf: LogsOf): () => void {
  let timer = setTimeout(prepareFrom, 0, 0);
  function prepareFrom(start: number): void {
    const end = start + PREPARED_AT_ONCE;
    for (const question of questions.slice(start, end)) searchEntry(question, logsOf(question.id));
    if (end < questions.length) timer = setTimeout(prepareFrom, 0, end);
  }
  return () => clearTimeout(timer);
}
