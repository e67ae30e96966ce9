import createClient, { type Client } from 'openapi-fetch';

import { ApiError, parseApiError } from './api-error';
import type { paths } from './schema.generated';

const REQUEST_TIMEOUT_MS = 15_000;
/** The catalogue's body may take this long once its headers have arrived. */
const DOWNLOAD_TIMEOUT_MS = 120_000;

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  baseUrl: string;
  fetch: typeof fetch;
  token?: string;
  /** Called for every failed request, before the caller gets the error. */
  onError?: (error: ApiError) => void;
}

/** On Android, Expo's `text()` resolves with the bytes received so far when the connection fails. */
async function readCompleteBody(response: Response): Promise<string> {
  const body = await response.text();
  // Every body with status 200 is JSON, so a truncated one throws.
  if (response.status === 200) JSON.parse(body);
  return body;
}

async function fetchWithTimeout(fetch: ApiClientOptions['fetch'], request: Request) {
  const controller = new AbortController();
  let timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(request, { signal: controller.signal });
    if (request.url.includes('/catalogue')) {
      clearTimeout(timer);
      timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
    }
    return { status: response.status, body: await readCompleteBody(response) };
  } catch (error) {
    const reason = controller.signal.aborted ? 'timed out' : `failed: ${String(error)}`;
    throw new ApiError('network_unreachable', `${request.method} ${request.url} ${reason}`);
  } finally {
    clearTimeout(timer);
  }
}

/** Every method of the client rejects with an `ApiError` unless the response is successful. */
export function createApiClient({ baseUrl, fetch, token, onError }: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    try {
      const { status, body } = await fetchWithTimeout(fetch, request);
      if (status >= 400) throw parseApiError(status, body);
      return new Response(body || null, { status });
    } catch (error) {
      if (error instanceof ApiError) onError?.(error);
      throw error;
    }
  }

  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return createClient<paths>({ baseUrl, headers, fetch: sendRequest });
}

/** For routes whose successful response has a body. */
export async function readResponseData<Data>(result: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await result;
  if (data === undefined) throw new ApiError('internal_error', 'The response body is empty');
  return data;
}
