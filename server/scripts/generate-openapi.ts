import { writeFile } from 'node:fs/promises';

import { devConfigSchema } from '../dev/config';
import { createDevDependencies } from '../dev/dependencies';
import packageJson from '../package.json';
import { createApp } from '../src/app';

const OUTPUT_URL = new URL('../openapi.json', import.meta.url);

// The pool connects on its first query, so no database is needed.
const app = createApp(createDevDependencies(devConfigSchema.parse({})));

app.openAPIRegistry.registerComponent('securitySchemes', 'bearerToken', {
  type: 'http',
  scheme: 'bearer',
});
const document = app.getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Caplamp API', version: packageJson.version },
  security: [{ bearerToken: [] }],
});

await writeFile(OUTPUT_URL, `${JSON.stringify(document, null, 2)}\n`);
