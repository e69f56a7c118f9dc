import { setImmediate as turn } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { budget } from './budget';

it('runs together only what fits, however much arrives and whatever fails', async () => {
  const pixels = budget(50e6);
  let [held, most] = [0, 0];
  const decode = (size) =>
    pixels(size, async () => {
      most = Math.max(most, (held += size));
      await turn();
      held -= size;
      if (size === 49e6) throw new Error('Damaged');
    });
  const sizes = [...Array(12).fill(4e6), ...Array(30).fill(49e6), 50e6];
  const outcomes = await Promise.allSettled(sizes.map(decode));
  expect(most).toBe(50e6);
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(13);
});
