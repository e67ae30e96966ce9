import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

import { signInAsLearner } from '../support/learner';
import { recordAnswer } from '../support/microphone';
import { RolePlayPage } from '../support/roleplay';

const SPOKEN_TEXT = 'The engine is on fire. I need help. Over.';
const HOLD_SECONDS = 8;

/** Writes `SPOKEN_TEXT` after 2 s of silence, during which the recorder starts. */
function synthesizeSpeech(outputDirectory: string): string {
  const speechPath = path.join(outputDirectory, 'speech.wav');
  const microphonePath = path.join(outputDirectory, 'microphone.wav');
  execFileSync('flite', ['-voice', 'rms', '-t', SPOKEN_TEXT, '-o', speechPath]);
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-i',
    speechPath,
    '-af',
    'adelay=2000',
    '-bitexact',
    microphonePath,
  ]);
  return microphonePath;
}

const test = baseTest.extend({
  launchOptions: async ({ launchOptions }, provide) => {
    const directory = mkdtempSync(path.join(tmpdir(), 'caplamp-speech-'));
    const args = [
      ...(launchOptions.args ?? []),
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${synthesizeSpeech(directory)}%noloop`,
    ];
    await provide({ ...launchOptions, args });
    rmSync(directory, { recursive: true });
  },
});

test.use({ permissions: ['microphone'] });

test('speech at the microphone becomes the transcript', async ({ page }) => {
  const { apiClient } = await signInAsLearner(page, { level: 'C1' });
  const rolePlay = await RolePlayPage.open(page, apiClient, 'radio-hold-instruction');

  await recordAnswer(page, 'Hold to talk', HOLD_SECONDS);
  await rolePlay.clickButton('Edit');

  // PocketSphinx sometimes inserts a word in the pause between sentences.
  await expect(page.getByRole('textbox')).toHaveValue(
    /the engine is on fire (\w+ )?i need help over/,
  );
});
