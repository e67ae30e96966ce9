import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING, TARGET_SIZES } from '@/lib/theme';

import { Touchable } from '../controls/Touchable';
import { Column, Row } from '../layout/Flex';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import type { ContentColor } from '../text/use-content-color';

export interface ListRowProps {
  title: string;
  titleColor?: ContentColor;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  badges?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  badges,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} />,
  style,
  ...touchableProps
}: ListRowProps) {
  const content = (
    <Row gap="md" style={[styles.row, style]}>
      {leading}
      <Column flex={1}>
        <Text variant="titleSmall" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodyMedium" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {badges && (
          <Row wrap style={styles.badges}>
            {badges}
          </Row>
        )}
      </Column>
      {trailing}
    </Row>
  );

  if (!onPress) return content;
  return (
    <Touchable onPress={onPress} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET_SIZES.primary,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  badges: { gap: SPACING.xs, marginTop: SPACING.xs },
});
