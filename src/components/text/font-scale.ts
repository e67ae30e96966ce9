/** Caps text in fixed chrome (headers, tabs, rings), so that content keeps room at 200% font size. */
export const MAX_CHROME_FONT_SCALE = 1.3;

/** Android's largest font scale. iOS reaches 3.6, at which a pinned footer fills the screen. */
export const MAX_FONT_SCALE = 2;
