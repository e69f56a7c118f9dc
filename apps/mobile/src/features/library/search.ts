// Finds the questions that hold every word of a query.
import { MISTAKE_TYPE_LABELS, questionTitle } from '@mistake-journal/shared';
import type { Question, ReviewLog } from '@mistake-journal/shared';
import { foldForSearch } from './foldForSearch';

export type LogsOf = (questionId: string) => readonly ReviewLog[];

const PREPARED_AT_ONCE = 100;

// Records are replaced and never changed, so an entry is good for as long as its key lives.
const prepared = new WeakMap<Question, { logs: readonly ReviewLog[]; text: string }>();

function searchableText(question: Question, logs: readonly ReviewLog[]): string {
  const known = prepared.get(question);
  if (known?.logs === logs) return known.text;
  const parts = [
    question.imagePaths.length > 0 && questionTitle(question),
    question.text,
    question.answer,
    question.subject,
    question.chapter,
    question.examRange,
    question.mistakeType && MISTAKE_TYPE_LABELS[question.mistakeType],
    ...question.tags.map((tag) => `#${tag}`),
  ];
  for (const log of logs) parts.push(log.whyMissed, log.concept, log.correctMethod);
  // Not a space, which would let a Chinese or Korean word match across two parts.
  const text = foldForSearch(parts.filter(Boolean).join('\0'));
  prepared.set(question, { logs, text });
  return text;
}

export function searchQuestions(
  questions: readonly Question[],
  query: string,
  logsOf: LogsOf,
): readonly Question[] {
  const words = query.split(/\s+/).map(foldForSearch).filter(Boolean);
  if (!words.length) return questions;
  return questions.filter((question) => {
    const text = searchableText(question, logsOf(question.id));
    return words.every((word) => text.includes(word));
  });
}

/** Does the first search's work ahead of it, between frames. Returns the way to stop. */
export function prepareSearch(questions: readonly Question[], logsOf: LogsOf): () => void {
  let timer = setTimeout(prepareFrom, 0, 0);
  function prepareFrom(start: number): void {
    const end = start + PREPARED_AT_ONCE;
    for (const question of questions.slice(start, end)) {
      searchableText(question, logsOf(question.id));
    }
    if (end < questions.length) timer = setTimeout(prepareFrom, 0, end);
  }
  return () => clearTimeout(timer);
}
