import { expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';

/** The replies of the dev server's fake models. See docs/model-servers.md. */
interface ModelScript {
  transcripts?: string[];
  violatedRuleIds?: string[];
  intent?: string | null;
  feedback?: { score: number; maintain: string[]; correct: string[] };
  delayMs?: number;
  isUnavailable?: boolean;
}

export async function setModelScript(token: string, script: ModelScript): Promise<void> {
  const response = await fetch(`${API_URL}/dev/model-script`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(script),
  });
  if (!response.ok) throw new Error(`PUT /dev/model-script failed: ${await response.text()}`);
}

/** Grants the microphone and feeds it a pulsing tone, which is silence at `volume` 0. */
export async function installFakeMicrophone(page: Page, volume = 0.12): Promise<void> {
  await page.context().grantPermissions(['microphone']);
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

/** Returns with the button still held, once the timer has reached `seconds` (1 to 59). */
export async function holdMicrophone(page: Page, buttonName: string, seconds = 1): Promise<void> {
  await page.getByRole('button', { name: buttonName }).hover();
  await page.mouse.down();
  const readSeconds = async () => Number((await page.getByRole('timer').innerText()).slice(2, 4));
  await expect.poll(readSeconds, { intervals: [100] }).toBeGreaterThanOrEqual(seconds);
}

export async function recordAnswer(
  page: Page,
  buttonName: string,
  seconds?: number,
): Promise<void> {
  await holdMicrophone(page, buttonName, seconds);
  await page.mouse.up();
}

export async function denyMicrophone(page: Page): Promise<void> {
  // Chromium denies every permission that the list omits.
  await page.context().grantPermissions([]);
}
