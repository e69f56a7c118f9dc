// A backup that is being read. Nothing in it is trusted: not its names, its sizes or its records.
import { changeOf, checkRecord, inFormat2, LIMITS, STORED_FORMAT } from '@mistake-journal/shared';
import type { Change, SyncKind } from '@mistake-journal/shared';
import { strFromU8 } from 'fflate';
import type { IncomingFile } from '../../lib/backup/archive.types';
import { listEntries, readEntry, ZipFault, type ZipEntry } from '../../lib/backup/zipReader';
import { imageEntry, labelSchema, LARGEST_JSON, MANIFEST, manifestSchema } from './layout';
import type { Manifest } from './layout';

const FOREIGN = 'is not a Mistake Journal backup. Choose the zip that Export journal made.';
const NEWER = 'was made by a newer version of the app. Update the app, then import it.';
const FAULTS: Record<ZipFault['fault'], string> = {
  'not a zip': 'is not a zip file. Choose the one that Export journal made.',
  damaged: 'is damaged or incomplete. Copy it again, or export a new one.',
  locked: 'has a password. Unpack it, and zip it again without one.',
};

/** Unpacking and zipping again may put everything into one folder. */
const MANIFEST_NAME = /^([^/]+\/)?journal\.json$/;

const refusal = (file: IncomingFile, reason: string): Error =>
  new Error(`“${file.name}” ${reason}`);

function parsed(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    return undefined;
  }
}

function named<Result>(file: IncomingFile, work: Promise<Result>): Promise<Result> {
  return work.catch((error: unknown) => {
    throw error instanceof ZipFault ? refusal(file, FAULTS[error.fault]) : error;
  });
}

export class Backup {
  private constructor(
    private readonly file: IncomingFile,
    private readonly entryNamed: (name: string) => ZipEntry | undefined,
    readonly manifest: Manifest,
  ) {}

  static async open(file: IncomingFile): Promise<Backup> {
    const listed = await named(file, listEntries(file));
    const entries = new Map(listed.map((entry) => [entry.name.replace(/\\/g, '/'), entry]));
    const [place, entry] = [...entries].find(([name]) => MANIFEST_NAME.test(name)) ?? [];
    if (!place || !entry) throw refusal(file, FOREIGN);

    const json = parsed(await named(file, readEntry(file, entry, LARGEST_JSON)));
    const label = labelSchema.safeParse(json).data;
    if (!label) throw refusal(file, json === undefined ? FAULTS.damaged : FOREIGN);
    if (label.format > STORED_FORMAT) throw refusal(file, NEWER);
    const manifest = manifestSchema.safeParse(json).data;
    if (!manifest) throw refusal(file, FAULTS.damaged);

    const folder = place.slice(0, -MANIFEST.length);
    const backup = new Backup(file, (name) => entries.get(folder + name), manifest);
    backup.checkSizes();
    return backup;
  }

  async records({ kind, file: name }: Manifest['records'][number]): Promise<Change[]> {
    const list = parsed(await this.read(name, LARGEST_JSON));
    if (!Array.isArray(list)) throw this.damaged(`${name} is not a list of records`);
    return list.map((value) => this.checked(kind, value, name));
  }

  user(): Change | undefined {
    return this.manifest.user && this.checked('users', this.manifest.user, MANIFEST);
  }

  async image(path: string): Promise<Uint8Array> {
    const bytes = await this.read(imageEntry(path), LIMITS.uploadBytes);
    if (bytes[0] !== 0xff || bytes[1] !== 0xd8)
      throw this.damaged(`${imageEntry(path)} is not a JPEG`);
    return bytes;
  }

  /** By the sizes that the zip claims, to which reading then holds it. */
  private checkSizes(): void {
    const { records, images } = this.manifest;
    const total = (names: string[]): number =>
      names.reduce((bytes, name) => bytes + this.entry(name).size, 0);
    // A JPEG hardly shrinks, and real records by far less than this.
    const isBloated = total(images.map(imageEntry)) > 4 * this.file.size + LIMITS.uploadBytes;
    const mostText = Math.min(
      LIMITS.recordCharactersPerAccount,
      100 * this.file.size + LARGEST_JSON,
    );
    if (isBloated || total(records.map(({ file }) => file)) > mostText) {
      throw this.damaged('it would unpack to more than a journal of its size can hold');
    }
  }

  private entry(name: string): ZipEntry {
    const entry = this.entryNamed(name);
    if (!entry) throw this.damaged(`${name.slice(0, 120)} is missing`);
    return entry;
  }

  private read(name: string, mostBytes: number): Promise<Uint8Array> {
    return named(this.file, readEntry(this.file, this.entry(name), mostBytes));
  }

  private checked(kind: SyncKind, value: unknown, name: string): Change {
    const verdict = checkRecord(kind, value);
    if (typeof verdict === 'string')
      throw this.damaged(`a record in ${name} is not valid (${verdict})`);
    return changeOf(kind, inFormat2(verdict));
  }

  private damaged(how: string): Error {
    return refusal(this.file, `is damaged: ${how}.`);
  }
}
