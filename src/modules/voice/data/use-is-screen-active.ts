import { useIsFocused } from 'expo-router';

import { useIsAppActive } from '@/lib/query';

/** False while another screen, another app or a call is in front. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}
