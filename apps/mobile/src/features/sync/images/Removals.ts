// Has the server remove the images that no question uses any more.
import { isRefusal, type SyncServer } from '../SyncServer';
import type { ImageStock } from './ImageStock';

export class Removals {
  private queue: string[] = [];
  private plannedVersion = -1;

  constructor(
    private readonly stock: ImageStock,
    private readonly server: SyncServer,
    private readonly now: () => number,
  ) {}

  /** Call it only when the records are in sync. Resolves with whether it did any. */
  async removeOne(): Promise<boolean> {
    await this.plan();
    const path = this.queue.at(-1);
    if (path === undefined) return false;
    try {
      if (!this.stock.used().has(path)) {
        await this.server.removeImage(path);
        await this.stock.record([{ id: path, onServer: 'removed', unusedSince: this.now() }]);
      }
    } catch (error) {
      // The server knows of a question that uses it, which the next pull will bring.
      if (!isRefusal(error)) throw error;
    }
    this.queue.pop();
    return true;
  }

  private async plan(): Promise<void> {
    const { stock } = this;
    const { version, journal } = stock;
    if (version === this.plannedVersion) return;
    const known = [
      ...journal.entries('images').map(({ record }) => record.id),
      ...stock.restorable(),
    ];
    const used = stock.used();
    const unused = [...new Set(known)].filter((path) => {
      const { onServer = 'stored' } = stock.statusOf(path);
      return onServer === 'stored' && !used.has(path);
    });
    const { found, missing } = await stock.askServer(unused);
    await stock.record(
      missing.map((id) => {
        // If the server once had it, another device has removed it.
        const onServer = stock.statusOf(id).onServer === 'stored' ? 'removed' : 'absent';
        return { id, onServer, unusedSince: this.now() };
      }),
    );
    this.queue = found;
    this.plannedVersion = version;
  }
}
