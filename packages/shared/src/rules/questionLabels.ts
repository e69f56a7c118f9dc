// The lines that stand for a question in lists.
import type { Question } from '../records/question';
import { printOf } from './print';
import { tidySpacing } from './text';

const TITLE_LENGTH = 160;
const FIRST_WORDS_LENGTH = 32;
/** "7.", "Q7" or "7 A tank", but not "7.5" or "7 litres". */
const PRINTED_NUMBER = /^(?:Q|Question )?(\d{1,3})(?:[.)、．](?!\d)|\s+(?=[A-Z(]))\s*/;

const joined = (parts: (string | undefined)[]): string => parts.filter(Boolean).join(' · ');

export const COPY_SUFFIX = '(copy)';

function openingOf(text: string): string {
  const characters = Array.from(text.trimStart().slice(0, 2 * TITLE_LENGTH));
  return tidySpacing(characters.slice(0, TITLE_LENGTH).join(''));
}

/** Cut between words, or anywhere in a language without spaces. */
function firstWords(print: string): string {
  const whole = openingOf(print);
  const start = Array.from(whole).slice(0, FIRST_WORDS_LENGTH).join('');
  if (start === whole) return whole;
  const lastSpace = whole.lastIndexOf(' ', start.length);
  return `${lastSpace > start.length / 2 ? start.slice(0, lastSpace) : start}…`;
}

/** For a photo that was not picked with the reader, such as one from the form. */
function openingInPrint(question: Question): { printedNumber?: string; opening: string } {
  const print = printOf(question);
  const [label = '', printedNumber] = PRINTED_NUMBER.exec(print) ?? [];
  return { printedNumber, opening: print.slice(label.length) };
}

function photoTitle(question: Question): string {
  const { examRange, origin } = question;
  const read = origin?.opening ? origin : openingInPrint(question);
  const source = examRange ?? origin?.file;
  const number = origin?.printedNumber ?? read.printedNumber;
  const words = firstWords(read.opening ?? '');
  if (number || words) return joined([source, number && `Q${number}`, words]);
  return joined(origin ? [source ?? 'Photo', `page ${origin.page}`] : [source, 'Photo question']);
}

/** A title apart from a duplicate's "(copy)", which has to show however short the rest is cut. */
export function titleParts(question: Question): { name: string; isCopy: boolean } {
  const text = question.text.trimEnd();
  const isCopy = text.endsWith(COPY_SUFFIX);
  const typed = openingOf(isCopy ? text.slice(0, -COPY_SUFFIX.length) : text);
  return { name: question.title || typed || photoTitle(question), isCopy };
}

/** Its own name, or else the start of its text, or else where its photo came from. */
export function questionTitle(question: Question): string {
  const { name, isCopy } = titleParts(question);
  return isCopy ? `${name} ${COPY_SUFFIX}` : name;
}

export function questionTopic({ subject, chapter }: Question): string {
  return joined([subject, chapter]);
}
