import { z } from '@hono/zod-openapi';

import type { ScorecardPosition } from '../../sync/scorecards';
import { timestampSchema } from '../sync/schemas/common';

const SEPARATOR = '_';

export function formatScorecardCursor({ createdAt, id }: ScorecardPosition): string {
  return [createdAt, id].join(SEPARATOR);
}

export const scorecardCursorSchema = z
  .string()
  .transform((cursor) => cursor.split(SEPARATOR))
  .pipe(z.tuple([timestampSchema, z.uuid()]))
  .transform(([createdAt, id]): ScorecardPosition => ({ createdAt, id }));
