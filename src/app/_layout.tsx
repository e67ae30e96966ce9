import { Stack } from 'expo-router';

import { Screen } from '@/components';
import { useAuthState } from '@/lib/auth';
import { useConnectivity } from '@/lib/sync';
import { NavigationThemeProvider } from '@/lib/theme';
import { useRestoreUiLanguage } from '@/modules/profile';

export { RecoveryScreen as ErrorBoundary } from '@/components';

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
          <Stack.Screen name="(private)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(public)" />
        </Stack.Protected>
      </Stack>
    </NavigationThemeProvider>
  );
}
