import assert from 'node:assert/strict';

import type { z } from '@hono/zod-openapi';
import { getTableName } from 'drizzle-orm';
import pg from 'pg';
import { beforeAll, beforeEach, onTestFinished } from 'vitest';

import { ITEM_TABLES } from '../src/catalogue/authoring/item-tables';
import type { catalogueChangesSchema } from '../src/catalogue/schemas/catalogue-changes';
import { catalogueValidationErrors } from '../src/db/schema/catalogue';
import { signIn } from './accounts';
import { publishFixtureCatalogue } from './catalogue-fixtures';
import { useTestServer } from './test-server';

type CatalogueChanges = z.infer<typeof catalogueChangesSchema>;

const RESET_SQL = [
  ...Object.values(ITEM_TABLES).map((table) => `authoring.${getTableName(table)}`),
  'catalogue_author_edits',
  'catalogue_imports',
  'catalogue_published_items',
]
  .map((tableName) => `DELETE FROM ${tableName};`)
  .join('');

/** A server that starts each test with the fixture course, and a client that has downloaded it. */
export function useCatalogueContext() {
  const server = useTestServer();
  let token: string;
  let cursor = '';

  const runSql = (text: string) => server.database.$client.query(text);
  const listErrors = () => server.database.select().from(catalogueValidationErrors);

  function requestCatalogue({ since = cursor, headers = {}, instance = server } = {}) {
    const path = `/catalogue?since=${encodeURIComponent(since)}`;
    return instance.request<CatalogueChanges>('GET', path, { token, headers });
  }

  /** Requests the changes since the previous call. */
  async function pullChanges(): Promise<CatalogueChanges> {
    const { status, body } = await requestCatalogue();
    assert.equal(status, 200);
    cursor = body.cursor;
    return body;
  }

  /** A connection of its own, like a psql session, closed when the current test ends. */
  async function openConnection(): Promise<pg.Client> {
    const client = new pg.Client(server.databaseUrl);
    await client.connect();
    onTestFinished(() => client.end());
    return client;
  }

  beforeAll(async () => {
    ({ token } = await signIn(server));
  });
  beforeEach(async () => {
    await runSql(RESET_SQL);
    await publishFixtureCatalogue(server.database);
    await pullChanges();
  });

  return { server, runSql, listErrors, requestCatalogue, pullChanges, openConnection };
}
