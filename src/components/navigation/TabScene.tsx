import type { PropsWithChildren } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const ZERO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** The tab header and the tab bar cover the insets, so a `Screen` between them must add none. */
export function TabScene({ children }: PropsWithChildren) {
  return <SafeAreaInsetsContext value={ZERO_INSETS}>{children}</SafeAreaInsetsContext>;
}
