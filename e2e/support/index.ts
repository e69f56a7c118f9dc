export { expect } from '@playwright/test';
export * from './accessibility';
export * from './accounts';
export * from './fixtures';
export * from './capture';
export * from './doubleTap';
