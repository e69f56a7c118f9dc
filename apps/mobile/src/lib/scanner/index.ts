// Everything that the app does with pixels goes through here, and through one queue.
export * from './adjust';
export { prepareScanner } from './jobs';
export * from './lastFilter';
export * from './previews';
export * from './scans';
export { inputOf, storePhoto, trimSources, type Source, type StoredPhoto } from './sources';
