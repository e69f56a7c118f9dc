// What the scanner needs from the place where it runs: a phone, a browser's worker or Node.
import type { Rect, Size } from '@mistake-journal/shared';
import type { Skia, SkImage, SkPicture } from '@shopify/react-native-skia';
import type { PhotoFile } from '../photo/inspect';
import type { OpenFile } from '../photo/photoInput';
import type { Steps } from '../steps';

export type SkiaApi = typeof Skia;

export interface DecodedPhoto {
  size: Size;
  /** The EXIF orientation that is still to be applied. */
  orientation: number;
  /** A part in pixels, scaled to a size. The caller disposes of it. */
  copy(part: Rect, size: Size): Promise<SkImage>;
  close(): void;
}

export interface Host {
  Skia: SkiaApi;
  open: OpenFile;
  decode(file: PhotoFile, uri: string): Promise<DecodedPhoto>;
  /** Draws a picture and returns its RGBA bytes. */
  toPixels(picture: SkPicture, size: Size): Promise<Uint8Array>;
  /** Draws a picture and encodes it without metadata. Quality is from 0 to 1. */
  toJpeg(picture: SkPicture, size: Size, quality: number): Promise<Uint8Array>;
  run<Result>(steps: Steps<Result>): Promise<Result>;
}
