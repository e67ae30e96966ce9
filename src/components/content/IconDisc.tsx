import type { LucideIcon } from 'lucide-react-native';

import { RADII, useAppTheme, type Tone } from '@/lib/theme';

import { Column } from '../layout/Flex';
import { Icon } from '../text/Icon';

interface IconDiscProps {
  icon: LucideIcon;
  tone?: Tone;
  solid?: boolean;
  /** A rounded square, for rows of settings. */
  square?: boolean;
  size?: number;
}

export function IconDisc({
  icon,
  tone = 'success',
  solid = false,
  square = false,
  size = 48,
}: IconDiscProps) {
  const { tones } = useAppTheme();
  const discStyle = {
    width: size,
    height: size,
    borderRadius: square ? RADII.control : RADII.full,
    backgroundColor: solid ? tones[tone].solid : tones[tone].tint,
  };

  return (
    <Column align="center" justify="center" style={discStyle}>
      <Icon icon={icon} color={solid ? 'onSolid' : tone} size={size / 2} />
    </Column>
  );
}
