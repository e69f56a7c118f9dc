export * from './pixels';
export * from './steps';
export * from './detect/findPage';
export { findLayout, LAYOUT_LONG_EDGE, questionAt, type PageLayout } from './text/findLayout';
export { findSkew, SKEW_LONG_EDGE } from './text/findSkew';
