import { DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { DARK_THEME, LIGHT_THEME, type AppTheme } from './themes';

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
  return (
    <PaperProvider theme={theme}>
      <ThemeProvider value={createNavigationTheme(theme)}>{children}</ThemeProvider>
    </PaperProvider>
  );
}
