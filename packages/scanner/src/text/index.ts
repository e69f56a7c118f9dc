// Ink and the boxes round it, for the page reader.
export { findInk, type Blot } from './blots';
export * from './box';
export * from '../quantile';
