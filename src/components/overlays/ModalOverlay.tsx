import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { SPACING, useAppTheme } from '@/lib/theme';

export interface OverlayProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  /** Called on a tap outside, on Android's back button and on VoiceOver's escape gesture. */
  onDismiss: () => void;
}

/** A native modal confines screen-reader focus and, unlike Paper's Portal, keeps React context. */
export function ModalOverlay({
  visible,
  title,
  onDismiss,
  justify,
  children,
}: OverlayProps & { justify: 'center' | 'flex-end' }) {
  const { colors } = useAppTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      visible={visible}
      onRequestClose={onDismiss}
    >
      <SafeAreaProvider style={{ backgroundColor: colors.backdrop }}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <SafeAreaView
            edges={['top']}
            onAccessibilityEscape={onDismiss}
            style={[styles.content, { justifyContent: justify }]}
          >
            <View
              onStartShouldSetResponder={() => true}
              onResponderRelease={() => onDismiss()}
              style={StyleSheet.absoluteFill}
            />
            {children}
          </SafeAreaView>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, paddingTop: SPACING.xxl },
});
