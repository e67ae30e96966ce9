// `npm run test:voice`: the end-to-end setup, with PocketSphinx as the server's transcriber.
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import { usesDevServers } from '../support/addresses';

const POCKETSPHINX_PORT = 3200;
const TRANSCRIBER_URL = `http://127.0.0.1:${POCKETSPHINX_PORT}/v1`;
const ROOT_DIRECTORY = path.join(__dirname, '../..');

const appServers = [baseConfig.webServer ?? []].flat().map((server) => ({
  ...server,
  cwd: path.join(ROOT_DIRECTORY, server.cwd ?? ''),
  env: { ...server.env, TRANSCRIBER_URL },
}));

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  projects: [{ name: 'speech', testMatch: '*.speech.ts' }],
  webServer: [
    {
      command: 'npm run dev:pocketsphinx',
      cwd: path.join(ROOT_DIRECTORY, 'server'),
      port: POCKETSPHINX_PORT,
      reuseExistingServer: usesDevServers,
    },
    ...appServers,
  ],
});
