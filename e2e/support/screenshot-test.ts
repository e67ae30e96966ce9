import type { UiLanguage } from '@caplamp/domain/common';
import { test as baseTest, expect } from '@playwright/test';

import { en } from '@/lib/i18n/locales/en';
import { es } from '@/lib/i18n/locales/es';

import type { Texts } from './texts';

interface ScreenshotFixtures {
  /** The project's language. Pass it to `signInAsLearner`. */
  uiLanguage: UiLanguage;
  /** The translations in that language, to find a control: `texts.common.actions.continue`. */
  texts: Texts;
  consoleMessages: string[];
}

export const test = baseTest.extend<ScreenshotFixtures>({
  uiLanguage: ({ locale }, provide) => provide(locale?.startsWith('es') ? 'es' : 'en'),
  texts: ({ uiLanguage }, provide) => provide(uiLanguage === 'es' ? es : en),
  consoleMessages: [
    async ({ page }, provide) => {
      const messages: string[] = [];
      page.on('pageerror', (error) => messages.push(error.message));
      page.on('console', (message) => {
        // Chromium itself logs each failed request of an offline or error state.
        const isNetworkLog = /^Failed to load resource|^WebSocket/.test(message.text());
        if (['warning', 'error'].includes(message.type()) && !isNetworkLog)
          messages.push(message.text());
      });
      await provide(messages);
      expect(messages, 'console warnings and errors').toEqual([]);
    },
    { auto: true },
  ],
});
