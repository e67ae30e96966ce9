import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING, TARGET_SIZES, useAppTheme, type AppTheme, type Tone } from '@/lib/theme';

import { Row } from '../layout/Flex';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { useContentColor } from '../text/use-content-color';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'text';

/** The button of a component that offers one action. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  tone?: Tone;
  icon?: LucideIcon;
  /** 48 dp high instead of 56 dp. */
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

function getVariantStyle({ colors, tones }: AppTheme, variant: ButtonVariant, tone: Tone) {
  const variantStyles: Record<ButtonVariant, ViewStyle> = {
    primary: { backgroundColor: tones[tone].solid },
    secondary: { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 1 },
    tinted: { backgroundColor: tones[tone].tint },
    text: { minHeight: TARGET_SIZES.minimum, paddingHorizontal: SPACING.md },
  };
  return variantStyles[variant];
}

/** Replaces Paper's Button, which truncates its label to one line at a large font size. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  tone = 'success',
  icon,
  compact = false,
  loading = false,
  disabled = false,
  'aria-label': ariaLabel,
  style,
}: ButtonProps) {
  const theme = useAppTheme();
  const enabledColor = variant === 'primary' ? 'onSolid' : tone;
  const color = disabled ? 'muted' : enabledColor;
  const spinnerColor = useContentColor(color);
  const isFilled = variant === 'primary' || variant === 'tinted';

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[
        styles.button,
        compact && styles.compact,
        getVariantStyle(theme, variant, tone),
        disabled && isFilled && { backgroundColor: theme.colors.surfaceDisabled },
        style,
      ]}
    >
      <Row gap="sm" justify="center">
        {loading && <ActivityIndicator aria-hidden color={spinnerColor} />}
        {icon && !loading && <Icon icon={icon} color={color} />}
        <Text variant="labelLarge" color={color} align="center">
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET_SIZES.primary,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  compact: { minHeight: TARGET_SIZES.minimum },
});
