import OpenAI, { APIConnectionError, APIError } from 'openai';

/** Below the app's 15 s request timeout, so that the app receives a 503 and stays online. */
const DEFAULT_TIMEOUT_MS = 12_000;

export interface ModelServerConfig {
  /** The base URL of an OpenAI-compatible API, usually ending in `/v1`. */
  url: string;
  model: string;
  apiKey?: string;
  timeoutMs?: number;
}

/** A model server gave no usable reply. The answer is then unchecked and unrated. */
export class ModelServerError extends Error {}

/** Omits the error's own message, which may quote the learner's text. */
function describeFailure(error: unknown): string {
  if (error instanceof APIConnectionError) return 'is unreachable';
  if (error instanceof APIError) return `responded with status ${String(error.status)}`;
  return 'sent an invalid reply';
}

/** Returns a function that runs one request and rejects only with `ModelServerError`. */
export function createModelServerCaller(
  serverName: string,
  { url, apiKey = 'none', timeoutMs = DEFAULT_TIMEOUT_MS }: ModelServerConfig,
) {
  // `new URL` refuses an empty `url`, for which the client would use a hosted service.
  const client = new OpenAI({ baseURL: new URL(url).href, apiKey, maxRetries: 0, logLevel: 'off' });

  return async <Result>(
    sendRequest: (client: OpenAI, signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> => {
    // The client's own timeout ends at the response headers and misses a stalled body.
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return await sendRequest(client, signal);
    } catch (error) {
      const failure = signal.aborted ? `exceeded ${timeoutMs} ms` : describeFailure(error);
      throw new ModelServerError(`The ${serverName} ${failure}`);
    }
  };
}
