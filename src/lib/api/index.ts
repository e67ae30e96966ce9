export * from './api-client';
export { ApiError, hasErrorCode, type ApiErrorCode } from './api-error';
export * from './compressed-body';
export type * from './types';
