import type { Page } from '@playwright/test';

import { captureAtText, captureScreen } from '../support/capture';
import { waitForText } from '../support/controls';
import { signInAsLearner } from '../support/learner';
import {
  denyMicrophone,
  failAudioInput,
  grantMicrophone,
  holdMicrophone,
  installFakeAudioInput,
  installFakeMicrophone,
  pressMicrophone,
  recordAnswer,
  stallAudioInput,
} from '../support/microphone';
import { setModelScript } from '../support/model-script';
import { stallRequests } from '../support/network';
import { RolePlayPage } from '../support/roleplay';
import { test as screenshotTest } from '../support/screenshot-test';
import type { Texts } from '../support/texts';

const TRANSCRIPT = 'Dispatch, this is Truck 14. Hold at bench 50, over.';

const test = screenshotTest.extend<{
  openRadioCall: () => Promise<{ token: string; rolePlay: RolePlayPage }>;
}>({
  openRadioCall: ({ page, uiLanguage, texts }, provide) =>
    provide(async () => {
      const { apiClient, token } = await signInAsLearner(page, { level: 'C1', uiLanguage });
      const rolePlay = await RolePlayPage.open(page, apiClient, 'radio-hold-instruction', texts);
      return { token, rolePlay };
    }),
});

async function pressUntilText(page: Page, buttonName: string, expectedText: string): Promise<void> {
  await pressMicrophone(page, buttonName);
  await waitForText(page, expectedText);
  await page.mouse.up();
}

async function enableTapToTalk(page: Page, texts: Texts): Promise<void> {
  const name = texts.voice.preferences.tapToTalk.title;
  await page.goto('/settings');
  await page.getByRole('switch', { name }).click();
  await page.getByRole('switch', { name, checked: true }).waitFor();
}

test('spoken answer', async ({ page, texts: { voice }, openRadioCall }) => {
  await installFakeMicrophone(page);
  const { token, rolePlay } = await openRadioCall();
  await setModelScript(token, { transcripts: [TRANSCRIPT] });
  const releaseTranscription = await stallRequests(page, '/transcribe');
  await holdMicrophone(page, voice.composer.hold.start);
  await captureScreen(page, 'composer-recording');
  await page.mouse.up();
  await captureAtText(page, voice.composer.transcribing, 'composer-transcribing');
  releaseTranscription();
  await waitForText(page, voice.composer.transcriptTitle);
  await captureScreen(page, 'composer-transcript');
  await rolePlay.clickButton(voice.composer.edit);
  await captureScreen(page, 'composer-edit');
});

test('tap to talk', async ({ page, uiLanguage, texts }) => {
  const { composer } = texts.voice;
  await installFakeMicrophone(page);
  const { apiClient } = await signInAsLearner(page, { uiLanguage });
  await enableTapToTalk(page, texts);
  const rolePlay = await RolePlayPage.open(page, apiClient, 'loto-conveyor', texts);
  await captureAtText(page, composer.tap.start, 'composer-tap-to-talk');
  await rolePlay.clickButton(composer.tap.start);
  await captureAtText(page, composer.tap.finish, 'composer-tap-recording');
});

test('second tap too soon', async ({ page, uiLanguage, texts }) => {
  const { composer, statuses } = texts.voice;
  await grantMicrophone(page);
  await stallAudioInput(page);
  const { apiClient } = await signInAsLearner(page, { uiLanguage });
  await enableTapToTalk(page, texts);
  const rolePlay = await RolePlayPage.open(page, apiClient, 'loto-conveyor', texts);
  await rolePlay.clickButton(composer.tap.start);
  await rolePlay.clickButton(composer.tap.finish);
  await captureAtText(page, statuses.tapped_too_soon, 'composer-tapped-too-soon');
});

test('failed transcription', async ({ page, texts: { voice }, openRadioCall }) => {
  await installFakeMicrophone(page);
  const { token } = await openRadioCall();
  await setModelScript(token, { isUnavailable: true });
  await recordAnswer(page, voice.composer.hold.start);
  await waitForText(page, voice.statuses.transcription_failed);
  await captureScreen(page, 'composer-transcription-failed');
});

test('accepted permission prompt', async ({ page, texts: { voice }, openRadioCall }) => {
  await installFakeAudioInput(page);
  await openRadioCall();
  await pressUntilText(page, voice.composer.hold.start, voice.statuses.microphone_ready);
  await captureScreen(page, 'composer-microphone-ready');
});

test('refused permission prompt', async ({ page, texts: { voice }, openRadioCall }) => {
  await failAudioInput(page);
  await openRadioCall();
  await pressUntilText(page, voice.composer.hold.start, voice.composer.allowMicrophone);
  await captureScreen(page, 'composer-allow-microphone');
});

test('short recording', async ({ page, texts: { voice }, openRadioCall }) => {
  await grantMicrophone(page);
  await stallAudioInput(page);
  await openRadioCall();
  await pressUntilText(page, voice.composer.hold.start, voice.composer.hold.finish);
  await captureAtText(page, voice.statuses.too_short, 'composer-too-short');
});

test('empty answer, then a retry by voice', async ({
  page,
  texts: { errors, voice },
  openRadioCall,
}) => {
  const { rolePlay } = await openRadioCall();
  await rolePlay.clickButton(voice.composer.type);
  await rolePlay.clickButton(voice.composer.send);
  await captureAtText(page, errors.textLength.empty, 'composer-empty');

  await rolePlay.sendAnswer('Yes, I hear you');
  await rolePlay.clickButton(voice.composer.speak);
  await captureAtText(page, voice.composer.hold.retry, 'composer-retry');
  await rolePlay.clickButton(voice.composer.type);
  await page.getByRole('textbox').fill(TRANSCRIPT);
  await captureScreen(page, 'composer-retry-typed');
});

test('interrupted recording', async ({ page, texts: { voice }, openRadioCall }) => {
  await installFakeMicrophone(page);
  await openRadioCall();
  await holdMicrophone(page, voice.composer.hold.start);
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await waitForText(page, voice.statuses.interrupted);
  await page.mouse.up();
  await captureScreen(page, 'composer-interrupted');
});

test('failed recording', async ({ page, texts: { voice }, openRadioCall }) => {
  await grantMicrophone(page);
  await failAudioInput(page);
  await openRadioCall();
  await pressUntilText(page, voice.composer.hold.start, voice.statuses.recording_failed);
  await captureScreen(page, 'composer-recording-failed');
});

test('failed playback', async ({ page, texts: { voice }, openRadioCall }) => {
  const { rolePlay } = await openRadioCall();
  await page.evaluate(() => {
    speechSynthesis.getVoices = () => {
      throw new Error('The speech engine is unavailable');
    };
  });
  await rolePlay.clickButton(voice.playback.rates.slow);
  await captureAtText(page, voice.playback.failures.failed, 'playback-failed');
});

test('silence and offline', async ({ page, context, texts: { voice }, openRadioCall }) => {
  await installFakeMicrophone(page, 0);
  await openRadioCall();
  await recordAnswer(page, voice.composer.hold.start);
  await waitForText(page, voice.statuses.silent);
  await captureScreen(page, 'composer-silence');
  await context.setOffline(true);
  await waitForText(page, voice.statuses.offline);
  await captureScreen(page, 'composer-offline');
});

test('denied microphone', async ({ page, texts: { voice }, openRadioCall }) => {
  await denyMicrophone(page);
  const { rolePlay } = await openRadioCall();
  await waitForText(page, voice.statuses.microphone_denied);
  await captureScreen(page, 'composer-denied');
  await page.getByRole('textbox').fill(`${TRANSCRIPT} `.repeat(39));
  await rolePlay.clickButton(voice.composer.send);
  await captureScreen(page, 'composer-too-long');
});

test('no English voice', async ({ page, texts: { voice }, openRadioCall }) => {
  await page.addInitScript(() => {
    Object.assign(speechSynthesis, { getVoices: () => [{ lang: 'es-CL' }] });
  });
  await openRadioCall();
  await waitForText(page, voice.playback.failures.no_english_voice);
  await captureScreen(page, 'playback-no-voice');

  await page.goto('/scenario/radio-hold-instruction');
  await page.getByRole('button', { name: voice.playback.listen }).first().click();
  await captureAtText(page, voice.playback.failures.no_english_voice, 'playback-no-voice-dialog');
});
