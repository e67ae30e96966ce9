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
    background: ${COLORS.card}; color: ${COLORS.text}; text-wrap: balance;
  }
  h1 { font-size: 22px; }
  a {
    margin: 12px 0; padding: 16px; border-radius: 12px; font-weight: 600; text-decoration: none;
    background: ${COLORS.primary}; color: ${COLORS.card};
  }
  a:active { background: ${COLORS.heroStart}; }
  small { font-size: 14px; color: ${COLORS.secondaryText}; }
`;

const LOGO = html`<svg width="88" height="88" viewBox="0 0 96 96" aria-hidden="true">
  <path
    d="M25 4h46a21 21 0 0 1 21 21v33a21 21 0 0 1-21 21H44L26 92q-4 2.5-4-2V78.8A21 21 0 0 1 4 58V25A21 21 0 0 1 25 4z"
    fill="${COLORS.card}"
  />
  <path d="M21 60a27 28 0 0 1 54 0z" fill="${COLORS.primary}" />
  <rect x="42" y="29" width="12" height="20" rx="4" fill="${COLORS.decoration}" />
  <rect x="16" y="58.5" width="64" height="7.5" rx="3.75" fill="${COLORS.heroStart}" />
  <circle cx="48" cy="46" r="10" fill="${COLORS.card}" />
  <circle cx="48" cy="46" r="6.8" fill="${COLORS.lamp}" />
  <path
    d="M48 23v-7M33 26.5l-4-6M63 26.5l4-6"
    stroke="${COLORS.lamp}"
    stroke-width="3.8"
    stroke-linecap="round"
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
