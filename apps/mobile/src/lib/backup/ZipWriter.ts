// Writes a zip file entry by entry, holding no more than one piece at a time.
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { OutgoingFile } from './archive.types';

/** The most that a zip without the Zip64 extension can hold, less room for its index. */
export const ZIP_LIMITS = { bytes: 2 ** 32 - 2 ** 24, entries: 65_000 };

const TOO_LARGE = 'This journal is too large for one backup, which holds 4 GB in 65,000 files.';

export class ZipWriter {
  private readonly waiting: Uint8Array[] = [];
  private bytes = 0;
  private entries = 0;
  private readonly zip = new Zip((error, piece) => {
    if (error) throw error;
    this.waiting.push(piece);
  });

  constructor(private readonly file: OutgoingFile) {}

  /** For what is compressed already. */
  addBytes(name: string, bytes: Uint8Array): Promise<void> {
    this.begin(new ZipPassThrough(name)).push(bytes, true);
    return this.flush();
  }

  async addText(name: string, pieces: Iterable<string> | AsyncIterable<string>): Promise<void> {
    const entry = this.begin(new ZipDeflate(name, { level: 1 }));
    for await (const piece of pieces) {
      entry.push(strToU8(piece));
      await this.flush();
    }
    entry.push(new Uint8Array(), true);
    await this.flush();
  }

  end(): Promise<void> {
    this.zip.end();
    return this.flush();
  }

  private begin<Entry extends ZipPassThrough | ZipDeflate>(entry: Entry): Entry {
    if ((this.entries += 1) > ZIP_LIMITS.entries) throw new Error(TOO_LARGE);
    this.zip.add(entry);
    return entry;
  }

  private async flush(): Promise<void> {
    for (const piece of this.waiting.splice(0)) {
      if ((this.bytes += piece.length) > ZIP_LIMITS.bytes) throw new Error(TOO_LARGE);
      await this.file.append(piece);
    }
  }
}
