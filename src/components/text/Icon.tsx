import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useContentColor, type ContentColor } from './use-content-color';

interface IconProps {
  icon: LucideIcon;
  color?: ContentColor;
  size?: number;
}

/** Decorative: the adjacent text or the enclosing control carries the label. */
export function Icon({ icon: Glyph, color = 'muted', size = 20 }: IconProps) {
  const iconColor = useContentColor(color);
  return (
    <View aria-hidden>
      <Glyph color={iconColor} size={size} />
    </View>
  );
}
