import { z } from '@hono/zod-openapi';
import { desc, eq, gt, isNotNull, sql } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { definePreparedQuery } from '../../db/prepared-query';
import {
  cataloguePendingChanges,
  cataloguePublishedItems,
  catalogueRevisions,
} from '../../db/schema/catalogue';
import { toCatalogueItem } from '../items';

const getHeadQuery = definePreparedQuery((database) =>
  database
    .select({
      cursor: catalogueRevisions.cursor,
      hasPendingChanges: sql<boolean>`EXISTS (SELECT FROM ${cataloguePendingChanges})`,
    })
    .from(catalogueRevisions)
    .orderBy(desc(catalogueRevisions.revision))
    .limit(1)
    .prepare('catalogue_head'),
);

/** The latest revision's cursor, and whether authors have committed changes since. */
export async function readHead(database: Database) {
  const [head] = await getHeadQuery(database).execute();
  if (!head) throw new Error('catalogue_revisions lacks the initial row that migrations insert');
  return head;
}

export async function findRevision(database: Database, cursor: string): Promise<number | null> {
  if (!z.uuid().safeParse(cursor).success) return null;
  const [row] = await database
    .select()
    .from(catalogueRevisions)
    .where(eq(catalogueRevisions.cursor, cursor));
  return row?.revision ?? null;
}

/** What was published after `revision`, or the whole catalogue when `revision` is null. */
export async function readChangesSince(database: Database, revision: number | null) {
  const isSnapshot = revision === null;
  const rows = await database
    .select()
    .from(cataloguePublishedItems)
    .where(
      isSnapshot
        ? isNotNull(cataloguePublishedItems.item)
        : gt(cataloguePublishedItems.revision, revision),
    )
    .orderBy(cataloguePublishedItems.kind, cataloguePublishedItems.id);
  return {
    upserts: rows.flatMap(({ item }) => (item ? toCatalogueItem(item) : [])),
    deletions: rows.filter(({ item }) => !item).map(({ kind, id }) => ({ kind, id })),
    isSnapshot,
  };
}
