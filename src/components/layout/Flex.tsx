import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING, type Spacing } from '@/lib/theme';

interface ColumnProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...viewProps }: ColumnProps) {
  const layout = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify, flex };
  return <View style={[layout, style]} {...viewProps} />;
}

export function Row({
  align = 'center',
  wrap = false,
  style,
  ...columnProps
}: ColumnProps & { wrap?: boolean }) {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column align={align} style={[layout, style]} {...columnProps} />;
}
