// An OpenAI-compatible transcription endpoint on PocketSphinx. See docs/model-servers.md.
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { Hono } from 'hono';

import { startHttpServer } from '../src/http/http-server';

const HOST = '127.0.0.1';
const PORT = 3200;

const runCommand = promisify(execFile);

async function recognizeSpeech(audio: File): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'caplamp-pocketsphinx-'));
  try {
    // ffmpeg reads no samples from an M4A on stdin, because its index comes last.
    const uploadPath = path.join(directory, 'upload');
    const wavPath = path.join(directory, 'speech.wav');
    await writeFile(uploadPath, Buffer.from(await audio.arrayBuffer()));
    await runCommand('ffmpeg', [
      '-i',
      uploadPath,
      '-ar',
      '16000',
      '-ac',
      '1',
      '-bitexact',
      wavPath,
    ]);
    const { stdout } = await runCommand('pocketsphinx_continuous', ['-infile', wavPath]);
    return stdout;
  } finally {
    await rm(directory, { recursive: true });
  }
}

const app = new Hono().post('/v1/audio/transcriptions', async (context) => {
  const { file } = await context.req.parseBody();
  if (!(file instanceof File)) return context.text('The form has no file field', 400);
  return context.json({ text: await recognizeSpeech(file) });
});

await startHttpServer(app.fetch, { port: PORT, host: HOST });
console.log(`TRANSCRIBER_URL=http://${HOST}:${PORT}/v1`);
