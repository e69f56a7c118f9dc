// A queue for each key, which exists only while it has work.
import pLimit, { type LimitFunction } from 'p-limit';

export type Lanes = <Result>(key: string, work: () => Promise<Result>) => Promise<Result>;

export function lanes(atOnce: number): Lanes {
  const open = new Map<string, { queue: LimitFunction; jobs: number }>();
  return (key, work) => {
    const lane = open.get(key) ?? { queue: pLimit(atOnce), jobs: 0 };
    open.set(key, lane);
    lane.jobs += 1;
    return lane.queue(work).finally(() => --lane.jobs === 0 && open.delete(key));
  };
}
