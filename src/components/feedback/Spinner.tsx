import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { useAppTheme } from '@/lib/theme';

export function Spinner(props: ActivityIndicatorProps) {
  const { colors } = useAppTheme();
  return <ActivityIndicator color={colors.primary} {...props} />;
}
