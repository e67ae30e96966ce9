import { REQUEST_REPEAT_INTENT } from '@caplamp/domain/intent';

import { findViolatedRuleIds } from '../../answers/check-safety';
import { findRubric } from '../../answers/rubrics';
import { findAnswerNode } from '../../catalogue/published/find-published';
import type { AppDependencies } from '../../dependencies';
import { ApiError } from '../../http/errors';
import { createRouter } from '../../http/openapi';
import { createRateLimiter } from '../../http/rate-limiter';
import { loadAccountAndProfile } from '../../sync/profile';
import { checkSafetyRoute, generateFeedbackRoute, matchIntentRoute } from './ai.routes';

/** Per user. A role-play turn makes up to three requests. */
export const AI_RATE_LIMIT = { name: 'ai', maxCount: 120, windowSeconds: 60 };

export function createAiRouter({ database, languageModel }: AppDependencies) {
  const router = createRouter();
  const rateLimiter = createRateLimiter(database, AI_RATE_LIMIT);

  async function loadAnswerNode(nodeId: string) {
    const match = await findAnswerNode(database, nodeId);
    if (!match) throw new ApiError('not_found', `No published answer node has id ${nodeId}`);
    return match;
  }

  router.use('/ai/*', async (context, next) => {
    await rateLimiter.consume(context.var.authSession.userId);
    await next();
  });

  router.openapi(checkSafetyRoute, async (context) => {
    const { userId } = context.var.authSession;
    const { nodeId, transcript } = context.req.valid('json');
    const { node, safetyRules: rules } = await loadAnswerNode(nodeId);
    const request = { userId, transcript, node, rules };
    const violatedRuleIds = await findViolatedRuleIds(languageModel, request);
    return context.json({ violatedRuleIds }, 200);
  });

  router.openapi(matchIntentRoute, async (context) => {
    const { userId } = context.var.authSession;
    const { nodeId, transcript } = context.req.valid('json');
    const { node } = await loadAnswerNode(nodeId);
    const reportedIntent = await languageModel.matchIntent({ userId, transcript, node });
    const validIntents = [...node.expectedIntents, REQUEST_REPEAT_INTENT];
    const intent = validIntents.find((validIntent) => validIntent === reportedIntent) ?? null;
    return context.json({ intent }, 200);
  });

  router.openapi(generateFeedbackRoute, async (context) => {
    const { userId } = context.var.authSession;
    const { transcript, ...reference } = context.req.valid('json');
    const rubric = await findRubric(database, reference);
    if (!rubric) {
      const message = `No published free-text question matches ${JSON.stringify(reference)}`;
      throw new ApiError('not_found', message);
    }
    const { profile } = await loadAccountAndProfile(database, userId);
    const request = { userId, transcript, rubric, language: profile.uiLanguage };
    return context.json(await languageModel.generateFeedback(request), 200);
  });

  return router;
}
