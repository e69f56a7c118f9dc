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
import { Refusals } from './Refusals';
import { isUnreachable, SyncServer } from './SyncServer';

export const POLL_EVERY_MS = 5000;

export interface SyncStatus {
  stage: 'starting' | 'syncing' | 'synced' | 'offline' | 'failing';
  /** Records and images that are queued. */
  waiting: number;
  refused: number;
  /** Why it is failing. */
  problem?: string;
  isClockWrong: boolean;
}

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
  private isTimeZoneChecked = false;
  private isStopped = false;

  constructor(private readonly setup: SyncSetup) {
    const { journal, formFile, cacheBytes = LIMITS.imageCacheBytes } = setup;
    const clock = (): number => setup.device().now;
    this.journal = journal;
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
      areRecordsInSync: () => this.lastPull?.hasMore === false && !this.outbox.hasWork(),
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

  private hurry(): void {
    this.records.hurry();
    this.images.startOver();
  }

  /** One batch out and one page in, so that neither a long push nor a long pull starves the other. */
  private async exchange(): Promise<boolean> {
    if (!this.lastPull) await this.inbox.recallClock();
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

    const failure = this.records.failure ?? this.images.sending.failure;
    const isBusy = this.outbox.hasWork() || this.images.countUploads() > 0;
    let stage: SyncStatus['stage'] = isBusy || this.lastPull?.hasMore ? 'syncing' : 'synced';
    if (!this.lastPull) stage = 'starting';
    if (failure) stage = isUnreachable(failure.error) ? 'offline' : 'failing';
    this.setup.onStatus({
      stage,
      waiting: this.journal.countUnsynced() + this.images.countUploads(),
      refused: this.refusals.count(),
      problem: stage === 'failing' ? describeProblem(failure?.error) : undefined,
      isClockWrong: Math.abs(this.journal.clockOffset) > EVENT_LEEWAY,
    });
  }
}
