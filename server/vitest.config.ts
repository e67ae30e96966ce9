import { configDefaults, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The production test installs packages, so it has a command of its own.
    exclude: [...configDefaults.exclude, 'test/production/**'],
    globalSetup: './test/global-setup.ts',
    // Each worker holds up to two pools of 10, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    restoreMocks: true,
  },
});
