export * from './use-api-client';
export * from './use-auth-state';
export * from './use-end-auth-session';
