export * from './build-result';
export * from './question';
export * from './state';
export * from './validate-answer';
