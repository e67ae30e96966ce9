import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, TARGET_SIZES, useAppTheme, type Tone } from '@/lib/theme';

import { Icon } from '../text/Icon';
import type { ContentColor } from '../text/use-content-color';
import { Touchable } from './Touchable';

type IconButtonVariant = 'plain' | 'tinted' | 'solid' | 'surface';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  /** Colors the `tinted` and `solid` variants. */
  tone?: Tone;
  size?: keyof typeof TARGET_SIZES;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const ICON_SIZES = { minimum: 24, primary: 26, microphone: 38 };

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = 'neutral',
  size = 'minimum',
  disabled = false,
  style,
}: IconButtonProps) {
  const { colors, tones } = useAppTheme();
  const appearances: Record<IconButtonVariant, { color: ContentColor; backgroundColor?: string }> =
    {
      plain: { color: 'muted' },
      tinted: { color: tone, backgroundColor: tones[tone].tint },
      solid: { color: 'onSolid', backgroundColor: tones[tone].solid },
      surface: { color: 'default', backgroundColor: colors.surface },
    };
  const { color, backgroundColor } = appearances[variant];
  const diameter = TARGET_SIZES[size];

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        { width: diameter, height: diameter, backgroundColor },
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon icon={icon} color={color} size={ICON_SIZES[size]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
  disabled: { opacity: 0.4 },
});
