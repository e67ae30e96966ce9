export * from './use-current-time';
