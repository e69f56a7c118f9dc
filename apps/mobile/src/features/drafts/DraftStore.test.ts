import { DAY, LIMITS } from '@mistake-journal/shared';
import { testId } from '@mistake-journal/shared/testing';
import device from '../../../../../fixtures/format-1/device.json';
import { journalOf } from '../account/accountActions';
import { BATCH } from '../capture/batch';
import { quickPassOf } from '../capture/quickPass';
import { NO_DETAILS } from '../form/details';
import { ADD_FORM } from '../form/formDraft';
import { readReview } from '../review/storedReview';
import { DraftStore } from './DraftStore';
import { filesOfDrafts } from './keptDrafts';
import { sweepSources } from './unusedFiles';

const reflection = { whyMissed: 'Rushed', concept: '', correctMethod: '', mistakeType: 'time' };
const recipe = { corners: null, rotation: 90, filter: 'clean' };
const covers = [{ kind: 'stroke', points: [[0.1, 0.2]], width: 0.02 }];
const image = {
  path: 'a.jpg',
  role: 'question',
  width: 9,
  height: 9,
  source: 's.jpg',
  recipe,
  covers,
};

async function storeWith(notes = {}) {
  const journal = await journalOf(testId());
  for (const [name, note] of Object.entries(notes))
    await journal.writeNoteText(name, typeof note === 'string' ? note : JSON.stringify(note));
  return new DraftStore(journal);
}

test('a form, a batch and a quick pass that format 1 stored open whole', async () => {
  const form = JSON.parse(
    Object.entries(device.values).find(([key]) => key.includes('/drafts/'))[1],
  ).draft;
  const rect = { x: 0, y: 0, width: 1, height: 0.5 };
  const batch = {
    ...{
      id: 'b',
      place: '/camera',
      notices: ['Too large'],
      step: 'pick',
      isScan: true,
      shownPage: 'p',
    },
    photos: [
      { key: 'p', name: 'Page', image, sourceSize: { width: 3, height: 4 } },
      { key: 'q', name: 'Next', stored: 't.jpg', isScan: true },
    ],
    boxes: [{ id: 'x', rect, page: 'p', role: 'question', partOf: [] }],
    details: { ...NO_DETAILS, examRange: 'Mock' },
  };
  const pass = {
    ...{ id: 'c', place: '/quick-pass?ids=x', photos: [], notices: [], index: 0 },
    entries: { x: { answer: '4', reflection, logId: 'l' } },
  };
  const notes = [form, batch, pass].map((draft) => [`drafts/${draft.id}`, { draft, touchedAt: 1 }]);
  const drafts = await storeWith(Object.fromEntries(notes));
  const taken = await Promise.all(
    [ADD_FORM, BATCH, quickPassOf(['x'])].map((kind) => drafts.take(kind)),
  );
  expect(taken.map(({ draft }) => draft.state)).toMatchObject([form, batch, pass]);
  expect([...(await filesOfDrafts(drafts.journal))]).toEqual(
    expect.arrayContaining(['a.jpg', 's.jpg', 't.jpg']),
  );
});

test('a review that format 1 stored opens whole, also the second time', async () => {
  const ink = [{ surface: '/pad', points: [[1, 2]] }];
  const plan = { id: 'p', questionIds: ['a', 'b'], isToday: true };
  const progress = {
    planId: 'p',
    steps: [{ questionId: 'a', logId: 'l', backAt: 5, ink }],
    turn: { questionId: 'b', logId: 'm', isRevealed: true, practice: true },
    isPractising: true,
  };
  const b = { reflection, ink, answer: '4' };
  const drafts = await storeWith({
    'review/plan': plan,
    'review/progress': progress,
    'review/draft/a': '{"refl',
    'review/draft/b': b,
  });
  // The switch is the sitting's alone, and format 1 stored it there too.
  const turn = { ...progress.turn, practice: undefined };
  const opened = { waiting: [{ plan, progress: { ...progress, turn } }], attempts: { b } };
  expect(await readReview(drafts)).toEqual(opened);
  expect(await readReview(drafts)).toEqual(opened);
  expect(await drafts.journal.noteNames('review/')).toEqual(['review/draft/a']);
});

test('text that is too long to save comes back after a restart', async () => {
  const drafts = await storeWith();
  const long = 'x'.repeat(LIMITS.textLength + 1);
  const { draft } = await drafts.take(ADD_FORM);
  draft.update({ values: { ...draft.state.values, text: long, subject: long } });
  const attempt = { reflection: { ...reflection, concept: long }, ink: [] };
  await drafts.keep('attempts/a', { draft: attempt });

  const restarted = new DraftStore(drafts.journal);
  expect((await restarted.take(ADD_FORM)).draft.state).toEqual(draft.state);
  expect((await readReview(restarted)).attempts).toEqual({ a: attempt });
});

test('an unreadable draft costs only itself, and its files outlast a sweep', async () => {
  const drafts = await storeWith({
    'drafts/cut': '{"draft":{"place":"/add","photos":[{"stored":"cut.jpg"},',
    'drafts/odd': { draft: { place: '/add' }, files: ['odd.jpg'], touchedAt: Date.now() + DAY },
  });
  const { journal } = drafts;
  const { draft } = await drafts.take(ADD_FORM);
  draft.update({ photos: [{ key: 'k', name: 'Photo', stored: 'good.jpg' }] });
  for (const name of ['cut.jpg', 'odd.jpg', 'good.jpg', 'stray.jpg'])
    await journal.files.write('sources', name, new Uint8Array(1));

  await sweepSources(journal, Date.now() + 2 * DAY);
  const left = (await journal.files.list('sources')).map(({ name }) => name);
  expect(left.sort()).toEqual(['cut.jpg', 'good.jpg', 'odd.jpg']);
  expect((await new DraftStore(journal).take(ADD_FORM)).draft.state).toEqual(draft.state);
  expect(await journal.noteNames('drafts/')).toHaveLength(3);
});

test('an Undo is offered only until its draft is left or finished', async () => {
  const drafts = await storeWith();
  const [left, saved] = [await drafts.start(BATCH), await drafts.start(BATCH)].map(
    ({ draft }) => draft,
  );
  const signals = [left.whileShown, saved.whileShown];
  expect(signals.map(({ aborted }) => aborted)).toEqual([false, false]);
  await Promise.all([drafts.leave(left), saved.finish()]);
  expect(signals.map(({ aborted }) => aborted)).toEqual([true, true]);
});
