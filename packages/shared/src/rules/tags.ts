// Turns what a learner types or pastes into tags.
import { LIMITS } from '../limits';
import { countCharacters, tidySpacing } from './text';

// A # starts a tag only after a space, so that "c#" stays whole.
const TAG_BREAK = /[,;、､،؛\n]|\s(?=#)/;

export function parseTags(input: string): string[] {
  const tags = input
    .replace(/[！-～]/g, (wide) => wide.normalize('NFKC'))
    .split(TAG_BREAK)
    .map((part) => tidySpacing(part.replace(/^[\s#]+/, '')).toLowerCase());
  return [...new Set(tags)].filter(Boolean);
}

export interface AddedTags {
  tags: string[];
  /** What did not fit, to stay in the field. */
  leftOver: string;
  problem?: string;
}

export function addTags(existing: readonly string[], input: string): AddedTags {
  const tags = [...existing];
  const refused: string[] = [];
  let problem: string | undefined;
  for (const tag of parseTags(input)) {
    if (tags.includes(tag)) continue;
    const refusal = refusalOf(tag, tags.length);
    if (refusal) refused.push(tag);
    else tags.push(tag);
    problem ??= refusal;
  }
  return { tags, leftOver: refused.join(', '), problem };
}

function refusalOf(tag: string, tagCount: number): string | undefined {
  if (countCharacters(tag) > LIMITS.tagLength) {
    return `A tag can have at most ${LIMITS.tagLength} characters.`;
  }
  if (tagCount >= LIMITS.tagsPerQuestion) {
    return `A question can have at most ${LIMITS.tagsPerQuestion} tags.`;
  }
  return undefined;
}
