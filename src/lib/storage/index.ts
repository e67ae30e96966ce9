export * from './auth-storage';
export * from './catalogue-storage';
export * from './format-version';
export { StorageWriteError } from './json-entries';
export * from './user-storage';
