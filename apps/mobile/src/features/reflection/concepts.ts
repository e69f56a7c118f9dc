// The learner's own concepts: the ones to suggest, and the questions that share one.
import { inSubject, nameKey, type Question } from '@mistake-journal/shared';
import { inSlices } from '../../lib/inSlices';
import type { State } from '../../store/hooks';
import { selectHistories, selectQuestion } from '../journal/selectors';
import { ConceptIndex, type Concept } from './ConceptIndex';

const SUGGESTIONS_SHOWN = 6;

const index = new ConceptIndex();
const conceptsIn = (state: State): Map<string, Concept> =>
  index.update(selectHistories(state)).concepts;

let rankings = { version: -1, bySubject: new Map<string, Promise<Concept[]>>() };

/** This subject's concepts first, and among equals those missed on the most questions. */
export async function rankConcepts(getState: () => State, subject = ''): Promise<Concept[]> {
  await index.catchUp(selectHistories(getState()));
  const { version } = index.update(selectHistories(getState()));
  // Ranking reads every use of every concept, so it is kept until a concept is written.
  if (rankings.version !== version) rankings = { version, bySubject: new Map() };
  const ranked = rankings.bySubject.get(subject) ?? rank(getState(), subject);
  rankings.bySubject.set(subject, ranked);
  return ranked;
}

async function rank(state: State, subject: string): Promise<Concept[]> {
  const isThisSubject = inSubject(subject);
  const tallies = Array.from(conceptsIn(state).values(), (concept) => ({
    concept,
    here: 0,
    anywhere: 0,
  }));
  await inSlices(tallies, (tally) => {
    for (const id of tally.concept.questionIds) {
      const question = selectQuestion(state, id);
      if (!question) continue;
      tally.anywhere += 1;
      if (isThisSubject(question)) tally.here += 1;
    }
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
