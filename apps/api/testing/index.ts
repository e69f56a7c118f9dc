export * from './client';
export * from './testServer';
export * from './openId';
export * from './documents';
