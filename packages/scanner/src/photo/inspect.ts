// Checks a file from its header and its end, before any memory is spent on decoding it.
import { LIMITS, type Size } from '@mistake-journal/shared';
import { imageMeta, type ImageMeta } from 'image-meta';
import { findMarker, viewOfBytes } from './bytes';
import { focalLengthOf, takeOrientation } from './exif';
import { PhotoError } from './photoError';

const FORMATS = ['jpg', 'png', 'webp', 'heic', 'avif', 'gif', 'bmp'] as const;
export type PhotoFormat = (typeof FORMATS)[number];

export interface PhotoFile {
  bytes: Uint8Array;
  format: PhotoFormat;
  /** As stored, which may be on its side. */
  storedSize: Size;
  /** The EXIF orientation that has been taken out of the bytes. */
  orientation: number;
  focalLength?: number;
}

const START_OF_SCAN = 0xda;

/** The end marker must follow the main picture's start, since a thumbnail has one of its own. */
function isWholeJpeg(bytes: Uint8Array): boolean {
  let at = 2;
  while (at + 4 <= bytes.length && bytes[at + 1] !== START_OF_SCAN) {
    const isSegment = bytes[at] === 0xff && bytes[at + 1] !== 0xff;
    at += isSegment ? 2 + bytes[at + 2] * 256 + bytes[at + 3] : 1;
  }
  const hasEndFrom = (from: number) => findMarker(bytes, '\xff\xd9', from) >= 0;
  return hasEndFrom(Math.max(at, bytes.length - 2)) || hasEndFrom(at);
}

/** HEIC and AVIF are a row of boxes, each starting with its length. */
function areWholeBoxes(bytes: Uint8Array): boolean {
  const view = viewOfBytes(bytes);
  for (let at = 0; at + 16 <= bytes.length;) {
    const length = view.getUint32(at) === 1 ? view.getUint32(at + 12) : view.getUint32(at);
    if (length < 8) return true;
    if (at + length > bytes.length) return findMarker(bytes.subarray(at + 4, at + 8), 'mdat') < 0;
    at += length;
  }
  return true;
}

/** Decoders fill a missing end with grey instead of failing. */
const IS_WHOLE: Partial<Record<PhotoFormat, (bytes: Uint8Array) => boolean>> = {
  jpg: isWholeJpeg,
  png: (bytes) => findMarker(bytes, 'IEND\xae\x42\x60\x82') >= 0,
  webp: (bytes) => viewOfBytes(bytes).getUint32(4, true) + 8 <= bytes.length,
  heic: areWholeBoxes,
  avif: areWholeBoxes,
};

function headerOf(bytes: Uint8Array, name: string): ImageMeta {
  try {
    return imageMeta(bytes);
  } catch (error) {
    const isJpeg = bytes[0] === 0xff && bytes[1] === 0xd8;
    if (!isJpeg) throw new PhotoError(name, 'not-an-image', error);
    throw new PhotoError(name, isWholeJpeg(bytes) ? 'damaged' : 'cut-short', error);
  }
}

export function inspectPhoto(bytes: Uint8Array, name: string): PhotoFile {
  if (bytes.length === 0) throw new PhotoError(name, 'empty');
  const { type, width, height } = headerOf(bytes, name);
  const format = FORMATS.find((known) => known === type);
  if (!format) throw new PhotoError(name, 'damaged');
  if (width * height > LIMITS.sourcePhotoPixels) throw new PhotoError(name, 'too-many-pixels');
  if (IS_WHOLE[format]?.(bytes) === false) throw new PhotoError(name, 'cut-short');
  return {
    bytes,
    format,
    storedSize: { width, height },
    orientation: format === 'jpg' ? takeOrientation(bytes) : 1,
    focalLength: focalLengthOf(bytes),
  };
}
