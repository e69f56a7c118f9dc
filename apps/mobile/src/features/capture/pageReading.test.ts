import { runReader } from '../../lib/reader';
import { betterScan } from '../../lib/scanner';
import { BATCH } from './batch';
import { keepReading } from './pageReading';

jest.mock('../../lib/scanner', () => ({
  beginAdjusting: async () => ({ source: {} }),
  betterScan: jest.fn(),
}));

const recipe = { corners: null, rotation: 0, filter: 'colour' };
const plain = { path: 'plain', source: 's', width: 100, height: 140, covers: [], recipe };
const tap = { id: 'q', page: 'a', role: 'question', partOf: [], tappedAt: [0.5, 0.5] };
const box = { x: 0.1, y: 0.4, width: 0.8, height: 0.3 };
const rest = () => new Promise((resolve) => setTimeout(resolve));

function openBatch() {
  const listeners = new Set();
  const draft = {
    state: { ...BATCH.fresh(), photos: [{ key: 'a', isScan: true, image: plain }] },
    signal: new AbortController().signal,
    files: { uri: async (_folder, name) => name },
    subscribe: (listener) => listeners.add(listener),
    update(fields) {
      draft.state = { ...draft.state, ...fields };
      listeners.forEach((listener) => listener());
    },
  };
  keepReading(draft);
  return draft;
}

test.each([
  [false, 'flat'],
  [true, 'plain'],
])(
  'touched: %s, a page that can be flattened ends as the %s scan, which is then read',
  async (isTouched, path) => {
    let finish;
    betterScan.mockReturnValue(new Promise((resolve) => (finish = resolve)));
    runReader.mockReset().mockResolvedValue({ rotation: 0, questions: [], continuation: [] });
    const draft = openBatch();
    await rest();
    expect(draft.state.photos[0].image).toBe(plain);
    if (isTouched) draft.update({ boxes: [{ ...tap, rect: box }] });
    finish({ ...plain, path: 'flat', recipe: { ...recipe, mesh: null } });
    await rest();
    expect(draft.state.photos[0].image.path).toBe(path);
    expect(runReader.mock.calls).toMatchObject([['findQuestions', [{ picture: path }], {}]]);
  },
);

test('a reader that was killed is left alone until the next tap, which then snaps', async () => {
  betterScan.mockResolvedValue(null);
  runReader.mockReset().mockRejectedValue(new Error('Killed'));
  const draft = openBatch();
  await rest();
  expect(runReader).toHaveBeenCalledTimes(1);

  const question = { number: '7', box, more: [], words: 'A tank' };
  runReader.mockResolvedValue({ rotation: 0, questions: [question], continuation: [] });
  draft.update({ boxes: [{ ...tap, rect: { ...box, height: 0.2 } }] });
  await rest();
  expect(draft.state.boxes).toMatchObject([{ rect: { height: expect.closeTo(0.3) } }]);
});
