import { DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { DARK_THEME, LIGHT_THEME, useAppTheme, type AppTheme } from './themes';

function createNavigationTheme({ dark, colors }: AppTheme): Theme {
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

export function AppThemeProvider({ children }: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}

/** For a picture of a real object, whose colors do not change in dark mode. */
export function LightThemeProvider({ children }: PropsWithChildren) {
  return <PaperThemeProvider theme={LIGHT_THEME}>{children}</PaperThemeProvider>;
}

/** Belongs in the root layout: the router's container resets a theme that is provided above it. */
export function NavigationThemeProvider({ children }: PropsWithChildren) {
  return <ThemeProvider value={createNavigationTheme(useAppTheme())}>{children}</ThemeProvider>;
}
