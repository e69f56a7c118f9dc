import { act, renderHook } from '@testing-library/react-native';
import { useUndoable } from './useUndo';

test('a run undoes as one step, and an edit that changes nothing as none', async () => {
  const { result } = await renderHook(() => useUndoable([0]));
  await act(async () => {
    for (const [to, run] of [[1], [1], [2, 7], [3, 7], [4, 8]])
      result.current.change(() => [to], run);
  });
  const seen = [...result.current.value];
  while (result.current.canUndo) {
    await act(async () => result.current.undo());
    seen.push(...result.current.value);
  }
  expect(seen).toEqual([4, 3, 1, 0]);
});
