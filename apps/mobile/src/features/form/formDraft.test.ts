import { aQuestion } from '@mistake-journal/shared/testing';
import { changesOf, contentOf, editFormOf } from './formDraft';

test('an edit saves only the fields that it changed', () => {
  const draft = editFormOf(
    aQuestion({ text: 'Solve', subject: 'Maths', imagePaths: ['a.jpg'] }),
  ).fresh();
  const edited = { ...draft, values: { ...draft.values, subject: ' ', tagText: '#New' } };
  expect(changesOf(draft, contentOf(draft, []))).toStrictEqual({});
  expect(changesOf(edited, contentOf(edited, []))).toStrictEqual({
    subject: undefined,
    tags: ['new'],
  });
});
