import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS_MS, RADII, SPACING, useAppTheme } from '@/lib/theme';

import { IconButton } from '../controls/IconButton';
import { Column, Row } from '../layout/Flex';
import { useAnimatedProgress } from '../progress/use-animated-progress';
import { Text } from '../text/Text';
import { ModalOverlay, type OverlayProps } from './ModalOverlay';

interface BottomSheetProps extends OverlayProps {
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
}

const SLIDE_DISTANCE = 120;

function SheetPanel({ title, onDismiss, footer, children }: Omit<BottomSheetProps, 'visible'>) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const entryProgress = useAnimatedProgress(1, DURATIONS_MS.medium);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entryProgress.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <Animated.View
      style={[
        styles.panel,
        { backgroundColor: colors.surface, paddingBottom: insets.bottom },
        slideStyle,
      ]}
    >
      <Row justify="space-between" style={styles.header}>
        <Text role="heading" variant="titleLarge">
          {title}
        </Text>
        <IconButton icon={X} label={t('actions.close')} onPress={onDismiss} />
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        // A sheet of plain text has no control through which a keyboard could scroll it.
        tabIndex={0}
        contentContainerStyle={styles.section}
      >
        {children}
      </ScrollView>
      {footer && (
        <Column style={[styles.footer, { borderTopColor: colors.outlineVariant }]}>{footer}</Column>
      )}
    </Animated.View>
  );
}

export function BottomSheet({ visible, ...panelProps }: BottomSheetProps) {
  return (
    <ModalOverlay
      visible={visible}
      title={panelProps.title}
      onDismiss={panelProps.onDismiss}
      justify="flex-end"
    >
      <SheetPanel {...panelProps} />
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  header: { padding: SPACING.sm, paddingLeft: SPACING.lg, paddingTop: SPACING.md },
  section: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.md, borderTopWidth: 1 },
});
