// The two EXIF tags that the scanner needs.
import { findMarker, viewOfBytes } from './bytes';

const ORIENTATION = 0x0112;
const EXIF_DIRECTORY = 0x8769;
const FOCAL_LENGTH_35MM = 0xa405;
const ENTRY_BYTES = 12;
const SEARCHED_BYTES = 128 * 1024;
/** Cameras write 0, or the real focal length of a few millimetres, when they do not know. */
const SHORTEST_LENS = 10;

interface Tiff {
  view: DataView;
  isLittleEndian: boolean;
}

function tiffOf(file: Uint8Array): Tiff | null {
  const head = file.subarray(0, SEARCHED_BYTES);
  const starts = ['MM', 'II'].map((order) => findMarker(head, `Exif\0\0${order}`));
  const start = Math.min(...starts.filter((at) => at >= 0));
  const view = viewOfBytes(head.subarray(start + 6));
  return view.byteLength < 8 ? null : { view, isLittleEndian: start === starts[1] };
}

/** Where the value lies of the last tag, reached through the directories that the others name. */
function findValue({ view, isLittleEndian }: Tiff, ...tags: number[]): number | null {
  let value = 4;
  for (const tag of tags) {
    const directory = view.getUint32(value, isLittleEndian);
    if (directory + 2 > view.byteLength) return null;
    const entries = Array.from(
      { length: view.getUint16(directory, isLittleEndian) },
      (_, index) => directory + 2 + index * ENTRY_BYTES,
    );
    const entry = entries.find(
      (at) => at + ENTRY_BYTES <= view.byteLength && view.getUint16(at, isLittleEndian) === tag,
    );
    if (entry === undefined) return null;
    value = entry + 8;
  }
  return value;
}

/** In millimetres, as the 35 mm equivalent. */
export function focalLengthOf(file: Uint8Array): number | undefined {
  const tiff = tiffOf(file);
  const value = tiff && findValue(tiff, EXIF_DIRECTORY, FOCAL_LENGTH_35MM);
  const focalLength = value ? tiff.view.getUint16(value, tiff.isLittleEndian) : 0;
  return focalLength >= SHORTEST_LENS ? focalLength : undefined;
}

/**
 * Returns a JPEG's orientation, from 1 to 8, and sets it to 1 in the bytes. The warp turns a photo
 * for free, whereas a decoder takes a third as long as the whole scan and a second copy in memory.
 */
export function takeOrientation(jpeg: Uint8Array): number {
  const tiff = tiffOf(jpeg);
  const value = tiff && findValue(tiff, ORIENTATION);
  if (!value) return 1;
  const orientation = tiff.view.getUint16(value, tiff.isLittleEndian);
  tiff.view.setUint16(value, 1, tiff.isLittleEndian);
  return orientation >= 1 && orientation <= 8 ? orientation : 1;
}
