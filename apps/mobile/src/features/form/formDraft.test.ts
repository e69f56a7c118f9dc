import { aQuestion } from '@mistake-journal/shared/testing';
import { changesOf, contentOf, editFormOf, openedWith } from './formDraft';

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

test('a draft that is resumed shows its changes on the question as it now is', () => {
  const question = aQuestion({
    text: 'Old',
    tags: ['a', 'b'],
    imagePaths: ['1.jpg', '2.jpg', '3.jpg'],
  });
  const fresh = editFormOf(question).fresh();
  const added = {
    key: 'new',
    name: 'New',
    image: { path: 'new.jpg', role: 'question', covers: [] },
  };
  const left = {
    ...fresh,
    values: { ...fresh.values, text: 'Mine', tags: ['b', 'c'] },
    photos: [...fresh.photos.slice(1), added],
  };
  const now = {
    ...question,
    text: 'Theirs',
    answer: '4',
    tags: ['a', 'b', 'd'],
    imagePaths: ['1.jpg', '3.jpg', '4.jpg'],
  };
  const resumed = editFormOf(now).resumed(left);
  expect(contentOf(resumed, [])).toMatchObject({
    text: 'Mine',
    answer: '4',
    tags: ['b', 'd', 'c'],
    imagePaths: ['3.jpg', 'new.jpg', '4.jpg'],
  });
  expect(openedWith(resumed)).toMatchObject({ text: 'Old', imagePaths: now.imagePaths });
});
