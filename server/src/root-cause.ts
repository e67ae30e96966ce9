export function getRootCause(error: Error): Error & { code?: unknown } {
  return error.cause instanceof Error ? getRootCause(error.cause) : error;
}
