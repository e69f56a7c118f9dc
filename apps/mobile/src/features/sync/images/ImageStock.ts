// Which images the questions use, which of them this device holds, and what the server has.
import {
  imagesInUse,
  imagesNamedBy,
  sameJson,
  type Question,
  type ReviewLog,
} from '@mistake-journal/shared';
import pLimit from 'p-limit';
import type { Journal } from '../../../storage/Journal';
import type { ImageStatus } from '../../../storage/kinds';
import { keepReceipt } from '../progress';
import type { SyncServer } from '../SyncServer';

/** Stands in for the size of a file that has not been measured. */
export const USUAL_IMAGE_BYTES = 300_000;

const LOOKUPS_WORTH_A_LISTING = 32;

export type Pictured = Question | ReviewLog;

/** Every record that can name an image. Logs are among them only once they are loaded. */
export function picturedRecords(journal: Journal): Pictured[] {
  return [...journal.entries('questions'), ...journal.entries('reviewLogs')].map(
    ({ record }) => record,
  );
}

export function usedImages(journal: Journal): Set<string> {
  return new Set(picturedRecords(journal).flatMap(imagesInUse));
}

export function isOnServer(journal: Journal, path: string): boolean {
  return journal.entry('images', path)?.record.onServer === 'stored';
}

export class ImageStock {
  /** Goes up whenever there may be something new to upload, download or remove. */
  version = 0;
  /** The size of each file on this device, as of the last `look`. */
  readonly held = new Map<string, number>();
  private readonly lookedFor = new Set<string>();
  private readonly namedBy = new Map<string, { paths: string[]; deleted: boolean }>();
  private usedNow?: Set<string>;
  private readonly inTurn = pLimit(1);
  private lookedAtVersion = -1;

  constructor(
    readonly journal: Journal,
    private readonly server: SyncServer,
  ) {
    this.notice(picturedRecords(journal));
  }

  /** Whether these changes touch any image. Grading or retagging a question does not. */
  notice(records: readonly Pictured[]): boolean {
    const before = this.version;
    for (const record of records) {
      const named = { paths: imagesNamedBy(record), deleted: record.deleted };
      const known = this.namedBy.get(record.id);
      if (known ? sameJson(known, named) : !named.paths.length) continue;
      this.namedBy.set(record.id, named);
      this.usedNow = undefined;
      this.version += 1;
    }
    return this.version !== before;
  }

  used(): ReadonlySet<string> {
    return (this.usedNow ??= this.namedWhere(false));
  }

  /** Those of deleted records that can still be restored. */
  restorable(): ReadonlySet<string> {
    return this.namedWhere(true);
  }

  /** Brings `held` up to date for newly used images or, with `everywhere`, for all files. */
  look({ everywhere = false } = {}): Promise<void> {
    return this.inTurn(async () => {
      const { version } = this;
      if (version === this.lookedAtVersion && !everywhere) return;
      const unknown = [...this.used()].filter((path) => !this.lookedFor.has(path));
      if (everywhere || unknown.length > LOOKUPS_WORTH_A_LISTING) await this.listFiles();
      else for (const path of unknown) await this.holds(path);
      unknown.forEach((path) => this.lookedFor.add(path));
      this.lookedAtVersion = version;
    });
  }

  /** Asks the disk, since another tab may have added or removed the file. */
  async holds(path: string): Promise<boolean> {
    if (!(await this.journal.files.uri('images', path))) this.held.delete(path);
    else if (!this.held.has(path)) this.held.set(path, USUAL_IMAGE_BYTES);
    return this.held.has(path);
  }

  async drop(path: string): Promise<void> {
    await this.journal.files.remove('images', path);
    this.held.delete(path);
  }

  /** Splits paths by whether the server can serve them now. */
  async askServer(paths: string[]): Promise<{ found: string[]; missing: string[] }> {
    if (!paths.length) return { found: [], missing: [] };
    const answer = await this.server.missingImages(paths);
    await keepReceipt(this.journal, answer);
    const missing = new Set(answer.missing);
    return { found: paths.filter((path) => !missing.has(path)), missing: answer.missing };
  }

  statusOf(path: string): ImageStatus {
    return this.journal.entry('images', path)?.record ?? { id: path };
  }

  async record(statuses: ImageStatus[]): Promise<void> {
    if (!statuses.length) return;
    await this.journal.transact((transaction) =>
      statuses.forEach((record) => transaction.putEntry('images', { record })),
    );
  }

  recordStored(paths: string[]): Promise<void> {
    const news = paths.filter((path) => !isOnServer(this.journal, path));
    return this.record(news.map((id) => ({ id, onServer: 'stored' })));
  }

  private namedWhere(isDeleted: boolean): Set<string> {
    const named = [...this.namedBy.values()];
    return new Set(named.flatMap(({ paths, deleted }) => (deleted === isDeleted ? paths : [])));
  }

  private async listFiles(): Promise<void> {
    const before = [...this.held.keys()];
    const files = await this.journal.files.list('images');
    before.forEach((path) => this.held.delete(path));
    files.forEach(({ name, size }) => this.held.set(name, size));
  }
}
