// The records of one kind, packed into buckets of bounded size. A write rewrites one bucket, so it
// costs the same in a large journal as in a small one.
import { z } from 'zod';
import { log } from '../lib/log';
import type { Entry } from './kinds';

const FILL_TO_CHARACTERS = 32_000;
const SPILL_AT_CHARACTERS = 64_000;

/**
 * A record that outgrows its bucket is written to another, and its old copy is left until that
 * bucket's next write. The copy that has moved most often is the current one, so a move needs no
 * atomic write.
 */
type Stored<R> = [entry: Entry<R>, moves: number];

// A record is checked in full as it is written. Doing so again would slow every start.
const entrySchema = z.custom<Entry<{ id: string }>>(
  (entry) => typeof Object(entry).record?.id === 'string',
);
const bucketSchema = z.tuple([entrySchema, z.number()]).array();

interface Placed<R> {
  entry: Entry<R>;
  moves: number;
  bucket: number;
}

interface Bucket {
  ids: string[];
  characters: number;
}

export interface PlannedWrite {
  pairs: [key: string, json: string][];
  /** Call once the pairs are stored; until then nothing here has changed. */
  commit(): void;
}

const lengthOf = (value: unknown): number => JSON.stringify(value).length;

export class RecordBuckets<R extends { id: string }> {
  private readonly placed = new Map<string, Placed<R>>();
  private readonly buckets = new Map<number, Bucket>();
  private lastBucket = 0;
  /** The sync queue, so that finding it needs no search. */
  readonly unsynced = new Map<string, R>();
  /** The ids among them that are not counted as changes. */
  readonly quiet = new Set<string>();
  /** Buckets that could not be parsed. They are never written over. */
  readonly damagedKeys = new Set<string>();

  constructor(readonly keyPrefix: string) {}

  get(id: string): Entry<R> | undefined {
    return this.placed.get(id)?.entry;
  }

  entries(): Entry<R>[] {
    return Array.from(this.placed.values(), ({ entry }) => entry);
  }

  /** Takes in a stored bucket, and returns the records whose current copy is in it. */
  absorb(key: string, json: string): R[] {
    const bucket = Number(key.slice(this.keyPrefix.length));
    this.lastBucket = Math.max(this.lastBucket, bucket);
    try {
      const stored = bucketSchema.parse(JSON.parse(json)) as Stored<R>[];
      const ids = stored.map(([entry]) => entry.record.id);
      this.buckets.set(bucket, { ids, characters: json.length });
      const current = stored.filter(
        ([, moves], index) => moves >= (this.placed.get(ids[index])?.moves ?? 0),
      );
      return current.map(([entry, moves]) => {
        this.place({ entry, moves, bucket });
        return entry.record;
      });
    } catch (error) {
      log.warn('A bucket of records could not be read', error);
      this.damagedKeys.add(key);
      this.buckets.set(bucket, { ids: [], characters: Infinity });
      return [];
    }
  }

  plan(entries: Iterable<Entry<R>>): PlannedWrite {
    const touched = new Map<number, Bucket>();
    const placing = new Map<string, Placed<R>>();
    let { lastBucket } = this;
    const sizeOf = (number: number): number =>
      (touched.get(number) ?? this.buckets.get(number))?.characters ?? 0;
    const grow = (number: number, characters: number): Bucket => {
      const ids = touched.get(number)?.ids ?? [...(this.buckets.get(number)?.ids ?? [])];
      const bucket = { ids, characters: sizeOf(number) + characters };
      touched.set(number, bucket);
      return bucket;
    };

    for (const entry of entries) {
      const { id } = entry.record;
      const before = this.placed.get(id);
      const length = lengthOf(entry);
      const growth = before ? length - lengthOf(before.entry) : length;
      const fits =
        before &&
        (sizeOf(before.bucket) + growth <= SPILL_AT_CHARACTERS ||
          growth <= 0 ||
          (touched.get(before.bucket) ?? this.buckets.get(before.bucket))?.ids.length === 1);
      if (fits) {
        grow(before.bucket, growth);
        placing.set(id, { ...before, entry });
        continue;
      }
      if (sizeOf(lastBucket) > 0 && sizeOf(lastBucket) + length > FILL_TO_CHARACTERS)
        lastBucket += 1;
      grow(lastBucket, length).ids.push(id);
      placing.set(id, { entry, moves: before ? before.moves + 1 : 0, bucket: lastBucket });
    }

    const pairs = Array.from(touched, ([number, bucket]): [string, string] => {
      const residents = bucket.ids
        .map((id) => placing.get(id) ?? this.placed.get(id))
        .filter((resident): resident is Placed<R> => resident?.bucket === number);
      const json = JSON.stringify(residents.map(({ entry, moves }): Stored<R> => [entry, moves]));
      bucket.ids = residents.map(({ entry }) => entry.record.id);
      bucket.characters = json.length;
      return [this.keyPrefix + number, json];
    });

    return {
      // Newest first: a moved record must reach its new bucket before its old one drops it.
      pairs: pairs.sort(([a], [b]) => b.length - a.length || (a < b ? 1 : -1)),
      commit: () => {
        touched.forEach((bucket, number) => this.buckets.set(number, bucket));
        placing.forEach((placed) => this.place(placed));
        this.lastBucket = lastBucket;
      },
    };
  }

  private place(placed: Placed<R>): void {
    const { record, unsynced, isQuiet } = placed.entry;
    this.placed.set(record.id, placed);
    if (unsynced) this.unsynced.set(record.id, record);
    else this.unsynced.delete(record.id);
    if (unsynced && isQuiet) this.quiet.add(record.id);
    else this.quiet.delete(record.id);
  }
}
