import { sql } from 'drizzle-orm';

import type { AppDependencies } from '../../dependencies';
import { createRouter } from '../../http/openapi';
import { getHealthRoute } from './health.routes';

export function createHealthRouter({ database }: AppDependencies) {
  return createRouter().openapi(getHealthRoute, async (context) => {
    await database.execute(sql`select 1`);
    return context.json({ status: 'ok' as const }, 200);
  });
}
