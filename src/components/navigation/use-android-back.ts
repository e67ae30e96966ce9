import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen is focused, Android's back button calls `onBack` instead of navigating. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!onBack || !isFocused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onBack]);
}
