import { expect, type Page } from '@playwright/test';

/** Long enough for the level samples that tell speech from silence, also on a busy CPU. */
const DEFAULT_HOLD_SECONDS = 2;

/** Feeds the microphone a pulsing tone, which is silence at `volume` 0. Call it before `goto`. */
export async function installFakeAudioInput(page: Page, volume = 0.12): Promise<void> {
  await page.addInitScript((gain) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const context = new AudioContext();
      const destination = context.createMediaStreamDestination();
      const amplifier = new GainNode(context, { gain });
      amplifier.connect(destination);
      for (const frequency of [220, 222, 225]) {
        const oscillator = new OscillatorNode(context, { frequency });
        oscillator.connect(amplifier);
        oscillator.start();
      }
      return destination.stream;
    };
  }, volume);
}

/** The microphone never opens, so a recording is too short however long the press takes. */
export async function stallAudioInput(page: Page): Promise<void> {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => new Promise(() => undefined);
  });
}

/** Fails a recording, or refuses the permission prompt when the microphone is not granted. */
export async function failAudioInput(page: Page): Promise<void> {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('No audio input'));
  });
}

export async function grantMicrophone(page: Page): Promise<void> {
  await page.context().grantPermissions(['microphone']);
}

export async function denyMicrophone(page: Page): Promise<void> {
  // Chromium denies every permission that the list omits.
  await page.context().grantPermissions([]);
}

export async function installFakeMicrophone(page: Page, volume?: number): Promise<void> {
  await grantMicrophone(page);
  await installFakeAudioInput(page, volume);
}

/** Returns with the button still held. `page.mouse.up()` releases it. */
export async function pressMicrophone(page: Page, buttonName: string): Promise<void> {
  await page.getByRole('button', { name: buttonName }).hover();
  await page.mouse.down();
}

/** The timer reads `0:07 / 1:00`. */
async function readTimerSeconds(page: Page): Promise<number> {
  return Number((await page.getByRole('timer').innerText()).slice(2, 4));
}

/** Returns with the button still held, once the timer has reached `seconds` (1 to 59). */
export async function holdMicrophone(
  page: Page,
  buttonName: string,
  seconds = DEFAULT_HOLD_SECONDS,
): Promise<void> {
  await pressMicrophone(page, buttonName);
  await expect
    .poll(() => readTimerSeconds(page), { intervals: [100] })
    .toBeGreaterThanOrEqual(seconds);
}

export async function recordAnswer(
  page: Page,
  buttonName: string,
  seconds?: number,
): Promise<void> {
  await holdMicrophone(page, buttonName, seconds);
  await page.mouse.up();
}
