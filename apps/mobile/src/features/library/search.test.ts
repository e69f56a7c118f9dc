import { aLog, aQuestion } from '@mistake-journal/shared/testing';
import { filterFor, filterQuestions } from './filters';
import { searchQuestions } from './search';

const finds = (query, fields, logs = []) =>
  searchQuestions([aQuestion(fields)], query, () => logs).length === 1;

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
  expect(searchQuestions(questions, 'rushed', () => [])).toEqual([]);
  const logs = [aLog({ questionId: questions[0].id, whyMissed: 'Rushed' })];
  expect(searchQuestions(questions, 'rushed', () => logs)).toEqual(questions);
});

describe('filters', () => {
  const questions = [
    aQuestion({ text: 'a', subject: 'Further Maths', difficulty: 2, markIds: ['m'], tags: ['t'] }),
    aQuestion({ text: 'b', subject: 'further  maths', chapter: 'Waves', important: true }),
    aQuestion({ text: 'c', subject: 'Physics', examRange: 'June', difficulty: 2 }),
    aQuestion({ text: 'd', mistakeType: 'time', notebookIds: ['n'] }),
  ];
  const passing = (...choices) =>
    filterQuestions(
      questions,
      choices.map((choice) => filterFor(...choice.split('='))),
    )
      .map(({ text }) => text)
      .join('');

  test.each([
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
