// One account's journal on this device. Every change is stored before anything shows it.
import { compareLogs, countsForSchedule, sameJson, type ReviewLog } from '@mistake-journal/shared';
import pLimit from 'p-limit';
import type { z } from 'zod';
import type { ImageFiles } from '../lib/imageFiles.types';
import type { KeyValueStore } from '../lib/keyValue.types';
import { logged } from '../lib/log';
import { readJson, writeJson } from '../lib/storedJson';
import { datedBy } from './datedBy';
import { checkFormat, migrate } from './format';
import { KINDS, type Changes, type Entry, type Kind, type Records } from './kinds';
import { RecordBuckets } from './RecordBuckets';
import { Transaction, type JournalReader } from './Transaction';
import { WriteTrail } from './WriteTrail';

// About 1 MB a read: short enough for the screen to stay alive between reads.
const BUCKETS_PER_READ = 32;
const KINDS_BEFORE_LOGS = KINDS.filter((kind) => kind !== 'reviewLogs');

export interface JournalHome {
  accountId: string;
  store: KeyValueStore;
  files: ImageFiles;
  clock?: () => number;
}

export class Journal implements JournalReader {
  readonly accountId: string;
  readonly files: ImageFiles;
  /** What to add to this device's clock to get the server's. Edits are dated by the server's. */
  clockOffset = 0;
  /** No change can really be older than this. */
  lastServerTime = 0;
  private readonly store: KeyValueStore;
  private readonly clock: () => number;
  private readonly prefix: string;
  private readonly trail: WriteTrail;
  private readonly buckets: { [K in Kind]: RecordBuckets<Records[K]> };
  private readonly logsByQuestion = new Map<string, readonly ReviewLog[]>();
  private readonly listeners = new Set<(changes: Changes) => void>();
  private readonly queue = pLimit(1);
  private loadingLogs?: Promise<void>;
  private stopListening?: () => void;
  private isClosed = false;

  private constructor({ accountId, store, files, clock = () => Date.now() }: JournalHome) {
    this.accountId = accountId;
    this.store = store;
    this.files = files;
    this.clock = clock;
    this.prefix = `journal/${accountId}/`;
    this.trail = new WriteTrail(store, `${this.prefix}trail`);
    const buckets = KINDS.map((kind) => [kind, new RecordBuckets(`${this.prefix}${kind}/`)]);
    this.buckets = Object.fromEntries(buckets) as Journal['buckets'];
  }

  /** Reads everything but the logs. If a read fails so does this, and nothing can be written. */
  static async open(home: JournalHome): Promise<Journal> {
    const journal = new Journal(home);
    const format = { store: home.store, key: `${journal.prefix}format` };
    const isOlder = await checkFormat(format);
    // The trail is read first, so whatever is written during the load is caught up with later.
    await journal.trail.catchUp(async () => {});
    await journal.load(KINDS_BEFORE_LOGS);
    journal.stopListening = home.store.onAnnounced(`${journal.prefix}trail`, () => {
      // A failure here shows up again, with its message, at this tab's next write.
      journal.catchUp().catch(logged('Another tab’s write was not taken in'));
    });
    if (isOlder) await migrate(journal, format);
    return journal;
  }

  entry<K extends Kind>(kind: K, id: string): Entry<Records[K]> | undefined {
    return this.buckets[kind].get(id);
  }

  entries<K extends Kind>(kind: K): Entry<Records[K]>[] {
    return this.buckets[kind].entries();
  }

  /** A question's logs, oldest first, deleted ones included. */
  logsOf(questionId: string): readonly ReviewLog[] {
    return this.logsByQuestion.get(questionId) ?? [];
  }

  /** Whether some stored records could not be read. Their bytes are left as they are. */
  isDamaged(): boolean {
    return this.countDamagedBuckets() > 0;
  }

  countDamagedBuckets(): number {
    return KINDS.reduce((count, kind) => count + this.buckets[kind].damagedKeys.size, 0);
  }

  /** Logs are among them only once they are loaded. */
  unsynced<K extends Kind>(kind: K): Iterable<Records[K]> {
    return this.buckets[kind].unsynced.values();
  }

  /** The learner's own changes: views and derived values are left out. */
  countUnsynced(): number {
    const buckets = KINDS.map((kind) => this.buckets[kind]);
    return buckets.reduce((count, { unsynced, quiet }) => count + unsynced.size - quiet.size, 0);
  }

  subscribe(listener: (changes: Changes) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  loadLogs(): Promise<void> {
    this.loadingLogs ??= this.load(['reviewLogs']).then(
      () => this.mendSchedules(),
      (error: unknown) => {
        this.loadingLogs = undefined;
        throw error;
      },
    );
    return this.loadingLogs;
  }

  /** Runs `change` on the newest records, one change at a time, and resolves once it is stored. */
  transact<Result>(change: (transaction: Transaction) => Result): Promise<Result> {
    return this.inTurn(async () => {
      const transaction = new Transaction(this, datedBy(this.clock(), this));
      const outcome = change(transaction);
      await this.commit(transaction);
      return outcome;
    });
  }

  /** Resolves once the logs are loaded and whatever other tabs have written is taken in. */
  catchUp(): Promise<void> {
    return this.inTurn(async () => {});
  }

  /** Runs long work while no other tab runs work of that name on this journal. */
  alone<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
    return this.store.exclusively(this.prefix + name, work);
  }

  /** Notes are small values that stay on this device, such as a draft or the pull cursor. */
  readNote<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    return readJson(this.store, `${this.prefix}notes/${name}`, schema);
  }

  /** As it is stored, for one that may not be readable. */
  async readNoteText(name: string): Promise<string | undefined> {
    return (await this.store.getMany([`${this.prefix}notes/${name}`]))[0] ?? undefined;
  }

  writeNoteText(name: string, text: string): Promise<void> {
    return this.store.setMany([[`${this.prefix}notes/${name}`, text]]);
  }

  /** Writing `undefined` removes the note. */
  writeNote(name: string, value: unknown): Promise<void> {
    return writeJson(this.store, `${this.prefix}notes/${name}`, value);
  }

  /** Reads and writes a note with no other change in between. An equal value is not written. */
  updateNote<Value>(
    name: string,
    schema: z.ZodType<Value>,
    update: (value: Value | undefined) => Value,
  ): Promise<void> {
    return this.inTurn(async () => {
      const before = await this.readNote(name, schema);
      const after = update(before);
      if (!sameJson(before, after)) await this.writeNote(name, after);
    });
  }

  async noteNames(startingWith: string): Promise<string[]> {
    const notes = `${this.prefix}notes/`;
    const keys = await this.store.keysStartingWith(notes + startingWith);
    return keys.map((key) => key.slice(notes.length));
  }

  /** Lets the changes under way finish, then refuses more. */
  async close(): Promise<void> {
    this.stopListening?.();
    await this.queue(() => (this.isClosed = true));
    this.listeners.clear();
  }

  /** Removes the journal and its images from this device. */
  async erase(): Promise<void> {
    await this.close();
    await this.store.exclusively(this.prefix, async () => {
      await this.store.removeMany(await this.store.keysStartingWith(this.prefix));
    });
    await this.files.removeAll();
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.queue(async () => {
      if (this.isClosed) throw new Error('This journal is closed. Sign in again.');
      await this.loadLogs();
      return this.store.exclusively(this.prefix, async () => {
        await this.trail.catchUp((keys) => (keys === 'all' ? this.load(KINDS) : this.read(keys)));
        return work();
      });
    });
  }

  private async load(kinds: readonly Kind[]): Promise<void> {
    const keys = await this.store.keysStartingWith(this.prefix);
    await this.read(keys.filter((key) => kinds.includes(this.kindOf(key))));
  }

  private kindOf(key: string): Kind {
    return key.slice(this.prefix.length).split('/')[0] as Kind;
  }

  private async read(keys: string[]): Promise<void> {
    const changes: Partial<Record<Kind, unknown[]>> = {};
    for (let start = 0; start < keys.length; start += BUCKETS_PER_READ) {
      const batch = keys.slice(start, start + BUCKETS_PER_READ);
      (await this.store.getMany(batch)).forEach((json, index) => {
        if (json === null) throw new Error('Part of the journal could not be read.');
        const kind = this.kindOf(batch[index]);
        (changes[kind] ??= []).push(...this.buckets[kind].absorb(batch[index], json));
      });
    }
    this.publish(changes as Changes);
  }

  private async commit(transaction: Transaction): Promise<void> {
    transaction.replaySchedules();
    const changes: Changes = {};
    const plans = KINDS.filter((kind) => transaction.staged[kind].size > 0).map(
      <K extends Kind>(kind: K) => {
        const entries = [...transaction.staged[kind].values()];
        Object.assign(changes, { [kind]: entries.map((entry) => entry.record) });
        return this.buckets[kind].plan(entries);
      },
    );
    if (!plans.length) return;
    await this.trail.write(plans.flatMap((plan) => plan.pairs));
    plans.forEach((plan) => plan.commit());
    this.publish(changes);
  }

  private publish(changes: Changes): void {
    const arrived = new Map<string, Map<string, ReviewLog>>();
    for (const log of changes.reviewLogs ?? []) {
      const logs =
        arrived.get(log.questionId) ??
        new Map(this.logsOf(log.questionId).map((known) => [known.id, known]));
      arrived.set(log.questionId, logs.set(log.id, log));
    }
    arrived.forEach((logs, id) =>
      this.logsByQuestion.set(id, [...logs.values()].sort(compareLogs)),
    );
    this.listeners.forEach((listener) => listener(changes));
  }

  /** A crash between a log's write and its question's leaves the schedule one grade behind. */
  private mendSchedules(): void {
    const behind = this.entries('questions').filter(
      ({ record }) => record.srs.reps !== this.logsOf(record.id).filter(countsForSchedule).length,
    );
    if (!behind.length || this.isDamaged()) return;
    this.transact((transaction) => {
      for (const { record } of behind) {
        const entry = transaction.entry('questions', record.id);
        if (entry) transaction.putEntry('questions', entry);
      }
    }).catch(logged('Schedules were not mended')); // Tried again at the next start.
  }
}
