import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer';

/** Below the app's 15 s request timeout. */
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(message) {
      await transport.sendMail({ ...message, from: fromAddress });
    },
  };
}
