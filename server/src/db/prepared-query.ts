import type { Queryable } from './database';
import { memoizeByObject } from './memoize';

/** Drizzle binds a prepared query to one pool or connection; this builds it once for each. */
export function definePreparedQuery<Query extends object>(
  prepareQuery: (database: Queryable) => Query,
): (database: Queryable) => Query {
  return memoizeByObject(prepareQuery);
}
