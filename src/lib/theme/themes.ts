// Paper's Babel plugin has no mapping for MD3LightTheme or MD3DarkTheme: importing either one
// bundles every component. `DefaultTheme` is MD3LightTheme.
import { DefaultTheme, useTheme } from 'react-native-paper';

import { FONTS } from './fonts';
import { DARK_TONES, LIGHT_TONES, type Tone, type ToneColors } from './tones';

const LIGHT_PALETTE = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  divider: '#E5E7EB',
  outline: '#D1D5DB',
  text: '#1F2937',
  secondaryText: '#5F6775',
  backdrop: 'rgba(11, 18, 32, 0.55)',
  cardShadow: '0 1px 3px rgba(17, 24, 39, 0.12), 0 0 1px rgba(17, 24, 39, 0.12)',
};

const DARK_PALETTE: typeof LIGHT_PALETTE = {
  page: '#0B1220',
  card: '#1F2937',
  divider: '#374151',
  outline: '#4B5563',
  text: '#F9FAFB',
  secondaryText: '#B6BDC9',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  cardShadow: '0 1px 3px rgba(0, 0, 0, 0.4)',
};

/** The same in light and dark. */
const FIXED_COLORS = {
  onSolid: '#FFFFFF',
  heroStart: '#065F46',
  heroEnd: '#059669',
  /** A translucent disc or pill on the hero gradient. */
  heroOverlay: 'rgba(255, 255, 255, 0.16)',
  /** The lamp's yellow, on the hero gradient or the radio display. */
  highlight: '#FCD34D',
  onHighlight: '#78350F',
  radioDisplay: '#111827',
  onRadioDisplay: '#6EE7B7',
};

function createTheme(
  colorScheme: 'light' | 'dark',
  palette: typeof LIGHT_PALETTE,
  tones: Record<Tone, ToneColors>,
) {
  const { page, card, text, secondaryText } = palette;
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    fonts: FONTS,
    tones,
    cardShadow: palette.cardShadow,
    colors: {
      ...DefaultTheme.colors,
      ...FIXED_COLORS,
      primary: tones.success.text,
      onPrimary: card,
      primaryContainer: tones.success.tint,
      onPrimaryContainer: tones.success.text,
      secondary: tones.info.text,
      onSecondary: card,
      secondaryContainer: tones.info.tint,
      onSecondaryContainer: tones.info.text,
      tertiary: tones.warning.text,
      onTertiary: card,
      tertiaryContainer: tones.warning.tint,
      onTertiaryContainer: tones.warning.text,
      error: tones.danger.text,
      onError: card,
      errorContainer: tones.danger.tint,
      onErrorContainer: tones.danger.text,
      background: page,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: tones.neutral.tint,
      onSurfaceVariant: secondaryText,
      surfaceDisabled: tones.neutral.tint,
      onSurfaceDisabled: secondaryText,
      outline: palette.outline,
      outlineVariant: palette.divider,
      inverseSurface: text,
      inverseOnSurface: page,
      inversePrimary: tones.success.border,
      backdrop: palette.backdrop,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export type AppTheme = ReturnType<typeof createTheme>;

export const LIGHT_THEME = createTheme('light', LIGHT_PALETTE, LIGHT_TONES);
export const DARK_THEME = createTheme('dark', DARK_PALETTE, DARK_TONES);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
