import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, useAppTheme } from '@/lib/theme';

import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Flex';

/** Without the top inset. A wrapped title makes the bar taller. */
export const HEADER_BAR_HEIGHT = 60;

export interface HeaderBarProps {
  /** Shows a back arrow. */
  onBack?: () => void;
  /** Shows a close button. */
  onClose?: () => void;
}

export function HeaderBar({ onBack, onClose, children }: PropsWithChildren<HeaderBarProps>) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const barStyle = {
    paddingTop: insets.top,
    backgroundColor: colors.surface,
    borderBottomColor: colors.outlineVariant,
  };

  return (
    <View style={[styles.bar, barStyle]}>
      <Row gap="xs" style={[styles.content, !onBack && !onClose && styles.withoutButton]}>
        {onBack && <IconButton icon={ArrowLeft} label={t('actions.back')} onPress={onBack} />}
        {onClose && <IconButton icon={X} label={t('actions.close')} onPress={onClose} />}
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  content: { minHeight: HEADER_BAR_HEIGHT, padding: SPACING.xs },
  withoutButton: { paddingLeft: SPACING.lg },
});
