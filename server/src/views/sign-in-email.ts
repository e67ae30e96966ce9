import type { UiLanguage } from '@caplamp/domain/common';
import { html } from 'hono/html';

import type { MailMessage } from '../gateways/mailer';
import { SIGN_IN_TRANSLATIONS } from './sign-in-translations';
import { COLORS, FONT_FAMILY } from './theme';

interface SignInEmailProps {
  email: string;
  language: UiLanguage;
  code: string;
  link: string;
}

/** Uses tables and inline styles, because mail clients ignore most other layout. */
function renderHtml({ language, code, link }: SignInEmailProps) {
  const strings = SIGN_IN_TRANSLATIONS[language];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${strings.emailTitle}</title>
      </head>
      <body style="margin:0;padding:24px 16px;background:${COLORS.page}">
        <table
          role="presentation"
          align="center"
          cellpadding="0"
          cellspacing="0"
          style="width:100%;max-width:480px;font:16px/24px ${FONT_FAMILY};color:${COLORS.text}"
        >
          <tr>
            <td
              style="padding:24px;border-radius:16px 16px 0 0;background:${COLORS.heroStart};color:${COLORS.card}"
            >
              <div style="font-size:24px;line-height:32px;font-weight:700">Caplamp</div>
              ${strings.tagline}
            </td>
          </tr>
          <tr>
            <td
              style="padding:24px;border:1px solid ${COLORS.border};border-top:0;border-radius:0 0 16px 16px;background:${COLORS.card}"
            >
              <h1 style="margin:0 0 8px;font-size:20px">${strings.emailTitle}</h1>
              <p style="margin:0 0 12px">${strings.enterCode}</p>
              <p
                style="margin:0 0 24px;padding:24px 0;border-radius:12px;background:${COLORS.primaryTint};color:${COLORS.heroStart};font-size:36px;font-weight:700;letter-spacing:8px;text-align:center"
              >
                ${code}
              </p>
              <p style="margin:0 0 12px">${strings.openLink}</p>
              <a
                href="${link}"
                style="display:block;padding:16px;border-radius:12px;background:${COLORS.primary};color:${COLORS.card};font-weight:600;text-align:center;text-decoration:none"
                >${strings.openApp}</a
              >
              <p
                style="margin:24px 0 0;font-size:14px;line-height:20px;color:${COLORS.secondaryText}"
              >
                ${strings.expiry} ${strings.unrequested}
              </p>
            </td>
          </tr>
        </table>
      </body>
    </html>`;
}

export async function renderSignInEmail(props: SignInEmailProps): Promise<MailMessage> {
  const { email, language, code, link } = props;
  const strings = SIGN_IN_TRANSLATIONS[language];
  const paragraphs = [
    strings.emailTitle,
    `${strings.enterCode}\n${code}`,
    `${strings.openLink}\n${link}`,
    `${strings.expiry} ${strings.unrequested}`,
  ];
  return {
    to: email,
    subject: strings.emailSubject(code),
    text: paragraphs.join('\n\n'),
    html: (await renderHtml(props)).toString(),
  };
}
