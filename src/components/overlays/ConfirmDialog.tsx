import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { RADII, SPACING, type Tone } from '@/lib/theme';

import { Card } from '../content/Card';
import { IconDisc } from '../content/IconDisc';
import { Button } from '../controls/Button';
import { Column } from '../layout/Flex';
import { Text } from '../text/Text';
import { ModalOverlay, type OverlayProps } from './ModalOverlay';

interface ConfirmDialogProps extends OverlayProps {
  message: string;
  icon?: LucideIcon;
  /** Defaults to the tone of the confirm button. */
  iconTone?: Tone;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  confirmDisabled?: boolean;
  /** The confirmed action is running, so the dialog cannot be dismissed. */
  loading?: boolean;
  onConfirm: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  icon,
  iconTone,
  confirmLabel,
  cancelLabel,
  destructive = false,
  confirmDisabled = false,
  loading = false,
  onConfirm,
  onDismiss,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const tone = destructive ? 'danger' : 'success';

  function dismissDialog() {
    if (!loading) onDismiss();
  }

  return (
    <ModalOverlay visible={visible} title={title} onDismiss={dismissDialog} justify="center">
      <Card padded={false} style={styles.dialog}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {icon && <IconDisc icon={icon} tone={iconTone ?? tone} />}
          <Column gap="sm">
            <Text role="heading" variant="titleLarge">
              {title}
            </Text>
            <Text color="muted">{message}</Text>
          </Column>
          {children}
          <Column gap="sm">
            <Button
              label={confirmLabel}
              tone={tone}
              loading={loading}
              disabled={confirmDisabled}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel ?? t('actions.cancel')}
              variant="secondary"
              tone="neutral"
              disabled={loading}
              onPress={onDismiss}
            />
          </Column>
        </ScrollView>
      </Card>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1, margin: SPACING.xxl, marginTop: 0, borderRadius: RADII.sheet },
  content: { gap: SPACING.lg, padding: SPACING.xxl },
});
