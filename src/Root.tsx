import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';

import { FONT_ASSETS } from '@/lib/theme';
import type { Services } from '@/services';

import { AppProviders } from './AppProviders';

// The root layout hides it, or the router's error boundary does.
void SplashScreen.preventAutoHideAsync();

export function Root({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <AppProviders services={services}>
      <StatusBar style="auto" />
      <ExpoRoot context={require.context('./app', true, /\.tsx$/)} />
    </AppProviders>
  );
}
