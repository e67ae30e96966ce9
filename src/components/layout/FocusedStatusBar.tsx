import { useIsFocused } from 'expo-router';
import { StatusBar, type StatusBarProps } from 'expo-status-bar';

/** A screen stays mounted under the next one, so its status bar style applies only in focus. */
export function FocusedStatusBar(props: StatusBarProps) {
  return useIsFocused() ? <StatusBar {...props} /> : null;
}
