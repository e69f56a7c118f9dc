// Keeps one journal in step with its server. It knows nothing of React or of the device.
import { EVENT_LEEWAY, LIMITS } from '@mistake-journal/shared';
import type { AxiosInstance } from 'axios';
import type { Journal } from '../../storage/Journal';
import { describeProblem } from '../../lib/problems';
import { ImageSync } from './images/ImageSync';
import type { FormFileReader } from './images/Uploads';
import { Inbox } from './Inbox';
import { RetryLoop } from './RetryLoop';
import { Outbox } from './Outbox';
import { readProgress } from './progress';
import { Refusals } from './Refusals';
import { isUnreachable, SyncServer } from './SyncServer';
import type { SyncStatus } from './syncStatus';

export const POLL_EVERY_MS = 5000;

export interface SyncSetup {
  journal: Journal;
  /** Carries this journal's token and no other. */
  client: AxiosInstance;
  formFile: FormFileReader;
  device(): { now: number; timezone: string };
  onStatus(status: SyncStatus): void;
  onRefused(reason: string): void;
  cacheBytes?: number;
}

export class SyncEngine {
  private readonly journal: Journal;
  private readonly server: SyncServer;
  private readonly refusals = new Refusals();
  private readonly outbox: Outbox;
  private readonly inbox: Inbox;
  private readonly records: RetryLoop;
  private readonly images: ImageSync;
  private readonly unsubscribe: () => void;
  private poll?: ReturnType<typeof setInterval>;
  private lastPull?: { hasMore: boolean; receipt?: string };
  /** After a restore, pulling first shows which records the server really lacks. */
  private isComparing = false;
  /** A guess until the stored cursor has been read. */
  private mayBeFirstSync: boolean;
  private isTimeZoneChecked = false;
  private isStopped = false;

  constructor(private readonly setup: SyncSetup) {
    const { journal, formFile, cacheBytes = LIMITS.imageCacheBytes } = setup;
    const clock = (): number => setup.device().now;
    this.journal = journal;
    this.mayBeFirstSync = journal.entries('questions').length === 0;
    this.server = new SyncServer(setup.client);
    this.outbox = new Outbox(journal, this.server, this.refusals);
    this.inbox = new Inbox(journal, this.server, clock);
    // Browser tabs take turns, so that none stores an older page over a newer one.
    const round = (): Promise<boolean> => journal.alone('sync', () => this.exchange());
    this.records = new RetryLoop(round, () => this.report());
    this.images = new ImageSync({
      journal,
      server: this.server,
      refusals: this.refusals,
      formFile,
      cacheBytes,
      now: () => clock() + journal.clockOffset,
      areRecordsInSync: () => this.areRecordsInSync(),
      onProgress: () => this.report(),
    });
    this.unsubscribe = journal.subscribe(({ questions = [], reviewLogs = [] }) => {
      this.images.noticeRecords([...questions, ...reviewLogs]);
      if (this.outbox.hasWork()) this.records.wake();
      this.report();
    });
  }

  /** For the start, and for when the app returns to the foreground or the network comes back. */
  resume(): void {
    this.pause();
    this.poll = setInterval(() => this.records.wake(), POLL_EVERY_MS);
    this.isTimeZoneChecked = false;
    this.hurry();
    this.report();
  }

  /** Stops polling. What is queued is still sent. */
  pause(): void {
    clearInterval(this.poll);
  }

  /** Tries everything now, what was refused included. */
  retry(): void {
    this.refusals.clear();
    this.hurry();
    this.report();
  }

  watchImage(path: string, onArrival: () => void): () => void {
    return this.images.watch(path, onArrival);
  }

  /** Straight from the server, past the cache. Null when the server does not have it. */
  downloadImage(path: string): Promise<Uint8Array | null> {
    return this.server.download(path);
  }

  stop(): void {
    this.isStopped = true;
    this.pause();
    this.unsubscribe();
    this.records.stop();
    this.images.stop();
    this.server.close();
  }

  private areRecordsInSync(): boolean {
    return this.lastPull?.hasMore === false && !this.outbox.hasWork();
  }

  private hurry(): void {
    this.records.hurry();
    this.images.startOver();
  }

  /** One batch out and one page in, so that neither a long push nor a long pull starves the other. */
  private async exchange(): Promise<boolean> {
    if (!this.lastPull) {
      await this.inbox.recallClock();
      this.mayBeFirstSync = (await readProgress(this.journal)).cursor === 0;
      this.report();
    }
    await this.journal.catchUp();
    try {
      if (!this.isComparing) await this.outbox.sendBatch();
    } catch (error) {
      // A server that cannot write may still be read.
      if (!isUnreachable(error)) await this.pull();
      throw error;
    }
    return (await this.pull()) || this.outbox.hasWork();
  }

  private async pull(): Promise<boolean> {
    const { hasMore, receipt, restored = false } = await this.inbox.takePage();
    const hasNewWrites = receipt !== this.lastPull?.receipt;
    this.lastPull = { hasMore, receipt };
    this.isComparing = hasMore && (restored || this.isComparing);
    if (restored) this.images.startOver();
    if (!hasMore) await this.followTimeZone();
    this.images.noticePull({ hasNewWrites });
    return hasMore;
  }

  /** Once for each return to the app, so that two devices in different zones do not take turns. */
  private async followTimeZone(): Promise<void> {
    if (this.isTimeZoneChecked) return;
    const { timezone } = this.setup.device();
    const id = this.journal.accountId;
    await this.journal.transact((transaction) => transaction.derive('users', { id, timezone }));
    this.isTimeZoneChecked = true;
  }

  private report(): void {
    if (this.isStopped) return;
    const reason = this.refusals.takeNews();
    if (reason !== undefined) this.setup.onRefused(reason);

    const failure = this.records.failure ?? this.images.failure();
    const areRecordsSynced = this.areRecordsInSync();
    const photos = this.images.count();
    const refusals = this.refusals.reasons();
    let stage: SyncStatus['stage'] =
      areRecordsSynced && this.images.isDone() ? 'synced' : 'syncing';
    if (!this.lastPull) stage = 'starting';
    if (failure) stage = isUnreachable(failure.error) ? 'offline' : 'failing';
    this.setup.onStatus({
      stage,
      ...photos,
      areRecordsSynced: areRecordsSynced && !this.records.failure,
      isArriving: this.lastPull?.hasMore ?? this.mayBeFirstSync,
      waiting: this.journal.countUnsynced() + photos.toSend,
      refused: refusals.length,
      problem: stage === 'failing' ? describeProblem(failure?.error) : refusals[0],
      isClockWrong: Math.abs(this.journal.clockOffset) > EVENT_LEEWAY,
    });
  }
}
