import type { TestProject } from 'vitest/node';

import { loadDevConfig } from '../dev/config';
import { createDatabaseIfMissing, dropDatabase } from '../dev/database-admin';
import { migrateDatabase } from '../src/db/migrate';
import { generateTestDatabaseUrl } from './database-url';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateUrl = generateTestDatabaseUrl(loadDevConfig().DATABASE_URL);
  await createDatabaseIfMissing(templateUrl);
  await migrateDatabase(templateUrl);
  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
