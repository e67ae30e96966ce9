import { UI_LANGUAGES } from '@caplamp/domain/common';

import { consumeCode, consumeLinkToken, saveEmailChallenge } from '../../accounts/email-challenges';
import { ACCOUNT_RATE_LIMITS } from '../../accounts/rate-limits';
import { generateCode, generateToken, isWellFormedToken } from '../../accounts/secrets';
import { signInWithPassword, signInWithVerifiedEmail } from '../../accounts/sign-in';
import type { AppDependencies } from '../../dependencies';
import { ApiError } from '../../http/errors';
import { createRouter } from '../../http/openapi';
import { createRateLimiter } from '../../http/rate-limiter';
import { limitByIp } from '../../middleware/limit-by-ip';
import { renderSignInEmail } from '../../views/sign-in-email';
import { renderSignInPage } from '../../views/sign-in-page';
import {
  getSignInPageRoute,
  sendEmailLinkRoute,
  signInWithPasswordRoute,
  verifyEmailRoute,
} from './auth.routes';

const SIGN_IN_PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
};

export function createAuthRouter(dependencies: AppDependencies) {
  const { database, logger, mailer, publicUrl, appLinkBase, trustedProxyCount } = dependencies;
  const ipLimiter = createRateLimiter(database, ACCOUNT_RATE_LIMITS.signInByIp);
  const emailLinkLimiter = createRateLimiter(database, ACCOUNT_RATE_LIMITS.emailLink);
  const codeLimiter = createRateLimiter(database, ACCOUNT_RATE_LIMITS.code);
  const passwordLimiter = createRateLimiter(database, ACCOUNT_RATE_LIMITS.password);
  const router = createRouter();

  for (const { path } of [sendEmailLinkRoute, verifyEmailRoute, signInWithPasswordRoute]) {
    router.use(path, limitByIp(ipLimiter, trustedProxyCount));
  }

  router.openapi(sendEmailLinkRoute, async (context) => {
    const { email, language } = context.req.valid('json');
    await emailLinkLimiter.consume(email);

    const token = generateToken();
    const code = generateCode();
    await saveEmailChallenge(database, { email, token, code });

    const link = `${publicUrl}${getSignInPageRoute.path}?language=${language}&token=${token}`;
    const message = await renderSignInEmail({ email, language, code, link });
    try {
      await mailer.send(message);
    } catch (error) {
      logger.error({ err: error }, 'Sending the sign-in e-mail failed');
      throw new ApiError('service_unavailable', 'The mail server did not accept the message');
    }
    return context.body(null, 204);
  });

  router.openapi(getSignInPageRoute, (context) => {
    const { token = '', language } = context.req.valid('query');
    const pageLanguage = UI_LANGUAGES.find((uiLanguage) => uiLanguage === language) ?? 'en';
    const appLink = isWellFormedToken(token) ? `${appLinkBase}verify?token=${token}` : null;
    return context.html(renderSignInPage(pageLanguage, appLink), 200, SIGN_IN_PAGE_HEADERS);
  });

  router.openapi(verifyEmailRoute, async (context) => {
    const body = context.req.valid('json');
    if ('code' in body) await codeLimiter.consume(body.email);

    const email =
      'code' in body
        ? await consumeCode(database, body.email, body.code)
        : await consumeLinkToken(database, body.token);
    if (!email) throw new ApiError('invalid_code', 'The code or link is wrong, expired or used');

    await Promise.all([codeLimiter.reset(email), emailLinkLimiter.reset(email)]);
    return context.json(await signInWithVerifiedEmail(database, email), 200);
  });

  router.openapi(signInWithPasswordRoute, async (context) => {
    const { email, password } = context.req.valid('json');
    await passwordLimiter.consume(email);

    const result = await signInWithPassword(database, email, password);
    if (!result) throw new ApiError('invalid_credentials', 'The e-mail or password is incorrect');

    await passwordLimiter.reset(email);
    return context.json(result, 200);
  });

  return router;
}
