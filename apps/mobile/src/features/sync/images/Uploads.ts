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

  constructor(
    private readonly stock: ImageStock,
    private readonly server: SyncServer,
    private readonly refusals: Refusals,
    private readonly formFile: FormFileReader,
  ) {}

  count(): number {
    return this.queue.length;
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
      }
    } catch (error) {
      // To the back, so that one image that keeps failing holds up no other.
      if (!isRefusal(error)) {
        this.queue = [...this.queue.filter((queued) => queued !== path), path];
        throw error;
      }
      this.refusals.add(path, error.message, () => this.stock.used().has(path));
    }
    this.queue = this.queue.filter((queued) => queued !== path);
  }
}
