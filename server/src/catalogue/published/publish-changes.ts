import { isDeepStrictEqual } from 'node:util';

import { sql } from 'drizzle-orm';

import { type Database, type Queryable, runTransaction } from '../../db/database';
import {
  cataloguePendingChanges,
  cataloguePublishedItems,
  catalogueRevisions,
  catalogueValidationErrors,
} from '../../db/schema/catalogue';
import { readItems } from '../authoring/read-items';
import { getReferenceKey, groupIdsByKind, type ItemReference } from '../items';
import { parseItem } from '../validation/parse-item';
import { type ItemChange, selectValidChanges, type ValidationError } from './select-valid-changes';

/** A statement takes at most 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

function* splitIntoBatches<Row>(rows: Row[]): Iterable<Row[]> {
  for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
    yield rows.slice(start, start + INSERT_BATCH_SIZE);
  }
}

async function readChanges(transaction: Queryable, references: ItemReference[]) {
  const changes: ItemChange[] = [];
  const schemaErrors: ValidationError[] = [];
  for (const [kind, ids] of groupIdsByKind(references)) {
    const sources = await readItems(transaction, kind, ids);
    const resultsById = new Map(sources.map((source) => [source.id, parseItem(source)]));
    for (const id of ids) {
      const result = resultsById.get(id) ?? { item: null };
      if ('item' in result) changes.push({ kind, id, item: result.item });
      else schemaErrors.push(...result.issues.map((issue) => ({ kind, id, ...issue })));
    }
  }
  return { changes, schemaErrors };
}

async function validateChanges(transaction: Queryable, changes: ItemChange[]) {
  const rows = await transaction.select().from(cataloguePublishedItems);
  const publishedItems = new Map(rows.map((row) => [getReferenceKey(row), row.item]));
  return selectValidChanges(
    rows.flatMap(({ item }) => item ?? []),
    changes.filter(
      (change) =>
        !isDeepStrictEqual(change.item, publishedItems.get(getReferenceKey(change)) ?? null),
    ),
  );
}

async function writeRevision(transaction: Queryable, changes: ItemChange[]): Promise<void> {
  await transaction.insert(catalogueRevisions).values({});
  const revision = sql`(SELECT max(revision) FROM ${catalogueRevisions})`;
  for (const batch of splitIntoBatches(changes)) {
    await transaction
      .insert(cataloguePublishedItems)
      .values(batch.map((change) => ({ ...change, revision })))
      .onConflictDoUpdate({
        target: [cataloguePublishedItems.kind, cataloguePublishedItems.id],
        set: { revision: sql`excluded.revision`, item: sql`excluded.item` },
      });
  }
}

/** Validates the committed changes to the authoring tables, and publishes the valid ones. */
export function publishChanges(database: Database): Promise<void> {
  return runTransaction(database, async (transaction) => {
    // One snapshot sees all of an author's transaction or none. It starts at the first query, so
    // after the lock, which admits one instance at a time and makes revisions commit-ordered.
    await transaction.execute(sql`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ`);
    await transaction.execute(sql`LOCK TABLE ${catalogueRevisions} IN EXCLUSIVE MODE`);
    // An author's uncommitted TRUNCATE blocks reads of that table.
    await transaction.execute(sql`SET LOCAL lock_timeout = '1s'`);

    const pendingItems = await transaction.delete(cataloguePendingChanges).returning();
    if (pendingItems.length === 0) return;
    // A withheld item can become valid through a change to another item.
    const withheldItems = await transaction.delete(catalogueValidationErrors).returning();

    const references = [...pendingItems, ...withheldItems];
    const { changes, schemaErrors } = await readChanges(transaction, references);
    const { validChanges, errors } = await validateChanges(transaction, changes);

    if (validChanges.length > 0) await writeRevision(transaction, validChanges);
    for (const batch of splitIntoBatches([...schemaErrors, ...errors])) {
      await transaction.insert(catalogueValidationErrors).values(batch);
    }
  });
}
