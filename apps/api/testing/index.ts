export * from './client';
export * from './testServer';
export * from './openId';
