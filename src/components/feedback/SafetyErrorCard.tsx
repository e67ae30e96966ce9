import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, useAppTheme } from '@/lib/theme';

import { Card } from '../content/Card';
import { Column, Row } from '../layout/Flex';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

interface SafetyErrorCardProps {
  label: string;
  title: string;
  children: ReactNode;
}

export function SafetyErrorCard({ label, title, children }: SafetyErrorCardProps) {
  const { tones } = useAppTheme();

  return (
    <Card tone="danger" padded={false}>
      <Row
        accessible
        role="alert"
        gap="md"
        style={[styles.header, { backgroundColor: tones.danger.solid }]}
      >
        <Icon icon={OctagonAlert} color="onSolid" size={30} />
        <Column flex={1}>
          <Text variant="labelMedium" color="onSolid">
            {label}
          </Text>
          <Text variant="titleMedium" color="onSolid">
            {title}
          </Text>
        </Column>
      </Row>
      <Column gap="sm" style={styles.body}>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  body: { padding: SPACING.lg, paddingTop: SPACING.sm },
});
