import type { RateLimit } from '../http/rate-limiter';

const QUARTER_HOUR_SECONDS = 15 * 60;
const DAY_SECONDS = 24 * 60 * 60;

export const ACCOUNT_RATE_LIMITS = {
  /** High, because a whole camp signs in from one IP address at the start of a course. */
  signInByIp: { name: 'sign_in_ip', maxCount: 2000, windowSeconds: QUARTER_HOUR_SECONDS },
  emailLink: { name: 'email_link', maxCount: 5, windowSeconds: QUARTER_HOUR_SECONDS },
  /** Caps guessing across successive codes. The link is exempt, so the owner is not locked out. */
  code: { name: 'code', maxCount: 30, windowSeconds: DAY_SECONDS },
  password: { name: 'password', maxCount: 10, windowSeconds: QUARTER_HOUR_SECONDS },
  passwordChange: { name: 'password_change', maxCount: 10, windowSeconds: QUARTER_HOUR_SECONDS },
} satisfies Record<string, RateLimit>;
