import type { PropsWithChildren } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface TouchableProps extends AccessibilityProps, PropsWithChildren {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A pressable area whose pressed feedback is clipped to its border radius. */
export function Touchable({ onPress, children, ...touchableProps }: TouchableProps) {
  return (
    // The press event is not forwarded, so that it cannot fill an optional parameter of `onPress`.
    <TouchableRipple role="button" borderless onPress={() => onPress()} {...touchableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
