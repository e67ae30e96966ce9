import type { AppDependencies } from '../../dependencies';
import { ApiError } from '../../http/errors';
import { createRouter } from '../../http/openapi';
import { findScorecard, listScorecards } from '../../sync/scorecards';
import { formatScorecardCursor } from './scorecard-cursor';
import { getScorecardRoute, listScorecardsRoute } from './scorecards.routes';

export function createScorecardsRouter({ database }: AppDependencies) {
  const router = createRouter();

  router.openapi(listScorecardsRoute, async (context) => {
    const { userId } = context.var.authSession;
    const { before, limit } = context.req.valid('query');
    // The extra row shows whether another page follows.
    const rows = await listScorecards(database, userId, { before, limit: limit + 1 });
    const scorecards = rows.slice(0, limit);
    const lastScorecard = scorecards.at(-1);
    const nextCursor =
      lastScorecard && rows.length > limit ? formatScorecardCursor(lastScorecard) : null;
    return context.json({ scorecards, nextCursor }, 200);
  });

  router.openapi(getScorecardRoute, async (context) => {
    const { id } = context.req.valid('param');
    const scorecard = await findScorecard(database, context.var.authSession.userId, id);
    if (!scorecard) throw new ApiError('not_found', `No scorecard has id ${id}`);
    return context.json(scorecard, 200);
  });

  return router;
}
