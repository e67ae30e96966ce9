import { Stack } from 'expo-router';

import { useAuthState } from '@/lib/auth';
import { LearnerProvider } from '@/modules/sync';

export default function PrivateLayout() {
  const account = useAuthState().data?.authSession?.account;
  if (!account) return null;

  return (
    <LearnerProvider account={account}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </LearnerProvider>
  );
}
