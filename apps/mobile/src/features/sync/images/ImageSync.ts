// Keeps image files in step with the questions. Sending never waits for fetching, nor the reverse.
import { MINUTE } from '@mistake-journal/shared';
import type { Journal } from '../../../storage/Journal';
import { RetryLoop } from '../RetryLoop';
import type { Refusals } from '../Refusals';
import type { SyncServer } from '../SyncServer';
import type { PhotoCounts } from '../syncStatus';
import { Downloads } from './Downloads';
import { ImageStock, type Pictured } from './ImageStock';
import { Removals } from './Removals';
import { KEPT_AFTER_REMOVAL, tidyImages } from './tidy';
import { Uploads, type FormFileReader } from './Uploads';

const TIDY_EVERY = 30 * MINUTE;

export interface ImageSyncParts {
  journal: Journal;
  server: SyncServer;
  refusals: Refusals;
  formFile: FormFileReader;
  cacheBytes: number;
  /** The server's time, so that setting the device's clock expires no file. */
  now(): number;
  areRecordsInSync(): boolean;
  onProgress(): void;
}

export class ImageSync {
  private readonly sending: RetryLoop;
  private readonly fetching: RetryLoop;
  private readonly stock: ImageStock;
  private readonly uploads: Uploads;
  private readonly removals: Removals;
  private readonly downloads: Downloads;
  private tidyAt = 0;

  constructor(private readonly parts: ImageSyncParts) {
    const { journal, server, refusals, formFile, cacheBytes, now, onProgress } = parts;
    this.stock = new ImageStock(journal, server);
    this.uploads = new Uploads(this.stock, server, refusals, formFile);
    this.removals = new Removals(this.stock, server, now);
    this.downloads = new Downloads(this.stock, server, cacheBytes, now, onProgress);
    this.sending = new RetryLoop(() => this.send(), onProgress);
    this.fetching = new RetryLoop(() => this.downloads.fetchSome(), onProgress);
  }

  count(): PhotoCounts {
    return { toSend: this.uploads.count(), ...this.downloads.count() };
  }

  isDone(): boolean {
    return this.uploads.isDone() && this.downloads.isDone();
  }

  failure(): RetryLoop['failure'] {
    return this.sending.failure ?? this.fetching.failure;
  }

  noticeRecords(records: readonly Pictured[]): void {
    if (!this.stock.notice(records)) return;
    this.tidyAt = Math.min(this.tidyAt, this.parts.now() + 2 * KEPT_AFTER_REMOVAL);
    this.sending.wake();
    this.fetching.wake();
    // The lane may be backing off; a failure here is met and reported there.
    this.uploads.recount().then(this.parts.onProgress, () => {});
  }

  noticePull({ hasNewWrites }: { hasNewWrites: boolean }): void {
    if (hasNewWrites && this.downloads.askAgain()) this.fetching.wake();
    this.sending.wake();
  }

  /** For an image on screen. `onArrival` is called if it had to be fetched. */
  watch(path: string, onArrival: () => void): () => void {
    const unwatch = this.downloads.watch(path, onArrival);
    const fetchUnless = (isHeld: boolean): void => {
      if (!isHeld) this.fetching.wake();
    };
    this.stock.holds(path).then(fetchUnless, () => fetchUnless(false));
    return unwatch;
  }

  /** Works out afresh what to send and fetch, without waiting for a back-off. */
  startOver(): void {
    this.stock.version += 1;
    this.uploads.hopeForRoom();
    this.downloads.askAgain();
    this.sending.hurry();
    this.fetching.hurry();
  }

  stop(): void {
    this.sending.stop();
    this.fetching.stop();
  }

  private async send(): Promise<boolean> {
    if (await this.uploads.sendSome()) return true;
    if (!this.parts.areRecordsInSync()) return false;
    if (await this.removals.removeOne()) {
      this.uploads.hopeForRoom();
      return true;
    }

    const { cacheBytes, now } = this.parts;
    if (now() < this.tidyAt) return false;
    const isWatched = (path: string): boolean => this.downloads.isWatched(path);
    await tidyImages({ stock: this.stock, cacheBytes, now: now(), isWatched });
    this.tidyAt = now() + TIDY_EVERY;
    // Time has changed what is due, and tidying may have found something that the server lacks.
    this.startOver();
    return false;
  }
}
