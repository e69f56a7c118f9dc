// The part of the scanner that touches pixels, kept apart so that the web app can load it late.
export type { PhotoFile } from '../photo/inspect';
export type { DecodedPhoto, Host, SkiaApi } from './host';
export { FULL_LONG_EDGE } from './openPhoto';
export * from './scanner';
export { imageOfPixels, made, pixelsOn, rgbaInfo } from './skia';
