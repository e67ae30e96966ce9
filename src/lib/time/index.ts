export * from './days-of-week';
export * from './use-current-time';
