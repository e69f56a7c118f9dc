// Reads single entries of a zip file through its index. fflate's own readers need the whole file in
// memory or guess where an entry ends, and check no checksum.
import { buf as crc32 } from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';
import type { IncomingFile } from './archive.types';

const SIGNATURES = { entry: 0x04034b50, indexed: 0x02014b50, end: 0x06054b50 };
const HEADER_BYTES = { entry: 30, indexed: 46, end: 22 };
const LONGEST_COMMENT = 65_535;
const LARGEST_INDEX = 32 * 1024 * 1024;
// Deflate packs at most 1,032 to one, which bounds what one step can unpack.
const INFLATE_STEP = 8192;
const [STORED, DEFLATED] = [0, 8];

export class ZipFault extends Error {
  constructor(readonly fault: 'not a zip' | 'damaged' | 'locked') {
    super(fault);
  }
}

export interface ZipEntry {
  name: string;
  /** As the index claims. Reading holds the entry to it. */
  size: number;
  packedSize: number;
  offset: number;
  method: number;
  checksum: number;
  isLocked: boolean;
}

function expect(condition: boolean): asserts condition {
  if (!condition) throw new ZipFault('damaged');
}

async function readExactly(
  file: IncomingFile,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  expect(offset + length <= file.size);
  const bytes = await file.read(offset, length);
  expect(bytes.length === length);
  return bytes;
}

const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

async function readIndex(file: IncomingFile): Promise<Uint8Array> {
  const tailBytes = Math.min(file.size, HEADER_BYTES.end + LONGEST_COMMENT);
  const tail = viewOf(await readExactly(file, file.size - tailBytes, tailBytes));
  for (let at = tailBytes - HEADER_BYTES.end; at >= 0; at -= 1) {
    if (tail.getUint32(at, true) !== SIGNATURES.end) continue;
    const length = tail.getUint32(at + 12, true);
    expect(length <= LARGEST_INDEX);
    return readExactly(file, tail.getUint32(at + 16, true), length);
  }
  const start = file.size >= 4 && viewOf(await readExactly(file, 0, 4)).getUint32(0, true);
  throw new ZipFault(start === SIGNATURES.entry ? 'damaged' : 'not a zip');
}

export async function listEntries(file: IncomingFile): Promise<ZipEntry[]> {
  const index = await readIndex(file);
  const view = viewOf(index);
  const entries: ZipEntry[] = [];
  for (let at = 0; at < index.length;) {
    const short = (offset: number): number => view.getUint16(at + offset, true);
    const long = (offset: number): number => view.getUint32(at + offset, true);
    const nameAt = at + HEADER_BYTES.indexed;
    expect(nameAt <= index.length && long(0) === SIGNATURES.indexed);
    entries.push({
      name: strFromU8(index.subarray(nameAt, nameAt + short(28))),
      size: long(24),
      packedSize: long(20),
      offset: long(42),
      method: short(10),
      checksum: long(16),
      isLocked: (short(8) & 1) === 1,
    });
    at = nameAt + short(28) + short(30) + short(32);
  }
  // Entries that share their bytes could unpack to far more than the file holds.
  expect(entries.reduce((bytes, { packedSize }) => bytes + packedSize, 0) <= file.size);
  return entries;
}

function inflate(packed: Uint8Array, size: number): Uint8Array {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const inflater = new Inflate((piece) => {
    bytes.set(piece, filled); // Throws past the claimed size.
    filled += piece.length;
  });
  try {
    for (let at = 0; at < packed.length; at += INFLATE_STEP) {
      inflater.push(packed.subarray(at, at + INFLATE_STEP), at + INFLATE_STEP >= packed.length);
    }
  } catch {
    throw new ZipFault('damaged');
  }
  return bytes.subarray(0, filled);
}

export async function readEntry(
  file: IncomingFile,
  entry: ZipEntry,
  mostBytes: number,
): Promise<Uint8Array> {
  const { size, packedSize, offset, method } = entry;
  if (entry.isLocked) throw new ZipFault('locked');
  expect(size <= mostBytes && packedSize <= 2 * mostBytes && [STORED, DEFLATED].includes(method));
  const header = viewOf(await readExactly(file, offset, HEADER_BYTES.entry));
  expect(header.getUint32(0, true) === SIGNATURES.entry);
  const start =
    offset + HEADER_BYTES.entry + header.getUint16(26, true) + header.getUint16(28, true);
  const packed = await readExactly(file, start, packedSize);
  const bytes = method === STORED ? packed : inflate(packed, size);
  expect(bytes.length === size && crc32(bytes) >>> 0 === entry.checksum);
  return bytes;
}
