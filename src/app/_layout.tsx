import { Stack, useSegments } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { Screen } from '@/components';
import { useAuthState } from '@/lib/auth';
import { useConnectivity } from '@/lib/sync';
import { NavigationThemeProvider } from '@/lib/theme';
import { useRestoreUiLanguage } from '@/modules/profile';

export { RecoveryScreen as ErrorBoundary } from '@/components';

/** Keeps the splash screen over the index route, which is blank until it has redirected. */
function SplashScreenEffect() {
  const isIndexRoute = useSegments().at(0) === undefined;
  useEffect(() => {
    if (!isIndexRoute) SplashScreen.hide();
  }, [isIndexRoute]);
  return null;
}

export default function RootLayout() {
  const { data: authState } = useAuthState();
  const { isPending: isLanguagePending } = useRestoreUiLanguage();
  useConnectivity();
  // No route renders before the stored auth session is read, so Welcome never flashes.
  if (!authState || isLanguagePending) return <Screen />;

  const isSignedIn = authState.authSession !== null;
  return (
    <NavigationThemeProvider>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="index" />
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(private)" options={{ animation: 'none' }} />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(public)" options={{ animation: 'none' }} />
        </Stack.Protected>
      </Stack>
      <SplashScreenEffect />
    </NavigationThemeProvider>
  );
}
