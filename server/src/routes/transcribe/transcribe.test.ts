import { readFileSync } from 'node:fs';

import { expect, it, vi } from 'vitest';

import { signIn } from '../../../test/accounts';
import { useTestServer } from '../../../test/test-server';
import { TRANSCRIBE_RATE_LIMIT } from './transcribe.handlers';

const server = useTestServer();

function readAudio(fileName) {
  return readFileSync(new URL(`../../../test/audio/${fileName}`, import.meta.url));
}

function postAudio(token, body) {
  const headers = { 'Content-Type': 'application/octet-stream' };
  return server.request('POST', '/transcribe', { token, body, headers });
}

async function postAsNewLearner(audio, script = {}) {
  const { token, account } = await signIn(server);
  server.modelScripts.setScript(account.id, script);
  return postAudio(token, audio);
}

it('returns the transcript', async () => {
  const { body } = await postAsNewLearner(readAudio('tone.m4a'), { transcripts: ['Copy, over.'] });
  expect(body).toEqual({ transcript: 'Copy, over.' });
});

it.each([
  ['tone.m4a', 'recording.m4a'],
  ['tone-mp42.m4a', 'recording.m4a'],
  ['tone-streamed.webm', 'recording.webm'],
])('passes %s to the transcriber as %s', async (fileName, expectedName) => {
  const transcribe = vi.spyOn(server.transcriber, 'transcribe');
  const bytes = readAudio(fileName);

  await postAsNewLearner(bytes);

  const { name, size } = transcribe.mock.lastCall[0].audio;
  expect({ name, size }).toEqual({ name: expectedName, size: bytes.length });
});

it.each([
  [200, 'a recording of 60 s', readAudio('silence-60s.m4a')],
  [413, 'a recording of 63 s', readAudio('silence-63s.m4a')],
  [413, 'more than 1 MiB', Buffer.concat([readAudio('tone.m4a'), Buffer.alloc(1024 * 1024)])],
  [415, 'an empty body', Buffer.alloc(0)],
  [415, 'text', Buffer.from('The pump is isolated.')],
  [415, 'a truncated recording', readAudio('tone.m4a').subarray(0, 500)],
])('answers %i for %s', async (expectedStatus, _description, audio) => {
  expect((await postAsNewLearner(audio)).status).toBe(expectedStatus);
});

it('answers 503 when the transcriber fails', async () => {
  const { status } = await postAsNewLearner(readAudio('tone.m4a'), { isUnavailable: true });
  expect(status).toBe(503);
});

it('limits the requests of each user separately', async () => {
  const audio = readAudio('tone.m4a');
  const { token } = await signIn(server);
  for (let index = 0; index < TRANSCRIBE_RATE_LIMIT.maxCount; index += 1) {
    await postAudio(token, audio);
  }

  expect((await postAudio(token, audio)).status).toBe(429);
  expect((await postAsNewLearner(audio)).status).toBe(200);
});
