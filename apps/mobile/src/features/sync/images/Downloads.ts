// Fetches the images that are on screen, then those needed soonest, until the cache is nearly full.
import type { SyncServer } from '../SyncServer';
import type { PhotoCounts } from '../syncStatus';
import { USUAL_IMAGE_BYTES, type ImageStock } from './ImageStock';
import { imagesByNeed } from './need';
import { transferAll } from './Uploads';

const AT_ONCE = 4;
// The rest is room for what the learner opens, so that fetching and evicting do not chase each other.
const SHARE_FETCHED_AHEAD = 0.8;

export class Downloads {
  private readonly watchers = new Map<string, Set<() => void>>();
  private readonly available = new Set<string>();
  /** Not on the server when last asked; as a rule, another device has yet to upload them. */
  private readonly awaited = new Set<string>();
  private order = { version: -1, paths: [] as string[] };
  private left = { version: -1, toFetch: 0, awaited: 0 };

  constructor(
    private readonly stock: ImageStock,
    private readonly server: SyncServer,
    private readonly cacheBytes: number,
    private readonly now: () => number,
    private readonly onProgress: () => void,
  ) {}

  /** While an image is watched it is fetched first and never evicted. */
  watch(path: string, onArrival: () => void): () => void {
    const watchers = this.watchers.get(path) ?? new Set();
    this.watchers.set(path, watchers.add(onArrival));
    return () => {
      if (watchers.delete(onArrival) && !watchers.size) this.watchers.delete(path);
    };
  }

  isWatched(path: string): boolean {
    return this.watchers.has(path);
  }

  count(): Pick<PhotoCounts, 'toFetch' | 'awaited'> {
    const { toFetch, awaited } = this.left;
    return { toFetch, awaited };
  }

  isDone(): boolean {
    return this.left.version === this.stock.version && this.left.toFetch === 0;
  }

  /** For when the server has taken a write. Says whether any image was being waited for. */
  askAgain(): boolean {
    const wasWaiting = this.awaited.size > 0;
    this.awaited.clear();
    return wasWaiting;
  }

  /** Resolves with whether more may be wanted. */
  async fetchSome(): Promise<boolean> {
    const { version, held } = this.stock;
    await this.stock.look();
    const wanted = this.wanted();
    const used = this.stock.used();
    const awaited = [...this.awaited].filter((path) => used.has(path) && !held.has(path));
    this.left = { version, toFetch: wanted.length, awaited: awaited.length };
    this.onProgress();
    const next = wanted.slice(0, AT_ONCE);
    if (next.some((path) => !this.available.has(path))) {
      const unasked = wanted.filter((path) => !this.available.has(path));
      const { found, missing } = await this.stock.askServer(unasked);
      found.forEach((path) => this.available.add(path));
      missing.forEach((path) => this.awaited.add(path));
    }
    const ready = next.filter((path) => this.available.has(path));
    await transferAll(ready, (path) => this.fetch(path));
    return wanted.length > 0;
  }

  private wanted(): string[] {
    const { held, journal, version } = this.stock;
    if (this.order.version !== version) {
      this.order = { version, paths: imagesByNeed(journal, this.now()) };
    }
    const wanted = new Set(
      [...this.watchers.keys()].filter((path) => !held.has(path) && !this.awaited.has(path)),
    );
    let room = this.cacheBytes * SHARE_FETCHED_AHEAD;
    for (const path of this.order.paths) {
      if (room <= 0) break;
      if (this.awaited.has(path)) continue;
      room -= held.get(path) ?? USUAL_IMAGE_BYTES;
      if (!held.has(path)) wanted.add(path);
    }
    return [...wanted];
  }

  private async fetch(path: string): Promise<void> {
    const { stock } = this;
    if (!(await stock.holds(path))) {
      const bytes = await this.server.download(path);
      if (bytes) {
        // First, because a closed journal refuses it: an erased account gets no new file.
        await stock.recordStored([path]);
        await stock.journal.files.write('images', path, bytes);
        stock.held.set(path, bytes.length);
      } else this.awaited.add(path);
    }
    this.available.delete(path);
    if (stock.held.has(path)) this.watchers.get(path)?.forEach((onArrival) => onArrival());
  }
}
