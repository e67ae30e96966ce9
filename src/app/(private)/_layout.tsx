import { Stack } from 'expo-router';

import { useAuthState } from '@/lib/auth';
import { PasswordResetRedirect } from '@/modules/auth';
import { ProfileEffects } from '@/modules/profile';
import { ReminderEffects } from '@/modules/reminders';
import { LearnerProvider } from '@/modules/sync';

export default function PrivateLayout() {
  const account = useAuthState().data?.authSession?.account;
  if (!account) return null;

  return (
    <LearnerProvider key={account.id} account={account}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
      <ProfileEffects />
      <ReminderEffects />
      <PasswordResetRedirect />
    </LearnerProvider>
  );
}
