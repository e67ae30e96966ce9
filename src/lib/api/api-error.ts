import type { ErrorCode, ErrorResponse } from './types';

/** The server's codes, and `network_unreachable` for a request that failed or timed out. */
export type ApiErrorCode = ErrorCode | 'network_unreachable';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function parseApiError(status: number, body: string): ApiError {
  try {
    const { error }: ErrorResponse = JSON.parse(body);
    return new ApiError(error.code, error.message);
  } catch {
    // A proxy in front of the server answers in its own format.
    return new ApiError('service_unavailable', `Unexpected response with status ${status}`);
  }
}
