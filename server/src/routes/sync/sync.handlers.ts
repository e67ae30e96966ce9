import { getTimestamp } from '../../clock';
import type { AppDependencies } from '../../dependencies';
import { formatValidationError } from '../../http/errors';
import { createRouter } from '../../http/openapi';
import { syncRecords } from '../../sync/sync-records';
import { operationSchema, type SyncOperation } from './schemas/operations';
import { syncEnvelopeRoute, syncRoute } from './sync.routes';

function parseOperations(values: unknown[]) {
  const operations: SyncOperation[] = [];
  const rejected: { index: number; message: string }[] = [];
  for (const [index, value] of values.entries()) {
    const result = operationSchema.safeParse(value);
    if (result.success) operations.push(result.data);
    else rejected.push({ index, message: formatValidationError(result.error) });
  }
  return { operations, rejected };
}

export function createSyncRouter({ database }: AppDependencies) {
  const router = createRouter();
  router.openAPIRegistry.registerPath(syncRoute);

  router.openapi(syncEnvelopeRoute, async (context) => {
    const { userId } = context.var.authSession;
    const body = context.req.valid('json');
    const { operations, rejected } = parseOperations(body.operations);
    const { cursor, changes } = await syncRecords(database, userId, body.cursor, operations);
    const acknowledgedIds = operations.map(({ id }) => id);
    return context.json(
      { cursor, acknowledgedIds, rejected, changes, serverTime: getTimestamp() },
      200,
    );
  });

  return router;
}
