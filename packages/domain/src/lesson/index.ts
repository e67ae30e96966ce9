export * from './build-result';
export * from './check-written-answer';
export * from './question';
export * from './state';
export * from './validate-answer';
