import { aLog, aQuestion } from '@mistake-journal/shared/testing';
import { filterFor, filterQuestions } from './filters';
import { foldForSearch } from './foldForSearch';
import { parseQuery } from './parseQuery';
import { searchQuestions } from './search';

const moment = { now: 100, timezone: 'UTC' };

function search(questions, query, logs = []) {
  const tags = new Set(questions.flatMap(({ tags }) => tags.map(foldForSearch)));
  return searchQuestions(questions, parseQuery(query, tags), () => logs);
}

const finds = (query, fields, logs) => search([aQuestion(fields)], query, logs).length === 1;
const textsFound = (query, contents) =>
  search(contents.map(aQuestion), query).map(({ text }) => text);

test.each([
  ['ELEVE', 'L’élève'],
  ["l'élève", 'L’e\u0301le\u0300ve'],
  ['strasse', 'Straße'],
  ['dao ham', 'Đạo hàm'],
  ['istanbul', 'İSTANBUL'],
  ['x2-1', 'x²−1'],
  ['ｓｉｎ　３ｘ', 'sin 3x'],
  ['(a+b)*', '(a+b)* is closed'],
  ['force net', 'The net force'],
  ['函数', '求二次函数的最值'],
  ['二次函数', '二次\n函数'],
  ['방정식', '이차방정식의 근'],
  ['이차방정식', '이차 방정식'],
  ['이차 방정식', '이차방정식'],
  ['3x+4', 'Solve 3x + 4 = 10'],
  ['3x + 4', 'Solve 3x+4=10'],
  ['f(x)=-2', 'f (x) = − 2'],
  ['≠', 'x ≠ 0'],
  ['x≠0', 'x =\u0338 0'],
  ['كتب', 'كَتَبَ الطالب'],
  ['معادلة', 'معـــادلة'],
  ['12', 'السؤال ١٢'],
  ['שלום', 'שָׁלוֹם'],
  ['photosynthesis', 'photo\u00adsynthesis'],
  ['"Mock 2"', 'From mock\n2, last June'],
  ['“net force” the', 'The net force'],
  ['"net for', 'The net force'],
  ['第3题', '第 3 题'],
  ['c#', 'Write it in C#'],
])('“%s” finds “%s”', (query, text) => {
  expect(finds(query, { text })).toBe(true);
});

test.each(['ㅁ', '미', '밎', '미저', '미적', '미적ㅂ', '미적부', '미적분'])(
  'Korean matches at every key press: %s',
  (query) => expect(finds(query, { text: '미적분' })).toBe(true),
);

test.each([
  ['force mass', { text: 'The net force' }],
  ['미분', { text: '미적분' }],
  ['函数', { text: '函', answer: '数' }],
  ['#force', { text: 'The net force' }],
  ['≠', { text: 'x = 0' }],
  ['=', { text: 'x ≠ 0' }],
  ['∈', { text: 'x ∉ A' }],
  ['3x+4', { text: '13x + 4' }],
  ['3x+4', { text: '3x + 45' }],
  ['"Mock 2"', { text: '2 apples', examRange: 'Mock 3' }],
  ['"Mock 2"', { examRange: 'Mock 21' }],
])('“%s” does not find %j', (query, fields) => {
  expect(finds(query, fields)).toBe(false);
});

test('search covers the answer, details, tags and every part of a reflection', () => {
  const details = {
    subject: 'Maths',
    chapter: 'Vectors',
    examRange: 'June',
    mistakeType: 'misread',
  };
  const logs = [
    aLog({ questionId: 'q', whyMissed: 'rushed', concept: 'dot', correctMethod: 'sketch' }),
  ];
  const query = 'twelve maths vectors june misread ＃tricky rushed dot sketch';
  expect(finds(query, { ...details, answer: 'Twelve', tags: ['tricky'] }, logs)).toBe(true);
});

test('a reflection written after a search is found by the next', () => {
  const questions = [aQuestion()];
  expect(search(questions, 'rushed')).toEqual([]);
  const logs = [aLog({ questionId: questions[0].id, whyMissed: 'Rushed' })];
  expect(search(questions, 'rushed', logs)).toEqual(questions);
});

test('a chapter’s own questions come first, and its number matches whole', () => {
  const contents = [
    { text: 'Add 1 and 3', chapter: 'Chapter 4' },
    { text: 'Twelve', chapter: 'Chapter 12' },
    { text: 'Noted', answer: 'See chapter 1' },
    { text: 'As in chapter 1' },
    { text: 'Own', chapter: 'Chapter 1' },
  ];
  expect(textsFound('Chapter 1', contents)).toEqual([
    'Own',
    'As in chapter 1',
    'Noted',
    'Add 1 and 3',
  ]);
});

test('the start of a word comes before its middle', () => {
  const contents = [{ text: 'Biology' }, { text: 'An analogy for log x', subject: 'Geology' }];
  expect(textsFound('log', contents)).toEqual(['An analogy for log x', 'Biology']);
});

test.each([
  ['#log', ['log']],
  ['#LOG sin', ['log']],
  ['#logi', ['logic']],
  ['#log rules', ['log rules']],
  ['#"log rules"', ['log rules']],
  ['#log #logic', []],
  ['#', ['log', 'logic', 'logarithm', 'log rules']],
])('“%s” finds the tags %j', (query, found) => {
  const questions = ['log', 'logic', 'logarithm', 'log rules'].map((tag) =>
    aQuestion({ tags: [tag] }),
  );
  expect(search(questions, query).flatMap(({ tags }) => tags)).toEqual(found);
});

test('a mistake type chosen in a review is found by search and by its filter', () => {
  const questions = [aQuestion({ mistakeType: 'time' })];
  const logs = [aLog({ questionId: questions[0].id, mistakeType: 'misread' })];
  const filters = [filterFor('mistakeType', 'misread')];
  expect(search(questions, 'misread', logs)).toEqual(questions);
  expect(filterQuestions(questions, filters, { moment, logsOf: () => logs })).toEqual(questions);
});

describe('filters', () => {
  const reviewed = (dueAt, lapses) => ({ ...aQuestion().srs, lastReviewedAt: 1, dueAt, lapses });
  const questions = [
    aQuestion({ text: 'e', srs: reviewed(100, 2) }),
    aQuestion({ text: 'f', srs: reviewed(101, 3) }),
    aQuestion({ text: 'g', srs: reviewed(100, 0), retired: true }),
    aQuestion({ text: 'h', retired: true }),
    aQuestion({ text: 'a', subject: 'Further Maths', difficulty: 2, markIds: ['m'], tags: ['t'] }),
    aQuestion({ text: 'b', subject: 'further  maths', chapter: 'Waves', important: true }),
    aQuestion({ text: 'c', subject: 'Physics', examRange: 'June', difficulty: 2 }),
    aQuestion({ text: 'd', mistakeType: 'time', notebookIds: ['n'] }),
  ];
  const passing = (...choices) =>
    filterQuestions(
      questions,
      choices.map((choice) => filterFor(...choice.split('='))),
      { moment, logsOf: () => [] },
    )
      .map(({ text }) => text)
      .join('');

  test.each([
    ['status=Due', 'e'],
    ['status=Retired', 'gh'],
    ['status=New', 'abcd'],
    ['status=Missed 3+ times', 'f'],
    ['subject=Further Maths', 'ab'],
    ['chapter=waves', 'b'],
    ['examRange=June', 'c'],
    ['difficulty=2', 'ac'],
    ['mistakeType=time', 'd'],
    ['tag=t', 'a'],
    ['mark=m', 'a'],
    ['mark=important', 'b'],
    ['notebook=n', 'd'],
  ])('%s leaves %s', (choice, left) => expect(passing(choice)).toBe(left));

  test('choices of one facet widen the list, and another facet narrows it', () => {
    expect(passing('subject=Further Maths', 'subject=Physics')).toBe('abc');
    expect(passing('subject=Further Maths', 'difficulty=2')).toBe('a');
  });
});
