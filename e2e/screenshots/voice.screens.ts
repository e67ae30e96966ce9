import { signInAsLearner } from '../support/learner';
import { RolePlayPage } from '../support/roleplay';
import { captureScreen, captureText, test as screenshotTest } from '../support/screenshots';
import {
  denyMicrophone,
  holdMicrophone,
  installFakeMicrophone,
  recordAnswer,
  setModelScript,
} from '../support/voice';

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

test('spoken answer', async ({ page, texts: { voice }, openRadioCall }) => {
  await installFakeMicrophone(page);
  const { token, rolePlay } = await openRadioCall();
  await setModelScript(token, { transcripts: [TRANSCRIPT], delayMs: 5000 });
  await holdMicrophone(page, voice.composer.hold.start, 2);
  await captureScreen(page, 'composer-recording');
  await page.mouse.up();
  await captureScreen(page, 'composer-transcribing');
  await page.getByText(voice.composer.transcriptTitle).waitFor();
  await captureScreen(page, 'composer-transcript');
  await rolePlay.clickButton(voice.composer.edit);
  await captureScreen(page, 'composer-edit');
});

test('tap to talk', async ({ page, uiLanguage, texts }) => {
  const { composer, preferences } = texts.voice;
  await installFakeMicrophone(page);
  const { apiClient } = await signInAsLearner(page, { uiLanguage });
  await page.goto('/settings');
  await page.getByRole('switch', { name: preferences.tapToTalk.title }).click();
  await page.getByRole('switch', { name: preferences.tapToTalk.title, checked: true }).waitFor();
  const rolePlay = await RolePlayPage.open(page, apiClient, 'loto-conveyor', texts);
  await captureText(page, composer.tap.start, 'composer-tap-to-talk');
  await rolePlay.clickButton(composer.tap.start);
  await captureText(page, composer.tap.finish, 'composer-tap-recording');
});

test('failed transcription', async ({ page, texts: { voice }, openRadioCall }) => {
  await installFakeMicrophone(page);
  const { token } = await openRadioCall();
  await setModelScript(token, { isUnavailable: true });
  await recordAnswer(page, voice.composer.hold.start);
  await page.getByText(voice.statuses.transcription_failed).waitFor();
  await captureScreen(page, 'composer-transcription-failed');
});

test('short and interrupted recordings', async ({ page, texts: { voice }, openRadioCall }) => {
  await installFakeMicrophone(page);
  await openRadioCall();
  await page.getByRole('button', { name: voice.composer.hold.start }).click({ delay: 120 });
  await captureText(page, voice.statuses.too_short, 'composer-too-short');

  await holdMicrophone(page, voice.composer.hold.start);
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await page.getByText(voice.statuses.interrupted).waitFor();
  await page.mouse.up();
  await captureScreen(page, 'composer-interrupted');
});

test('failed recording', async ({ page, context, texts: { voice }, openRadioCall }) => {
  await context.grantPermissions(['microphone']);
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('The device is in use'));
  });
  await openRadioCall();
  await page.getByRole('button', { name: voice.composer.hold.start }).hover();
  await page.mouse.down();
  await page.getByText(voice.statuses.recording_failed).waitFor();
  await page.mouse.up();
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
  await captureText(page, voice.playback.failures.failed, 'playback-failed');
});

test('silence and offline', async ({ page, context, texts: { voice }, openRadioCall }) => {
  await installFakeMicrophone(page, 0);
  await openRadioCall();
  await recordAnswer(page, voice.composer.hold.start);
  await page.getByText(voice.statuses.silent).waitFor();
  await captureScreen(page, 'composer-silence');
  await context.setOffline(true);
  await page.getByText(voice.statuses.offline).waitFor();
  await captureScreen(page, 'composer-offline');
});

test('denied microphone', async ({ page, texts: { voice }, openRadioCall }) => {
  await denyMicrophone(page);
  const { rolePlay } = await openRadioCall();
  await page.getByText(voice.statuses.microphone_denied).waitFor();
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
  await page.getByText(voice.playback.failures.no_english_voice).waitFor();
  await captureScreen(page, 'playback-no-voice');

  await page.goto('/scenario/radio-hold-instruction');
  await page.getByRole('button', { name: voice.playback.listen }).first().click();
  await captureScreen(page, 'playback-no-voice-dialog');
});
