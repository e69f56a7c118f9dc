// The learner's own concepts: the ones to suggest, and the questions that share one.
import { nameKey, type Question } from '@mistake-journal/shared';
import type { State } from '../../store/hooks';
import { selectHistories, selectQuestion } from '../journal/selectors';
import { ConceptIndex, type Concept } from './ConceptIndex';

const SUGGESTIONS_SHOWN = 6;

const index = new ConceptIndex();
const conceptsIn = (state: State): Map<string, Concept> =>
  index.update(selectHistories(state)).concepts;

let rankings = { version: -1, bySubject: new Map<string, Concept[]>() };

/** This subject's concepts first, and among equals those missed on the most questions. */
export function rankConcepts(state: State, subject = ''): Concept[] {
  const { version } = index.update(selectHistories(state));
  // Ranking reads every use of every concept, so it is kept until a concept is written.
  if (rankings.version !== version) rankings = { version, bySubject: new Map() };
  const ranked = rankings.bySubject.get(subject) ?? rank(state, nameKey(subject));
  rankings.bySubject.set(subject, ranked);
  return ranked;
}

function rank(state: State, subjectKey: string): Concept[] {
  const verdicts = new Map<string, boolean>();
  const isThisSubject = (name = ''): boolean => {
    if (!verdicts.has(name)) verdicts.set(name, nameKey(name) === subjectKey);
    return verdicts.get(name) === true;
  };
  const tallies = Array.from(conceptsIn(state).values(), (concept) => {
    const tally = { concept, here: 0, anywhere: 0 };
    for (const id of concept.questionIds) {
      const question = selectQuestion(state, id);
      if (!question) continue;
      tally.anywhere += 1;
      if (isThisSubject(question.subject)) tally.here += 1;
    }
    return tally;
  });
  return tallies
    .filter((tally) => tally.anywhere > 0)
    .sort((a, b) => b.here - a.here || b.anywhere - a.anywhere)
    .map((tally) => tally.concept);
}

export function matchConcepts(ranked: readonly Concept[], typed: string): Concept[] {
  const key = nameKey(typed);
  return ranked.filter((concept) => concept.key.includes(key)).slice(0, SUGGESTIONS_SHOWN);
}

export function selectOthersWithConcept(
  state: State,
  concept: string,
  questionId: string,
): Question[] {
  const ids = conceptsIn(state).get(nameKey(concept))?.questionIds ?? [];
  return [...ids].flatMap((id) => (id !== questionId && selectQuestion(state, id)) || []);
}
