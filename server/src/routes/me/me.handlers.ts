import type { AppDependencies } from '../../dependencies';
import { createRouter } from '../../http/openapi';
import { loadAccountAndProfile, updateProfile } from '../../sync/profile';
import { getMeRoute, updateMeRoute } from './me.routes';

export function createMeRouter({ database }: AppDependencies) {
  const router = createRouter();

  router.openapi(getMeRoute, async (context) => {
    return context.json(await loadAccountAndProfile(database, context.var.authSession.userId), 200);
  });

  router.openapi(updateMeRoute, async (context) => {
    const { userId } = context.var.authSession;
    await updateProfile(database, userId, context.req.valid('json'));
    return context.json(await loadAccountAndProfile(database, userId), 200);
  });

  return router;
}
