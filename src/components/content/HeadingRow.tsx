import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING, type Tone } from '@/lib/theme';

import { Row } from '../layout/Flex';
import { Text } from '../text/Text';

interface HeadingRowProps {
  title: string;
  /** Moves under `title` when both do not fit on one line. */
  detail?: string;
  variant: 'titleSmall' | 'titleMedium';
  tone?: Tone;
  style: StyleProp<ViewStyle>;
}

export function HeadingRow({ title, detail, variant, tone, style }: HeadingRowProps) {
  return (
    <Row wrap justify="space-between" style={[styles.row, style]}>
      <Text role="heading" variant={variant} color={tone}>
        {title}
      </Text>
      {detail ? (
        <Text variant="bodyMedium" color="muted">
          {detail}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.md },
});
