// Sorting many questions by the names that they carry.
import type { Question } from '../records/question';
import { nameKey } from './text';

/** `nameKey` for a walk over many records: it folds each spelling once. */
export function nameKeys(): (name?: string) => string {
  const keys = new Map<string, string>();
  return (name = '') => {
    if (!keys.has(name)) keys.set(name, nameKey(name));
    return keys.get(name)!;
  };
}

/** Tests for a subject in any spelling. With no subject, every question passes. */
export function inSubject(subject?: string): (question: Question) => boolean {
  if (subject === undefined) return () => true;
  const keyOf = nameKeys();
  const wanted = keyOf(subject);
  return (question) => keyOf(question.subject) === wanted;
}
