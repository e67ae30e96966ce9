export * from './dates';
export * from './enums';
export * from './hash';
export * from './levels';
export * from './limits';
export * from './memoize';
export * from './translations';
