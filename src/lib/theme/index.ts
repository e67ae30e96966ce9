export { AppThemeProvider, LightThemeProvider, NavigationThemeProvider } from './AppThemeProvider';
export { FONT_ASSETS, FONT_FAMILIES } from './fonts';
export { DURATIONS_MS, RADII, SPACING, TARGET_SIZES, type Spacing } from './metrics';
export { getScoreTone } from './score-tone';
export { useAppTheme, type AppTheme } from './themes';
export type { Tone } from './tones';
export { useIsWindowShort } from './use-is-window-short';
