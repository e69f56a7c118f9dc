// Builds valid records, and whole journals of them, for tests and benchmarks.
import { DAY, DEFAULT_SETTINGS, freshSrs, GRADES, MISTAKE_TYPES, replayLogs } from '../src';
import type { Exam, Mark, Notebook, Question, ReviewLog, User } from '../src';

export const A_MORNING = Date.UTC(2025, 2, 10, 9);

let idsMade = 0;
const idPrefix = Math.random().toString(16).slice(2, 10).padEnd(8, '0');

export function testId(): string {
  idsMade += 1;
  return `${idPrefix}-0000-4000-8000-${idsMade.toString(16).padStart(12, '0')}`;
}

const synced = (at: number) => ({
  id: testId(),
  ownerId: 'learner',
  updatedAt: at,
  deleted: false,
});

export function aQuestion(fields: Partial<Question> = {}): Question {
  const createdAt = fields.createdAt ?? A_MORNING;
  return {
    ...synced(createdAt),
    text: 'Differentiate x² sin 3x.',
    imagePaths: [],
    answer: '',
    tags: [],
    markIds: [],
    notebookIds: [],
    important: false,
    createdAt,
    srs: freshSrs(createdAt),
    ...fields,
  };
}

export function aLog(fields: Partial<ReviewLog> & { questionId: string }): ReviewLog {
  const at = fields.at ?? A_MORNING;
  const reflection = { whyMissed: '', concept: '', correctMethod: '' };
  return { ...synced(at), ...reflection, at, timezone: 'UTC', grade: 'good', ...fields };
}

export function aNotebook(fields: Partial<Notebook> = {}): Notebook {
  return { ...synced(A_MORNING), name: 'Finals', createdAt: A_MORNING, ...fields };
}

export function anExam(fields: Partial<Exam> = {}): Exam {
  const scope = { subject: 'Maths' };
  return { ...synced(A_MORNING), createdAt: A_MORNING, date: '2025-03-20', scope, ...fields };
}

export function aMark(fields: Partial<Mark> = {}): Mark {
  return { ...synced(A_MORNING), icon: 'flag', label: 'Ask the teacher', ...fields };
}

export function aUser(fields: Partial<User> = {}): User {
  return {
    id: 'learner',
    createdAt: A_MORNING,
    updatedAt: A_MORNING,
    ...DEFAULT_SETTINGS,
    ...fields,
  };
}

/** Repeatable numbers in [0, 1), from a linear congruential generator. */
export function seededRandom(seed: number): () => number {
  let state = Math.imul(seed, 0x9e3779b1) >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

const SUBJECTS = ['Maths', 'Physics', 'Chemistry', 'Biology', 'History', 'English'];
const WORDS = (
  'find the value of angle force mass energy rate integral triangle probability cell acid ' +
  'treaty clause velocity ratio graph area limit vector charge reaction enzyme explain why prove'
).split(' ');

/** A lived-in journal: a year of questions, each with its logs and the schedule that they give. */
export function aJournal(
  questionCount: number,
  { now = A_MORNING, logsEach = 10, seed = 1 } = {},
): { questions: Question[]; reviewLogs: ReviewLog[] } {
  const random = seededRandom(seed);
  const pick = <T>(items: readonly T[]): T => items[Math.floor(random() * items.length)];
  const words = (count: number): string =>
    Array.from({ length: count }, () => pick(WORDS)).join(' ');
  const reviewLogs: ReviewLog[] = [];
  const questions = Array.from({ length: questionCount }, (_, index) => {
    const createdAt = now - Math.round((30 + random() * 335) * DAY);
    const question = aQuestion({
      createdAt,
      text: `${index + 1}. ${words(24)}`,
      answer: words(8),
      subject: pick(SUBJECTS),
      chapter: `Chapter ${1 + (index % 12)}`,
      examRange: `Mock ${1 + (index % 5)}`,
      difficulty: 1 + (index % 5),
      mistakeType: pick(MISTAKE_TYPES),
      tags: [...new Set([pick(WORDS), pick(WORDS)])],
      important: random() < 0.1,
    });
    const logs = Array.from({ length: logsEach }, () =>
      aLog({
        questionId: question.id,
        at: createdAt + Math.round(random() * (now - DAY - createdAt)),
        grade: pick(GRADES),
        ...(random() < 0.4 && { whyMissed: words(7), concept: words(2), correctMethod: words(12) }),
      }),
    );
    reviewLogs.push(...logs);
    return { ...question, srs: replayLogs(question, logs) };
  });
  return { questions, reviewLogs };
}
