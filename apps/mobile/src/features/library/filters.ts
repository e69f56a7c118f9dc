// What the Library can be filtered by. Choices of one facet widen the list; facets narrow it.
import { compareNames, isDue, isInPlay, isNew, nameKey } from '@mistake-journal/shared';
import { DIFFICULTIES, MISTAKE_TYPE_LABELS, MISTAKE_TYPES } from '@mistake-journal/shared';
import type { Moment, Question } from '@mistake-journal/shared';
import { createSelector } from '@reduxjs/toolkit';
import { chaptersOf } from '../form/details';
import { selectKnownDetails, selectMarks, selectNotebooks } from '../journal/selectors';
import { IMPORTANT_MARK } from '../marks/markActions';
import { mistakeTypesOf, type LogsOf } from './searchEntries';

type Has = (value?: string) => boolean;

/** What a filter needs to know beside the question. */
export interface Circumstances {
  moment: Moment;
  logsOf: LogsOf;
}

const OFTEN_MISSED = 3;

const STATUSES: Record<string, (question: Question, moment: Moment) => boolean> = {
  Due: (question, moment) => isInPlay(question) && isDue(question.srs, moment),
  New: (question) => isInPlay(question) && isNew(question.srs),
  [`Missed ${OFTEN_MISSED}+ times`]: ({ srs }) => srs.lapses >= OFTEN_MISSED,
  Retired: ({ retired }) => retired === true,
};
const STATUS_NAMES = Object.keys(STATUSES);

interface FacetRule {
  title: string;
  /** Whether its values are typed names, of which several spellings are one. */
  isNamed?: boolean;
  test(question: Question, has: Has, circumstances: Circumstances): boolean;
}

const RULES = {
  status: {
    title: 'Status',
    test: (question, has, { moment }) =>
      STATUS_NAMES.some((name) => has(name) && STATUSES[name](question, moment)),
  },
  subject: { title: 'Subject', isNamed: true, test: ({ subject }, has) => has(subject) },
  chapter: { title: 'Chapter', isNamed: true, test: ({ chapter }, has) => has(chapter) },
  examRange: { title: 'Exam range', isNamed: true, test: ({ examRange }, has) => has(examRange) },
  difficulty: { title: 'Difficulty', test: ({ difficulty }, has) => has(String(difficulty)) },
  mistakeType: {
    title: 'Mistake type',
    test: (question, has, { logsOf }) => mistakeTypesOf(question, logsOf(question.id)).some(has),
  },
  tag: { title: 'Tags', isNamed: true, test: ({ tags }, has) => tags.some(has) },
  mark: {
    title: 'Marks',
    test: ({ important, markIds }, has) =>
      (important && has(IMPORTANT_MARK.id)) || markIds.some(has),
  },
  notebook: { title: 'Notebook', test: ({ notebookIds }, has) => notebookIds.some(has) },
} satisfies Record<string, FacetRule>;

export type Facet = keyof typeof RULES;
export const FACET_RULES: Record<Facet, FacetRule> = RULES;
export const FACETS = Object.keys(RULES) as Facet[];

export interface Filter {
  id: string;
  facet: Facet;
  key: string;
  label: string;
  /** A mark's icon. */
  icon?: string;
}

export function filterFor(facet: Facet, value: string, label = value): Filter {
  const key = FACET_RULES[facet].isNamed ? nameKey(value) : value;
  return { id: `${facet}:${key}`, facet, key, label };
}

const inOrder = (names: string[]): string[] => [...names].sort(compareNames);

/** Every filter on offer for this journal. */
export const selectFilters = createSelector(
  [selectKnownDetails, selectMarks, selectNotebooks],
  ({ subjects, chapters, examRanges, tags }, marks, notebooks): Filter[] => [
    ...STATUS_NAMES.map((name) => filterFor('status', name)),
    ...inOrder(subjects).map((name) => filterFor('subject', name)),
    ...inOrder(chapters).map((name) => filterFor('chapter', name)),
    ...inOrder(examRanges).map((name) => filterFor('examRange', name)),
    ...DIFFICULTIES.map((level) => filterFor('difficulty', String(level))),
    ...MISTAKE_TYPES.map((type) => filterFor('mistakeType', type, MISTAKE_TYPE_LABELS[type])),
    ...tags.map((tag) => filterFor('tag', tag, `#${tag}`)),
    ...[IMPORTANT_MARK, ...marks].map(({ id, label, icon }) => ({
      ...filterFor('mark', id, label),
      icon,
    })),
    ...notebooks.map(({ id, name }) => filterFor('notebook', id, name)),
  ],
);

/** With subjects chosen, only their chapters are worth offering. One that is in force stays. */
export function filtersWorthOffering(
  offered: readonly Filter[],
  active: readonly Filter[],
  questions: readonly Question[],
): readonly Filter[] {
  const subjects = active.filter(({ facet }) => facet === 'subject');
  if (!subjects.length) return offered;
  const chapters = subjects.flatMap(({ label }) => chaptersOf(questions, label));
  const keys = new Set(chapters.map(nameKey));
  return offered.filter(
    (filter) => filter.facet !== 'chapter' || keys.has(filter.key) || active.includes(filter),
  );
}

function hasAnyOf(facet: Facet, keys: Set<string>): Has {
  // A journal has few spellings and many questions, so each spelling is folded once.
  const verdicts = new Map<string, boolean>();
  return (value) => {
    if (!value) return false;
    if (!verdicts.has(value)) verdicts.set(value, keys.has(filterFor(facet, value).key));
    return verdicts.get(value) === true;
  };
}

export function filterQuestions(
  questions: readonly Question[],
  filters: readonly Filter[],
  circumstances: Circumstances,
): readonly Question[] {
  return FACETS.reduce((left, facet) => {
    const keys = filters.filter((filter) => filter.facet === facet).map(({ key }) => key);
    if (!keys.length) return left;
    const has = hasAnyOf(facet, new Set(keys));
    return left.filter((question) => FACET_RULES[facet].test(question, has, circumstances));
  }, questions);
}
