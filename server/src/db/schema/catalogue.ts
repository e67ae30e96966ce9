import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type { AuthoredItem } from '../../catalogue/items';
import { CATALOGUE_ITEM_KINDS } from '../../catalogue/schemas/catalogue-changes';
import { timestampColumn } from './columns';

export const itemKindEnum = pgEnum('catalogue_item_kind', CATALOGUE_ITEM_KINDS);

function createReferenceColumns() {
  return { kind: itemKindEnum().notNull(), id: text('item_id').notNull() };
}

/**
 * Triggers append a row for each change to the authoring tables, and publishing deletes it. It has
 * no unique key, so one author's open transaction never blocks another's.
 */
export const cataloguePendingChanges = pgTable(
  'catalogue_pending_changes',
  createReferenceColumns(),
);

/** The items that an author has created, changed or deleted. An import skips them. */
export const catalogueAuthorEdits = pgTable(
  'catalogue_author_edits',
  createReferenceColumns(),
  (table) => [index().on(table.kind, table.id)],
);

export const catalogueImports = pgTable(
  'catalogue_imports',
  { ...createReferenceColumns(), fileHash: text().notNull() },
  (table) => [primaryKey({ columns: [table.kind, table.id] })],
);

export const catalogueRevisions = pgTable('catalogue_revisions', {
  revision: integer().primaryKey().generatedAlwaysAsIdentity(),
  /** Random, so that a cursor from another database, or from before a restore, matches nothing. */
  cursor: uuid().notNull().unique().defaultRandom(),
  publishedAt: timestampColumn()
    .notNull()
    .default(sql`now()`),
});

/** The last valid version of each item. Together the rows always pass validation. */
export const cataloguePublishedItems = pgTable(
  'catalogue_published_items',
  {
    ...createReferenceColumns(),
    revision: integer()
      .notNull()
      .references(() => catalogueRevisions.revision),
    /** Null for an item that was removed. */
    item: jsonb().$type<AuthoredItem>(),
  },
  (table) => [
    primaryKey({ columns: [table.kind, table.id] }),
    index().on(table.revision),
    index().using('gin', table.item.op('jsonb_path_ops')),
  ],
);

export const catalogueValidationErrors = pgTable('catalogue_validation_errors', {
  ...createReferenceColumns(),
  path: text().notNull(),
  message: text().notNull(),
  checkedAt: timestampColumn()
    .notNull()
    .default(sql`now()`),
});
