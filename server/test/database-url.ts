import { randomBytes } from 'node:crypto';

import { replaceDatabaseName } from '../dev/database-admin';

/** The name is random, so that concurrent test runs can share the server of `databaseUrl`. */
export function generateTestDatabaseUrl(databaseUrl: string): string {
  return replaceDatabaseName(databaseUrl, `caplamp_test_${randomBytes(8).toString('hex')}`);
}
