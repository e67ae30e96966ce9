import { z } from 'zod';

import { createModelServerCaller, type ModelServerConfig } from './model-server';
import type { Transcriber } from './transcriber';

const transcriptionSchema = z.object({ text: z.string() });

/** Whisper describes sounds other than speech: `[BLANK_AUDIO]`, `(engine running)`, `*beep*`. */
const SOUND_ANNOTATION = /\[[^[\]]*\]|\([^()]*\)|\*[^*]*\*/g;

function extractSpeech(text: string): string {
  const speech = text.replace(SOUND_ANNOTATION, ' ').replace(/\s+/g, ' ').trim();
  return /[\p{L}\p{N}]/u.test(speech) ? speech : '';
}

/** A client of the OpenAI-compatible transcription API of a self-hosted server. */
export function createTranscriberClient(config: ModelServerConfig): Transcriber {
  const callServer = createModelServerCaller('transcriber', config);

  return {
    transcribe: ({ audio }) =>
      callServer(async (client, signal) => {
        // No `prompt`: Whisper echoes it on silence, which would pass a phrase that nobody said.
        const transcription = await client.audio.transcriptions.create(
          { file: audio, model: config.model, language: 'en', response_format: 'json' },
          { signal },
        );
        return extractSpeech(transcriptionSchema.parse(transcription).text);
      }),
  };
}
