import { StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme';

import { Row } from '../layout/Flex';
import { Text } from '../text/Text';

export function SectionHeader({ title, detail }: { title: string; detail?: string }) {
  return (
    <Row wrap justify="space-between" style={styles.header}>
      <Text role="heading" variant="titleMedium">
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
  header: { columnGap: SPACING.md, paddingTop: SPACING.xs },
});
