/** Caps text in fixed chrome (headers, tabs, rings), so that content keeps room at 200% font size. */
export const MAX_CHROME_FONT_SCALE = 1.3;
