import { fork } from 'node:child_process';
import { once } from 'node:events';

import { loadDevConfig } from './config';
import { dropDatabase, replaceDatabaseName } from './database-admin';

// Runs the dev entry on a database of its own, which is dropped when the server stops.
const { DATABASE_URL, PORT } = loadDevConfig();
const databaseUrl = replaceDatabaseName(DATABASE_URL, `caplamp_e2e_${PORT}`);
await dropDatabase(databaseUrl);

const server = fork(new URL('main.ts', import.meta.url), {
  env: { ...process.env, DATABASE_URL: databaseUrl },
});
process.on('SIGINT', () => server.kill());
process.on('SIGTERM', () => server.kill());
await once(server, 'exit');

await dropDatabase(databaseUrl);
process.exitCode = server.exitCode ?? 0;
