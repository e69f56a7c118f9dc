// Everything that the app does with pixels goes through here, and through one queue.
export * from './adjust';
export * from './flattening';
export { prepareScanner } from './jobs';
export * from './lastFilter';
export type { Preview } from './previewOf';
export * from './previews';
export * from './scans';
export * from './shotFaults';
export { shrinkImage } from './shrinkImage';
export { inputOf, storePhoto, trimSources, type Source, type StoredPhoto } from './sources';
