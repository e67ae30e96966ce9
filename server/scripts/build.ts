import { rm } from 'node:fs/promises';

import { build } from 'esbuild';

import packageJson from '../package.json';

const OUTPUT_DIRECTORY = 'dist';

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/commands/*.ts'],
  entryNames: '[name]',
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  // The domain is TypeScript source and a development dependency, so it is bundled.
  external: Object.keys(packageJson.dependencies),
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  logLevel: 'info',
});
