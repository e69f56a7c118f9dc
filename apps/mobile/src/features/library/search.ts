// Finds the questions that hold every word of a query, the best matches first. It scans the text:
// an index of words would miss the middle of a formula, a Chinese sentence or a Korean syllable.
import type { Question } from '@mistake-journal/shared';
import type { Query } from './parseQuery';
import { PART_BREAK, searchEntry, type LogsOf, type SearchEntry } from './searchEntries';

/** Where a question holds the query's words together, from the best place to the worst. */
const RANKS = { wholeDetail: 0, question: 1, notes: 2, insideWord: 3, scattered: 4 };

const isDigit = (code: number): boolean => code >= 48 && code <= 57;
const isLatinLetter = (code: number): boolean => code >= 97 && code <= 122;

/** As `indexOf`, but a number matches whole: "1" is not in "12". */
function find(text: string, term: string, from = 0): number {
  const startsWithDigit = isDigit(term.charCodeAt(0));
  const endsWithDigit = isDigit(term.charCodeAt(term.length - 1));
  for (let at = text.indexOf(term, from); at >= 0; at = text.indexOf(term, at + 1)) {
    if (startsWithDigit && isDigit(text.charCodeAt(at - 1))) continue;
    if (!endsWithDigit || !isDigit(text.charCodeAt(at + term.length))) return at;
  }
  return -1;
}

function rankOf({ text, detailsEnd, questionEnd }: SearchEntry, phrase: string): number {
  let best = RANKS.scattered;
  for (let at = find(text, phrase); at >= 0; at = find(text, phrase, at + 1)) {
    const isAlone = text[at - 1] === PART_BREAK && text[at + phrase.length] === PART_BREAK;
    if (at < detailsEnd && isAlone) return RANKS.wholeDetail;
    const isInside = isLatinLetter(text.charCodeAt(at - 1)) && isLatinLetter(text.charCodeAt(at));
    const place = at < questionEnd ? RANKS.question : RANKS.notes;
    best = Math.min(best, isInside ? RANKS.insideWord : place);
    if (at >= detailsEnd && best <= place) break;
  }
  return best;
}

function matches({ text, tags }: SearchEntry, query: Query): boolean {
  for (const { name, isWhole } of query.tags) {
    if (!tags.some((tag) => (isWhole ? tag === name : tag.startsWith(name)))) return false;
  }
  for (const term of query.terms) if (find(text, term) < 0) return false;
  return true;
}

/** Questions that rank alike keep their order. */
export function searchQuestions(
  questions: readonly Question[],
  query: Query,
  logsOf: LogsOf,
): readonly Question[] {
  if (!query.terms.length && !query.tags.length) return questions;
  const ranked = Object.keys(RANKS).map((): Question[] => []);
  for (const question of questions) {
    const entry = searchEntry(question, logsOf(question.id));
    if (!matches(entry, query)) continue;
    ranked[query.phrase ? rankOf(entry, query.phrase) : 0].push(question);
  }
  return ([] as Question[]).concat(...ranked);
}
