export * from './records';
export * from './standInServer';
