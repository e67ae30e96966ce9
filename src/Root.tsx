import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { FONT_ASSETS } from '@/lib/theme';
import type { Services } from '@/services';

import { AppProviders } from './AppProviders';

void SplashScreen.preventAutoHideAsync();

/** The splash screen stays until this mounts, so it covers every provider that is still loading. */
function Router() {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return <ExpoRoot context={require.context('./app', true, /\.tsx$/)} />;
}

export function Root({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <AppProviders services={services}>
      <StatusBar style="auto" />
      <Router />
    </AppProviders>
  );
}
