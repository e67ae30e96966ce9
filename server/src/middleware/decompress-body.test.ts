import { gzipSync } from 'node:zlib';

import { expect, it } from 'vitest';

import { signIn } from '../../test/accounts';
import { useTestServer } from '../../test/test-server';

const server = useTestServer();

async function sendCompressedSync(body) {
  const { token } = await signIn(server);
  const headers = { 'Content-Encoding': 'gzip', 'Content-Type': 'application/json' };
  return server.request('POST', '/sync', { token, headers, body });
}

it('reads a gzip body', async () => {
  const response = await sendCompressedSync(gzipSync('{"cursor":0,"operations":[{}]}'));
  expect(response.body.rejected).toMatchObject([{ index: 0 }]);
});

it('refuses a body that exceeds the limit once decompressed', async () => {
  const response = await sendCompressedSync(gzipSync(' '.repeat(5 * 1024 * 1024)));
  expect(response.body.error).toEqual({
    code: 'payload_too_large',
    message: 'The decompressed body exceeds 4194304 bytes',
  });
});

it('refuses a body that is not gzip', async () => {
  const response = await sendCompressedSync(Buffer.from('{}'));
  expect(response.body.error.code).toBe('validation_failed');
});
