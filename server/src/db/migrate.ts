import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { MIGRATIONS_DIRECTORY } from '../paths';
import { runWithClient } from './client';

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWithClient(databaseUrl, async (client) => {
    // Serializes instances that are deployed together. Disconnecting releases the lock.
    await client.query(`select pg_advisory_lock(hashtext('caplamp_migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
