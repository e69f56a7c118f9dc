import { trimSources } from './sources';

test('sources past 200 MB are dropped oldest first, but never a draft’s', async () => {
  const stored = ['newest', 'newer', 'old', 'older', 'in a draft'].map((name, age) => ({
    name,
    size: 60 * 2 ** 20,
    modifiedAt: -age,
  }));
  const remove = jest.fn();
  await trimSources({ list: async () => stored, remove }, ['in a draft']);
  expect(remove.mock.calls).toEqual([
    ['sources', 'older'],
    ['sources', 'old'],
  ]);
});
