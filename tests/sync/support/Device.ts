// One phone: the app's real journal and sync engine, with a disk, a clock and a link of its own.
import { freshSrs, type Grade, type Question, type User } from '@mistake-journal/shared';
import { testId } from '@mistake-journal/shared/testing';
import { SyncEngine } from '../../../apps/mobile/src/features/sync/SyncEngine';
import type { SyncStatus } from '../../../apps/mobile/src/features/sync/syncStatus';
import { Journal } from '../../../apps/mobile/src/storage/Journal';
import { Disk } from './Disk';
import { BytesFile, clientOver, type Link } from './link';

export class Device {
  readonly disk = new Disk();
  readonly toasts: string[] = [];
  journal!: Journal;
  engine!: SyncEngine;
  status?: SyncStatus;
  isOnline = true;
  /** How far its clock is ahead. */
  skew = 0;
  timezone = 'UTC';
  cacheBytes?: number;

  constructor(
    readonly user: User,
    public link: Link,
  ) {}

  /** Starts the app, or kills it and starts it again. */
  async start(): Promise<this> {
    this.engine?.stop();
    const { user, cacheBytes } = this;
    const clock = (): number => Date.now() + this.skew;
    const journal = await Journal.open({ accountId: user.id, clock, ...this.disk.mount(user.id) });
    if (!journal.entry('users', user.id)) {
      await journal.transact((transaction) => transaction.putEntry('users', { record: user }));
    }
    this.journal = journal;
    this.engine = new SyncEngine({
      journal,
      cacheBytes,
      client: clientOver((request) =>
        this.isOnline ? this.link(request) : Promise.reject(new Error('Offline')),
      ),
      async formFile(path) {
        const bytes = await journal.files.read('images', path);
        return bytes && new BytesFile(bytes, path);
      },
      device: () => ({ now: clock(), timezone: this.timezone }),
      onStatus: (status) => (this.status = status),
      onRefused: (reason) => this.toasts.push(reason),
    });
    this.engine.resume();
    return this;
  }

  question(id: string): Question {
    return this.journal.entry('questions', id)?.record as Question;
  }

  async imageNames(): Promise<string[]> {
    return (await this.journal.files.list('images')).map(({ name }) => name).sort();
  }

  async add(fields: Partial<Question> = {}): Promise<string> {
    const id = fields.id ?? testId();
    await this.journal.transact((transaction) => {
      const added = { createdAt: transaction.now, srs: freshSrs(transaction.now) };
      transaction.save('questions', { text: 'Solve 2x = 6.', ...added, ...fields, id });
    });
    return id;
  }

  async photograph(path: string, bytes = jpegOf(path)): Promise<string> {
    await this.journal.files.write('images', path, bytes);
    return path;
  }

  async edit(id: string, fields: Partial<Question>): Promise<void> {
    await this.journal.transact((transaction) => transaction.save('questions', { ...fields, id }));
  }

  async view(id: string): Promise<void> {
    await this.journal.transact((transaction) =>
      transaction.amend('questions', id, (question) => ({
        ...question,
        srs: { ...question.srs, lastViewedAt: transaction.now },
      })),
    );
  }

  async grade(questionId: string, grade: Grade, id = testId()): Promise<string> {
    const { timezone } = this;
    await this.journal.transact((transaction) =>
      transaction.save('reviewLogs', { id, questionId, grade, timezone, at: transaction.now }),
    );
    return id;
  }
}

/** Bytes that the stand-in takes for a JPEG, different for each path. */
export function jpegOf(path: string, size = 100): Uint8Array {
  return Uint8Array.from([0xff, 0xd8, ...Buffer.from(path.padEnd(size - 4)), 0xff, 0xd9]);
}
