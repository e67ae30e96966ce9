import { revokeAuthSession } from '../../accounts/auth-sessions';
import { requestAccountDeletion } from '../../accounts/deletion';
import { authorizePasswordChange, changePassword } from '../../accounts/passwords';
import { ACCOUNT_RATE_LIMITS } from '../../accounts/rate-limits';
import type { AppDependencies } from '../../dependencies';
import { createRouter } from '../../http/openapi';
import { createRateLimiter } from '../../http/rate-limiter';
import { deleteAccountRoute, setPasswordRoute, signOutRoute } from './account.routes';

export function createAccountRouter({ database }: AppDependencies) {
  const passwordChangeLimiter = createRateLimiter(database, ACCOUNT_RATE_LIMITS.passwordChange);
  const router = createRouter();

  router.openapi(signOutRoute, async (context) => {
    await revokeAuthSession(database, context.var.authSession);
    return context.body(null, 204);
  });

  router.openapi(setPasswordRoute, async (context) => {
    const { authSession } = context.var;
    const { password, currentPassword } = context.req.valid('json');
    await passwordChangeLimiter.consume(authSession.userId);
    await authorizePasswordChange(database, authSession, currentPassword);
    await changePassword(database, authSession, password);
    return context.body(null, 204);
  });

  router.openapi(deleteAccountRoute, async (context) => {
    await requestAccountDeletion(database, context.var.authSession.userId);
    return context.body(null, 204);
  });

  return router;
}
