export interface RequestOptions {
  token?: string;
  /** Bytes and strings are sent unchanged, anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

interface TestResponse<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

function serializeBody(body: unknown) {
  if (body instanceof Uint8Array) return new Uint8Array(body);
  return typeof body === 'string' ? body : JSON.stringify(body);
}

export async function sendRequest<Body>(
  method: string,
  url: string,
  { token, body, headers }: RequestOptions = {},
): Promise<TestResponse<Body>> {
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
      ...headers,
    },
    body: serializeBody(body),
  });
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  return {
    status: response.status,
    headers: response.headers,
    body: (isJson ? await response.json() : await response.text()) as Body,
  };
}
