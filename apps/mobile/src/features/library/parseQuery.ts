// Reads what was typed into the search field: words, "phrases" and #tags.
import { foldForSearch } from './foldForSearch';

export interface Query {
  /** Words and quoted phrases, folded. A question must hold them all. */
  terms: string[];
  /** The terms as one phrase, which ranks the questions. */
  phrase: string;
  /** A tag that is no tag of the journal is still being typed, and so is matched by its start. */
  tags: { name: string; isWhole: boolean }[];
}

/** A quote that is still open runs to the end. */
const PIECES = /([#＃]?)(?:["“”„«「]([^"“”»」]*)["“”»」]?|(\S+))/g;

export function parseQuery(typed: string, knownTags: ReadonlySet<string>): Query {
  const pieces = Array.from(typed.matchAll(PIECES), ([, hash, quoted, word]) => ({
    isTag: hash !== '' || /^[#＃]$/.test(word),
    text: (quoted ?? word).replace(/^[#＃]$/, ''),
  }));
  const joined = (some: typeof pieces) => foldForSearch(some.map(({ text }) => text).join(' '));
  const words: typeof pieces = [];
  const tags: Query['tags'] = [];
  for (let at = 0; at < pieces.length; at += 1) {
    if (!pieces[at].isTag) {
      words.push(pieces[at]);
      continue;
    }
    // A tag can have spaces: "#chain rule" takes as many words as make a known tag.
    let end = pieces.length;
    while (end > at + 1 && !knownTags.has(joined(pieces.slice(at, end)))) end -= 1;
    const name = joined(pieces.slice(at, end));
    tags.push({ name, isWhole: knownTags.has(name) });
    at = end - 1;
  }
  const terms = words.map(({ text }) => foldForSearch(text)).filter(Boolean);
  return { terms, phrase: joined(words), tags };
}
