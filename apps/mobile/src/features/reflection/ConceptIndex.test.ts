import { aLog } from '@mistake-journal/shared/testing';
import fc from 'fast-check';
import { ConceptIndex } from './ConceptIndex';

const historyOf = (id, concepts) => ({
  id,
  logs: concepts.map((concept) => aLog({ questionId: id, concept })),
});

const contents = ({ concepts }) =>
  Object.fromEntries([...concepts].map(([key, { questionIds }]) => [key, [...questionIds].sort()]));

test('spellings that differ in case or spacing are one concept', () => {
  const index = new ConceptIndex().update([
    historyOf('a', ['Chain  rule', '']),
    historyOf('b', [' chain RULE', '  ']),
  ]);
  expect([...index.concepts.values()]).toMatchObject([
    { name: 'Chain rule', questionIds: new Set(['a', 'b']) },
  ]);
});

test('updating change by change gives what reading everything afresh gives', () => {
  const concepts = fc.array(fc.constantFrom('', 'Limits', 'limits', 'Sine rule', 'Vectors'));
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(3), concepts)), (changes) => {
      const index = new ConceptIndex();
      let histories = ['0', '1', '2', '3'].map((id) => historyOf(id, []));
      for (const [position, names] of changes) {
        histories = histories.with(position, historyOf(String(position), names));
        expect(contents(index.update(histories))).toEqual(
          contents(new ConceptIndex().update(histories)),
        );
      }
    }),
    { seed: 5 },
  );
});
