// An account's images, from this device or else from its server.
import type { ImageFiles } from '../../lib/imageFiles.types';
import { logged } from '../../lib/log';
import type { SyncEngine } from '../sync/SyncEngine';
import { isUnreachable } from '../sync/SyncServer';

const NOT_HERE = 'An image has not reached this device yet.';

interface Watcher {
  path: string;
  look(): void;
  unwatch?: () => void;
}

export class AccountImages {
  private readonly watchers = new Set<Watcher>();
  private sync?: SyncEngine;

  constructor(readonly files: ImageFiles) {}

  fetchThrough(sync: SyncEngine | undefined): void {
    this.sync = sync;
    this.watchers.forEach((each) => (each.unwatch = sync?.watchImage(each.path, each.look)));
  }

  /** Tells where the image is, null while it is not on this device, and again once it arrives. */
  watch(path: string, onFound: (uri: string | null) => void): () => void {
    const look = (): void =>
      void this.files
        .uri('images', path)
        .catch(logged('An image could not be looked up'))
        .then((uri) => this.watchers.has(watcher) && onFound(uri ?? null));
    const watcher: Watcher = { path, look, unwatch: this.sync?.watchImage(path, look) };
    this.watchers.add(watcher);
    look();
    return () => {
      this.watchers.delete(watcher);
      watcher.unwatch?.();
    };
  }

  /** An address on this device, where it is kept once fetched. */
  async uriOf(path: string): Promise<string> {
    const stored = await this.files.uri('images', path);
    if (stored) return stored;
    await this.files.write('images', path, await this.read(path));
    const uri = await this.files.uri('images', path);
    if (!uri)
      throw new Error('An image could not be kept on this device. Free some storage space.');
    return uri;
  }

  /** For work that cannot go on without the bytes. The error says what to do. */
  async read(path: string): Promise<Uint8Array> {
    const stored = await this.files.read('images', path);
    if (stored) return stored;
    if (!this.sync) throw new Error(`${NOT_HERE} Sign in to fetch it.`);
    const fetched = await this.sync.downloadImage(path).catch((error: unknown) => {
      throw isUnreachable(error) ? new Error(`${NOT_HERE} Connect, then try again.`) : error;
    });
    if (!fetched) throw new Error(`${NOT_HERE} Open the app on the device that took it.`);
    return fetched;
  }
}
