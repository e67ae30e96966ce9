import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, APP_PORT, APP_URL, usesDevServers } from './e2e/support/addresses';
import { TIME_ZONE } from './e2e/support/time';

const SMALL_VIEWPORT = { width: 360, height: 640 };

const SCREENSHOT_VARIANTS: Record<string, PlaywrightTestConfig['use']> = {
  'light-390': {},
  'dark-390': { colorScheme: 'dark' },
  'light-360': { viewport: SMALL_VIEWPORT },
  'dark-360': { viewport: SMALL_VIEWPORT, colorScheme: 'dark' },
  'spanish-360': { viewport: SMALL_VIEWPORT, locale: 'es-CL' },
};

const screenshotProjects = Object.entries(SCREENSHOT_VARIANTS).map(([name, variant]) => ({
  name,
  testMatch: '*.screens.ts',
  // One test runs axe on up to ten screens.
  timeout: 240_000,
  use: { ...variant, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' as const } },
}));

const webServers: PlaywrightTestConfig['webServer'] = [
  {
    command: 'node --import tsx dev/e2e-main.ts',
    cwd: 'server',
    env: { PORT: String(API_PORT), PUBLIC_URL: API_URL, APP_LINK_BASE: `${APP_URL}/` },
    url: `${API_URL}/health`,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
  },
  {
    command: `npx expo export --platform web && npx sirv dist --single --quiet --port ${APP_PORT}`,
    cwd: 'dev',
    env: { API_BASE_URL: API_URL, EXPO_OFFLINE: '1' },
    url: APP_URL,
    timeout: 600_000,
  },
];

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    launchOptions: {
      executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
    },
    screenshot: 'only-on-failure',
  },
  projects: [{ name: 'e2e', testMatch: '*.spec.ts' }, ...screenshotProjects],
  webServer: usesDevServers ? undefined : webServers,
});
