import type { UiLanguage } from '@caplamp/domain/common';
import { html, raw } from 'hono/html';

import { SIGN_IN_TRANSLATIONS } from './sign-in-translations';
import { COLORS, FONT_FAMILY } from './theme';

const STYLE_SHEET = `
  * { box-sizing: border-box; margin: 0; }
  body {
    display: flex; flex-direction: column; align-items: center; justify-content: center; gap: 24px;
    min-height: 100dvh; padding: 24px 20px; font: 16px/1.5 ${FONT_FAMILY}; text-align: center;
    background: linear-gradient(170deg, ${COLORS.heroStart} 30%, ${COLORS.heroEnd});
  }
  header { color: ${COLORS.card}; }
  header strong { display: block; font-size: 32px; line-height: 1.25; }
  main {
    display: grid; gap: 8px; width: 100%; max-width: 400px; padding: 24px; border-radius: 16px;
    background: ${COLORS.card}; color: ${COLORS.text};
  }
  h1 { font-size: 22px; }
  a {
    margin: 12px 0; padding: 16px; border-radius: 12px; font-weight: 600; text-decoration: none;
    background: ${COLORS.primary}; color: ${COLORS.card};
  }
  a:active { background: ${COLORS.heroStart}; }
  small { font-size: 14px; color: ${COLORS.secondaryText}; }
`;

const LOGO = html`<svg width="88" height="66" viewBox="0 0 64 48" aria-hidden="true">
  <path d="M9 36v-5a23 23 0 0 1 46 0v5z" fill="${COLORS.card}" />
  <rect x="27" y="4" width="10" height="10" rx="3" fill="${COLORS.card}" />
  <rect x="3" y="38" width="58" height="6" rx="3" fill="${COLORS.card}" />
  <circle
    cx="32"
    cy="24"
    r="7"
    fill="${COLORS.lamp}"
    stroke="${COLORS.heroStart}"
    stroke-width="3"
  />
</svg>`;

/** `appLink` is null when the request had no well-formed token. */
export function renderSignInPage(language: UiLanguage, appLink: string | null) {
  const strings = SIGN_IN_TRANSLATIONS[language];
  const content = appLink
    ? html`<h1>${strings.pageTitle}</h1>
        <p>${strings.pageInstruction}</p>
        <a href="${appLink}">${strings.openApp}</a>
        <small>${strings.otherDevice}</small>`
    : html`<h1>${strings.invalidLinkTitle}</h1>
        <p>${strings.invalidLinkInstruction}</p>`;

  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="${COLORS.heroStart}" />
        <meta name="robots" content="noindex" />
        <title>${strings.emailTitle}</title>
        <style>
          ${raw(STYLE_SHEET)}
        </style>
      </head>
      <body>
        <header>${LOGO}<strong>Caplamp</strong>${strings.tagline}</header>
        <main>${content}</main>
      </body>
    </html>`;
}
