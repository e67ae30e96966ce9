export * from './use-background-sync';
export * from './use-connectivity';
export * from './use-feedback-polling';
export * from './use-manual-sync';
export * from './use-sync-status';
