import type { Scorecard } from '@caplamp/domain/scoring';
import { and, desc, eq, sql } from 'drizzle-orm';

import type { Queryable } from '../db/database';
import { RECORD_SELECTION } from '../db/learner-relations';
import { scorecards } from '../db/schema/learner-records';

export type ScorecardPosition = Pick<Scorecard, 'createdAt' | 'id'>;

export function findScorecard(
  database: Queryable,
  userId: string,
  id: string,
): Promise<Scorecard | undefined> {
  return database.query.scorecards.findFirst({
    ...RECORD_SELECTION,
    where: and(eq(scorecards.userId, userId), eq(scorecards.id, id)),
  });
}

/** Newest first. */
export function listScorecards(
  database: Queryable,
  userId: string,
  { before, limit }: { before?: ScorecardPosition; limit: number },
): Promise<Scorecard[]> {
  const { createdAt, id } = scorecards;
  return database.query.scorecards.findMany({
    ...RECORD_SELECTION,
    where: and(
      eq(scorecards.userId, userId),
      before && sql`(${createdAt}, ${id}) < (${before.createdAt}, ${before.id})`,
    ),
    orderBy: [desc(createdAt), desc(id)],
    limit,
  });
}
