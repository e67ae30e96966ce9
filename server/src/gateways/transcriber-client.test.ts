import { expect, it } from 'vitest';

import { respondWithJson, SERVER_FAILURES, startModelServer } from '../../test/model-server';
import { ModelServerError } from './model-server';
import { createTranscriberClient } from './transcriber-client';

async function transcribeWith(respond, config = {}) {
  const { url, requests } = await startModelServer(respond);
  const client = createTranscriberClient({ url, model: 'whisper', ...config });
  const audio = new File(['audio-bytes'], 'recording.m4a', { type: 'audio/mp4' });
  return { transcript: await client.transcribe({ userId: 'user-7', audio }), request: requests[0] };
}

it('uploads the audio under its file name', async () => {
  const { request } = await transcribeWith(respondWithJson({ text: '' }));
  expect(request.path).toBe('/v1/audio/transcriptions');
  expect(request.body).toMatch(/filename="recording\.m4a".*audio-bytes/s);
});

it('asks for English, so that an accent is not taken for another language', async () => {
  const { request } = await transcribeWith(respondWithJson({ text: '' }));
  expect(request.body).toMatch(/name="language"\s+en\s/);
});

it('sends no prompt', async () => {
  const { request } = await transcribeWith(respondWithJson({ text: '' }));
  expect(request.body).not.toContain('name="prompt"');
});

it.each([
  [' Truck 12,\n over.\n', 'Truck 12, over.'],
  ['(engine running) Stop the belt. *beep*', 'Stop the belt.'],
  [' [BLANK_AUDIO]\n', ''],
  [' ... ', ''],
])('reduces the text %j to %j', async (text, expected) => {
  expect((await transcribeWith(respondWithJson({ text }))).transcript).toBe(expected);
});

it.each(SERVER_FAILURES)('rejects on %s', async (_description, respond) => {
  await expect(transcribeWith(respond, { timeoutMs: 1000 })).rejects.toThrow(ModelServerError);
});
