import type { Context } from 'hono';
import { parseAccept } from 'hono/utils/accept';

import { createCursorReader } from '../../catalogue/published/cursor-reader';
import { findRevision, readChangesSince } from '../../catalogue/published/read-revisions';
import type { AppDependencies } from '../../dependencies';
import { createRouter } from '../../http/openapi';
import { getCatalogueRoute } from './catalogue.routes';
import { createSnapshotCache, SNAPSHOT_ENCODINGS } from './snapshot-cache';

function selectSnapshotEncoding(context: Context) {
  const acceptedEncodings = parseAccept(context.req.header('Accept-Encoding') ?? '');
  return SNAPSHOT_ENCODINGS.find((encoding) =>
    acceptedEncodings.some(({ type, q }) => type === encoding && q > 0),
  );
}

export function createCatalogueRouter({ database, logger }: AppDependencies) {
  const readLatestCursor = createCursorReader(database, logger);
  const getSnapshotBodies = createSnapshotCache(database);
  const router = createRouter();

  // The handler type of `router.openapi` has no room for a precompressed JSON body.
  router.openAPIRegistry.registerPath(getCatalogueRoute);
  router.get(getCatalogueRoute.path, async (context) => {
    const since = context.req.query('since') ?? '';
    // The cursor is read before the items, so a concurrent revision is sent twice and never missed.
    const cursor = await readLatestCursor();
    if (since === cursor) {
      // Compressing this reply would cost more than producing it.
      const headers = { 'Cache-Control': 'no-store, no-transform' };
      return context.json({ upserts: [], deletions: [], isSnapshot: false, cursor }, 200, headers);
    }

    const revision = await findRevision(database, since);
    const encoding = selectSnapshotEncoding(context);
    if (revision === null && encoding) {
      const bodies = await getSnapshotBodies(cursor);
      return context.body(bodies[encoding], 200, {
        'Content-Type': 'application/json',
        'Content-Encoding': encoding,
        Vary: 'Accept-Encoding',
      });
    }
    return context.json({ ...(await readChangesSince(database, revision)), cursor });
  });
  return router;
}
