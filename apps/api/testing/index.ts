export * from './client';
export * from './testServer';
