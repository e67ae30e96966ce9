import { memoizeByObject } from '@caplamp/domain/common';
import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, type PgTable } from 'drizzle-orm/pg-core';

import type { Queryable } from './database';
import { definePreparedQuery } from './prepared-query';

/** Rows are one JSON parameter, so that one prepared statement serves every row count. */
function buildRowSource(table: PgTable): SQL {
  const columnDefinitions = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${sql.placeholder('rows')})
    as source(${sql.join(columnDefinitions, sql`, `)})`;
}

const getInsertQuery = memoizeByObject((table: PgTable) =>
  definePreparedQuery((database) =>
    database
      .insert(table)
      .select(buildRowSource(table))
      .prepare(`insert_${getTableName(table)}`),
  ),
);

const getUpsertQuery = memoizeByObject((table: PgTable) => {
  const target = getTableConfig(table).primaryKeys.flatMap(({ columns }) => columns);
  const set = Object.fromEntries(
    Object.keys(getTableColumns(table)).map((key) => [
      key,
      sql`excluded.${sql.identifier(toSnakeCase(key))}`,
    ]),
  );
  return definePreparedQuery((database) =>
    database
      .insert(table)
      .select(buildRowSource(table))
      .onConflictDoUpdate({ target, set })
      .prepare(`upsert_${getTableName(table)}`),
  );
});

export async function insertRows<Table extends PgTable>(
  database: Queryable,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  if (rows.length === 0) return;
  await getInsertQuery(table)(database).execute({ rows: JSON.stringify(rows) });
}

/** `table` must declare its key with `primaryKey({ columns })`. */
export async function upsertRows<Table extends PgTable>(
  database: Queryable,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  if (rows.length === 0) return;
  await getUpsertQuery(table)(database).execute({ rows: JSON.stringify(rows) });
}
