export * from './pixels';
export * from './steps';
