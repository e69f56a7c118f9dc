import { expect, test } from 'vitest';
import { addTags, parseTags } from './tags';

test.each([
  ['#Math', ['math']],
  ['math ', ['math']],
  ['＃math', ['math']],
  ['#a, #b', ['a', 'b']],
  ['#a #b　＃c', ['a', 'b', 'c']],
  ['函数，导数、极限', ['函数', '导数', '极限']],
  ['جبر، هندسة؛ تفاضل', ['جبر', 'هندسة', 'تفاضل']],
  ['c#, chain  rule, x²', ['c#', 'chain rule', 'x²']],
  ['cafe\u0301, café', ['café']],
  [' # , ,', []],
])('%j gives the tags %j', (input, tags) => {
  expect(parseTags(input)).toEqual(tags);
});

test('a tag that is too long stays in the field, with a message that names the limit', () => {
  const long = 'x'.repeat(31);
  expect(addTags(['math'], `#Math, ${long}, ${'😀'.repeat(30)}`)).toEqual({
    tags: ['math', '😀'.repeat(30)],
    leftOver: long,
    problem: 'A tag can have at most 30 characters.',
  });
});

test('the 21st tag stays in the field', () => {
  const nineteen = Array.from({ length: 19 }, (_, index) => `t${index}`);
  expect(addTags(nineteen, 'a, b')).toEqual({
    tags: [...nineteen, 'a'],
    leftOver: 'b',
    problem: 'A question can have at most 20 tags.',
  });
});
