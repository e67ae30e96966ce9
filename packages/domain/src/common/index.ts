export * from './dates';
export * from './enums';
export * from './levels';
export * from './limits';
export * from './translations';
