import { configSchema, loadConfig } from '../config';
import { migrateDatabase } from '../db/migrate';

const config = loadConfig(configSchema.pick({ DATABASE_URL: true }));
await migrateDatabase(config.DATABASE_URL);
console.log('The database schema is up to date.');
