import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { configureFonts } from 'react-native-paper';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

/** Each weight is its own family. Setting `fontWeight` makes Android fall back to the system font. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

function createTypeStyle(
  weight: keyof typeof FONT_FAMILIES,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) {
  const fontFamily = FONT_FAMILIES[weight];
  return { fontFamily, fontWeight: '400', fontSize, lineHeight, letterSpacing } as const;
}

export const FONTS = {
  ...configureFonts({ config: { fontFamily: FONT_FAMILIES.regular } }),
  displayLarge: createTypeStyle('extraBold', 56, 64, -1),
  displayMedium: createTypeStyle('extraBold', 40, 48, -0.5),
  displaySmall: createTypeStyle('extraBold', 34, 42, -0.5),
  headlineLarge: createTypeStyle('extraBold', 30, 38, -0.3),
  headlineMedium: createTypeStyle('extraBold', 26, 32, -0.2),
  headlineSmall: createTypeStyle('extraBold', 24, 30, -0.2),
  titleLarge: createTypeStyle('bold', 20, 28),
  titleMedium: createTypeStyle('bold', 18, 24),
  titleSmall: createTypeStyle('semiBold', 16, 22),
  bodyLarge: createTypeStyle('regular', 16, 23),
  bodyMedium: createTypeStyle('regular', 14, 20),
  bodySmall: createTypeStyle('regular', 12, 16),
  labelLarge: createTypeStyle('semiBold', 16, 22),
  labelMedium: createTypeStyle('semiBold', 14, 20),
  labelSmall: createTypeStyle('semiBold', 12, 16),
};
