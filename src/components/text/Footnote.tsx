import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Row } from '../layout/Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import type { ContentColor } from './use-content-color';

interface FootnoteProps extends Pick<ViewProps, 'accessible' | 'role'> {
  icon: LucideIcon;
  text: string;
  color?: ContentColor;
}

export function Footnote({ icon, text, color = 'muted', ...viewProps }: FootnoteProps) {
  return (
    <Row gap="sm" align="flex-start" {...viewProps}>
      <View style={styles.icon}>
        <Icon icon={icon} color={color} size={16} />
      </View>
      <Text variant="bodyMedium" color={color}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Centers the icon on the first line of the text.
  icon: { paddingTop: 2 },
});
