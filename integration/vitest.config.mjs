import { fileURLToPath } from 'node:url';

const resolvePath = (path) => fileURLToPath(new URL(path, import.meta.url));

// These tests import both the app and the server. They run on the server's Vitest and fixtures.
export default {
  cacheDir: '../node_modules/.vite',
  resolve: { alias: { '@': resolvePath('../src'), '@dev': resolvePath('../dev') } },
  test: {
    globals: true,
    globalSetup: '../server/test/global-setup.ts',
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
};
