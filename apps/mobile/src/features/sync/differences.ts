// How another version of a question or a reflection differs from the current one, in a learner's words.
import { counted, MISTAKE_TYPE_LABELS, sameJson } from '@mistake-journal/shared';
import type { Mark, Notebook, QuestionContent, ReviewLog } from '@mistake-journal/shared';
import { PART_LABELS, PARTS } from '../reflection/reflection';

export interface Difference {
  label: string;
  /** What the other version says. */
  value: string;
}

interface Names {
  marks: readonly Mark[];
  notebooks: readonly Notebook[];
}

function describe(content: QuestionContent, { marks, notebooks }: Names): Record<string, string> {
  const inNotebooks = notebooks.filter(({ id }) => content.notebookIds.includes(id));
  const marked = marks.filter(({ id }) => content.markIds.includes(id)).map(({ label }) => label);
  return {
    Question: content.text,
    Answer: content.answer,
    Subject: content.subject ?? '',
    Chapter: content.chapter ?? '',
    'Exam range': content.examRange ?? '',
    Difficulty: String(content.difficulty ?? ''),
    'Mistake type': content.mistakeType ? MISTAKE_TYPE_LABELS[content.mistakeType] : '',
    Tags: content.tags.map((tag) => `#${tag}`).join(' '),
    Marks: [...(content.important ? ['Important'] : []), ...marked].join(', '),
    Notebooks: inNotebooks.map(({ name }) => name).join(', '),
  };
}

export function imagesDiffer(a: QuestionContent, b: QuestionContent): boolean {
  return !sameJson([a.imagePaths, a.imageInfo ?? []], [b.imagePaths, b.imageInfo ?? []]);
}

function changedRows(other: Record<string, string>, current: Record<string, string>): Difference[] {
  return Object.entries(other)
    .filter(([label, value]) => value !== current[label])
    .map(([label, value]) => ({ label, value: value || 'None' }));
}

export function reflectionDifferences(other: ReviewLog, current: ReviewLog): Difference[] {
  const parts = (log: ReviewLog): Record<string, string> =>
    Object.fromEntries(PARTS.map((part) => [PART_LABELS[part], log[part]]));
  return changedRows(parts(other), parts(current));
}

export function differences(
  other: QuestionContent,
  current: QuestionContent,
  names: Names,
): Difference[] {
  const changed = changedRows(describe(other, names), describe(current, names));
  const images = { label: 'Images and covers', value: counted(other.imagePaths.length, 'image') };
  return imagesDiffer(other, current) ? [...changed, images] : changed;
}
