export * from './api-client';
export { ApiError, hasErrorCode, type ApiErrorCode } from './api-error';
export type * from './types';
