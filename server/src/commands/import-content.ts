import { importContent } from '../catalogue/import/import-content';
import { configSchema, loadConfig } from '../config';
import { createDatabase } from '../db/database';
import { createLogger } from '../logger';
import { CONTENT_DIRECTORY } from '../paths';

const config = loadConfig(configSchema.pick({ DATABASE_URL: true }));
const database = createDatabase(config.DATABASE_URL, createLogger('warn'));
const result = await importContent(database, process.argv[2] ?? CONTENT_DIRECTORY);
await database.$client.end();

console.log(`Files imported: ${result.importedFileCount}. Removed: ${result.removedFileCount}.`);
for (const file of result.skippedFiles) console.log(`${file}: skipped; an author edited this item`);
for (const error of result.errors) console.error(error);
if (result.errors.length > 0) process.exitCode = 1;
