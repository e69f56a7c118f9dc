// Uploads the images that questions use. The queue is whatever the server is not known to have.
import { keepReceipt } from '../progress';
import type { Refusals } from '../Refusals';
import { isRefusal, type SyncServer } from '../SyncServer';
import { isOnServer, type ImageStock } from './ImageStock';

/** A stored image as a part of a form, or null when its file is gone. */
export type FormFileReader = (path: string) => Promise<Blob | null>;

const AT_ONCE = 3;

/** Lets every transfer end before failing, so that a retry never runs beside one. */
export async function transferAll(
  paths: string[],
  transfer: (path: string) => Promise<void>,
): Promise<void> {
  const outcomes = await Promise.allSettled(paths.map(transfer));
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
}

export class Uploads {
  private queue: string[] = [];
  private plannedVersion = -1;
  private checkedVersion = -1;
  /** Refused because the account was full, which the learner need hear only once. */
  private readonly unhoused = new Set<string>();
  private wasFull = false;

  constructor(
    private readonly stock: ImageStock,
    private readonly server: SyncServer,
    private readonly refusals: Refusals,
    private readonly formFile: FormFileReader,
  ) {}

  count(): number {
    return this.queue.length;
  }

  isDone(): boolean {
    return this.plannedVersion === this.stock.version && this.queue.length === 0;
  }

  /** Queues again what a full account refused. */
  hopeForRoom(): void {
    if (!this.unhoused.size) return;
    this.unhoused.forEach((path) => this.refusals.forget(path));
    this.unhoused.clear();
    this.plannedVersion = -1;
  }

  /** Resolves with whether more are waiting. */
  async sendSome(): Promise<boolean> {
    await this.plan();
    await transferAll(this.queue.slice(0, AT_ONCE), (path) => this.send(path));
    return this.queue.length > 0;
  }

  /** Needs no server, so the count is right offline too. */
  async recount(): Promise<void> {
    const { stock } = this;
    const { version } = stock;
    if (version === this.plannedVersion) return;
    await stock.look();
    this.queue = [...stock.used()].filter(
      (path) =>
        stock.held.has(path) && !isOnServer(stock.journal, path) && !this.refusals.has(path),
    );
    this.plannedVersion = version;
  }

  /** Asking first spares sending what arrived before its answer was lost, or before a backup. */
  private async plan(): Promise<void> {
    await this.recount();
    const version = this.plannedVersion;
    if (version === this.checkedVersion) return;
    const { found } = await this.stock.askServer(this.queue);
    await this.stock.recordStored(found);
    this.queue = this.queue.filter((path) => !isOnServer(this.stock.journal, path));
    this.checkedVersion = version;
  }

  private async send(path: string): Promise<void> {
    try {
      const file = this.stock.used().has(path) && (await this.formFile(path));
      if (file) {
        await keepReceipt(this.stock.journal, await this.server.upload(path, file));
        await this.stock.recordStored([path]);
        this.refusals.forget(path);
      }
    } catch (error) {
      // To the back, so that one image that keeps failing holds up no other.
      if (!isRefusal(error)) {
        this.queue = [...this.queue.filter((queued) => queued !== path), path];
        throw error;
      }
      if (error.code === 'storage_full') this.refuseAll(error.message);
      else this.refuse(path, error.message);
    }
    this.queue = this.queue.filter((queued) => queued !== path);
  }

  private refuse(path: string, reason: string, isNews = true): void {
    this.refusals.add(path, reason, () => this.stock.used().has(path), { isNews });
  }

  /** The rest would be sent only to meet the same answer. */
  private refuseAll(reason: string): void {
    for (const path of this.queue.splice(0)) {
      this.unhoused.add(path);
      this.refuse(path, reason, !this.wasFull);
    }
    this.wasFull = true;
  }
}
