export * from './learner-context';
export * from './use-exclusive-operations';
export * from './use-local-value';
export * from './use-record-operations';
export * from './use-user-state';
