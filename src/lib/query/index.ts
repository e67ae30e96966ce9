export * from './query-keys';
export * from './QueryProvider';
export * from './use-app-status';
