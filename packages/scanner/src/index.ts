export * from './pixels';
export * from './steps';
export * from './detect/findPage';
export { findSkew, SKEW_LONG_EDGE, type Skew } from './text/findSkew';
export * from './flatten/flattenPage';
export * from './geometry/covers';
export * from './geometry/finding';
export type { Photo } from './geometry/proportions';
export {
  WHOLE_PHOTO,
  WHOLE_QUAD,
  carryOutline,
  carryPoint,
  carryRect,
  fitWithin,
  isLevelled,
  mappingBetween,
  outputSize,
  pageOf,
  turnedClockwise,
  type Framing,
} from './geometry/view';
export * from './photo/photoError';
export * from './photo/photoInput';
export type { ShotFault } from './photo/shotFault';
export * from './geometry/outline';
export { boundsOf } from './geometry/matrix';
export { quantile } from './quantile';
export { measurePaperColour } from './light/paperColour';
