import { expect, test, type Page } from '@playwright/test';

import { signInAsLearner } from './support/learner';
import {
  denyMicrophone,
  holdMicrophone,
  installFakeMicrophone,
  recordAnswer,
} from './support/microphone';
import { setModelScript } from './support/model-script';
import { RolePlayPage } from './support/roleplay';

const SMALL_VIEWPORT = { width: 360, height: 640 };
/** A 360×640 phone under a keyboard of 280 dp. The browser has no keyboard to open. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 360, height: 360 };

async function openRadioCall(page: Page) {
  const { apiClient, token } = await signInAsLearner(page, { level: 'C1' });
  return { token, rolePlay: await RolePlayPage.open(page, apiClient, 'radio-hold-instruction') };
}

test('acceptance check 8: a text box replaces a denied microphone', async ({ page }) => {
  await denyMicrophone(page);
  await openRadioCall(page);

  await expect(page.getByRole('textbox', { name: 'Your answer' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open phone settings' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Hold to talk' })).toBeHidden();
});

test('a spoken answer advances the role-play', async ({ page }) => {
  await installFakeMicrophone(page);
  const { token, rolePlay } = await openRadioCall(page);
  await setModelScript(token, { transcripts: [rolePlay.getNode().modelPhrase] });

  await recordAnswer(page, 'Hold to talk');
  await rolePlay.clickButton('Send');

  await expect(page.getByText(rolePlay.getNode(1).promptText)).toBeVisible();
});

test('the input, Send and the safety banner are reachable above the keyboard', async ({ page }) => {
  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);
  const { rolePlay } = await openRadioCall(page);

  await rolePlay.sendAnswer('Yes, I hear you');
  await page.getByRole('textbox').fill('Dispatch, this is Truck 14. '.repeat(10));
  const retryCount = page.getByText('Retry 1 of 3');
  await retryCount.scrollIntoViewIfNeeded();

  await expect(retryCount).toBeInViewport();
  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Send' })).toBeInViewport({ ratio: 1 });
});

test.describe('on a small phone', () => {
  test.use({ viewport: SMALL_VIEWPORT });

  test('the task is visible while recording a retry', async ({ page }) => {
    await installFakeMicrophone(page);
    const { rolePlay } = await openRadioCall(page);
    await rolePlay.sendAnswer('Yes, I hear you');
    await rolePlay.clickButton('Speak');

    await holdMicrophone(page, 'Hold to try again');

    await expect(page.getByText(rolePlay.getNode().situation)).toBeInViewport({ ratio: 1 });
  });

  test('the task is visible above a transcript', async ({ page }) => {
    await installFakeMicrophone(page);
    const { token, rolePlay } = await openRadioCall(page);
    await setModelScript(token, { transcripts: [rolePlay.getNode().modelPhrase] });

    await recordAnswer(page, 'Hold to talk');
    await page.getByText('Check what we heard').waitFor();

    await expect(page.getByText(rolePlay.getNode().situation)).toBeInViewport({ ratio: 1 });
  });

  test('the text box grows with its text', async ({ page }) => {
    const { rolePlay } = await openRadioCall(page);
    await rolePlay.clickButton('Type');
    const textbox = page.getByRole('textbox');

    await textbox.fill('One\ntwo\nthree\nfour\nfive');

    expect(await textbox.evaluate((input) => input.scrollHeight - input.clientHeight)).toBe(0);
  });

  test("a button leads to the banner's violations below the viewport", async ({ page }) => {
    const { rolePlay } = await openRadioCall(page);
    await rolePlay.sendAnswer('Yes, I hear you');
    const overflowButton = page.getByRole('button', { name: /more things to fix/ });

    await overflowButton.click();

    await expect(page.getByText('Also fix')).toBeInViewport();
    await expect(overflowButton).toBeHidden();
  });
});
