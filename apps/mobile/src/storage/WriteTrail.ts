// Which buckets the latest writes changed, so that a browser tab can catch up with the others
// before it writes.
import { z } from 'zod';
import type { KeyValueStore } from '../lib/keyValue.types';
import { readJson } from '../lib/storedJson';

const WRITES_REMEMBERED = 32;

const trailSchema = z.object({
  writes: z.number(),
  /** The keys of the latest writes, oldest first. */
  recent: z.string().array().array(),
});

export class WriteTrail {
  private seen: z.infer<typeof trailSchema> = { writes: 0, recent: [] };

  constructor(
    private readonly store: KeyValueStore,
    private readonly key: string,
  ) {}

  /** Has `reread` take in what others wrote: those keys or, when too far behind, everything. */
  async catchUp(reread: (keys: string[] | 'all') => Promise<void>): Promise<void> {
    if (!this.store.isShared) return;
    const trail = (await readJson(this.store, this.key, trailSchema)) ?? { writes: 0, recent: [] };
    const missed = trail.writes - this.seen.writes;
    if (missed < 0) throw new Error('This journal was removed in another tab.');
    if (missed > trail.recent.length) await reread('all');
    else if (missed > 0) await reread([...new Set(trail.recent.slice(-missed).flat())]);
    this.seen = trail;
  }

  /** Stores the pairs together with their mark on the trail. */
  async write(pairs: [string, string][]): Promise<void> {
    if (!this.store.isShared) return this.store.setMany(pairs);
    const recent = [...this.seen.recent, pairs.map(([key]) => key)].slice(-WRITES_REMEMBERED);
    const trail = { writes: this.seen.writes + 1, recent };
    await this.store.setMany([...pairs, [this.key, JSON.stringify(trail)]]);
    this.seen = trail;
    this.store.announce(this.key);
  }
}
