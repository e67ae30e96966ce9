import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False without a network interface, and from a failed request until a probe succeeds. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
