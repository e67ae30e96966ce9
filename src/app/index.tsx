import { Redirect } from 'expo-router';

import { useAuthState } from '@/lib/auth';

export default function IndexRoute() {
  const { data: authState } = useAuthState();
  return <Redirect href={authState?.authSession ? '/today' : '/welcome'} />;
}
