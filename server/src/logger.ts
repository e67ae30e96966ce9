import { pino, type DestinationStream, type Logger } from 'pino';

import { getRootCause } from './root-cause';

/** Omits Drizzle's wrapper, which lists query parameters, and pg's `detail`, which quotes rows. */
function serializeError(error: Error) {
  const { name, code, message, stack } = getRootCause(error);
  return { name, code, message, stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
