import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Replaces the action of Android's back button while the screen has the focus. */
export function useBackButton(onPress: () => void): void {
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}
