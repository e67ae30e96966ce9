import { Linking } from 'react-native';

export function openAndroidSettings(intentAction: string): void {
  // Some manufacturers remove a settings screen.
  Linking.sendIntent(intentAction).catch(() => Linking.openSettings());
}
