import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Keeps the second tap of a double tap off a control that has just replaced the tapped one. */
export function DoubleTapGuard({ children }: PropsWithChildren) {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return <View style={!isEnabled && styles.disabled}>{children}</View>;
}

const styles = StyleSheet.create({
  disabled: { pointerEvents: 'none' },
});
