export * from './pixels';
export * from './steps';
export * from './detect/findPage';
