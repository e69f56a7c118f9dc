import { expect, test } from 'vitest';
import { directionOf, withDirections } from './direction';

test.each([
  ['أوجد قيمة x إذا كان 3x + 4 = 10', 'rtl'],
  ['f(x) = sin x هي دالة فردية', 'rtl'],
  ['DNA הוא חומר התורשה', 'rtl'],
  ['שלום means peace in Hebrew', 'ltr'],
  ['س = 3', 'rtl'],
  ['x = 3', 'ltr'],
  ['', 'ltr'],
])('%j runs %s', (text, direction) => expect(directionOf(text)).toBe(direction));

test('only the paragraphs that would run the wrong way are marked', () => {
  expect(withDirections('DNA הוא חומר\nמה זה?\nשלום means world peace')).toBe(
    '\u200fDNA הוא חומר\nמה זה?\n\u200eשלום means world peace',
  );
});
