import { memoizeByObject } from '@caplamp/domain/common';

import type { Queryable } from './database';

/** Drizzle binds a prepared query to one pool or connection; this builds it once for each. */
export function definePreparedQuery<Query extends object>(
  prepareQuery: (database: Queryable) => Query,
): (database: Queryable) => Query {
  return memoizeByObject(prepareQuery);
}
