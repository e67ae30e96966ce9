import { afterAll, beforeAll, inject } from 'vitest';

import { copyDatabase, dropDatabase } from '../dev/database-admin';
import { createDatabase } from '../src/db/database';
import { createLogger } from '../src/logger';
import { generateTestDatabaseUrl } from './database-url';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** A migrated, empty database that lives as long as the enclosing file or `describe` block. */
export function useTestDatabase() {
  const templateUrl = inject('templateDatabaseUrl');
  const databaseUrl = generateTestDatabaseUrl(templateUrl);
  const database = createDatabase(databaseUrl, createLogger('silent'));

  beforeAll(() => copyDatabase(templateUrl, databaseUrl));
  afterAll(async () => {
    await database.$client.end();
    await dropDatabase(databaseUrl);
  });
  return { database, databaseUrl };
}
