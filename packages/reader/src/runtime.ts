// What the reader needs from the place where it runs: a browser's worker, a WebView or Node.
import type { ReaderFile } from './files';

export interface Runtime {
  /** The bytes of a shipped file. Each is asked for once, when it is first needed. */
  file(name: ReaderFile): Promise<Uint8Array>;
}
