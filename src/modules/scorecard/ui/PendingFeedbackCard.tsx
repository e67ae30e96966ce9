import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Column, IconDisc, Row, Text } from '@/components';
import { useIsOnline } from '@/lib/query';
import { SPACING, useAppTheme } from '@/lib/theme';

/** The steps from a saved free-text answer to its final score. */
export function PendingFeedbackCard() {
  const { t } = useTranslation('scorecard', { keyPrefix: 'pending' });
  const { colors } = useAppTheme();
  const isOnline = useIsOnline();
  const steps = [
    { name: 'saved', icon: Check, tone: 'success' },
    { name: isOnline ? 'checking' : 'offline', icon: Clock, tone: 'warning' },
    { name: 'result', icon: Flag, tone: 'neutral' },
  ] as const;

  return (
    <Card style={styles.card}>
      {steps.map(({ name, icon, tone }, index) => {
        const hasNextStep = index < steps.length - 1;
        return (
          <Row key={name} accessible gap="md" align="stretch">
            <Column align="center">
              <IconDisc icon={icon} tone={tone} solid={tone === 'success'} size={32} />
              {hasNextStep && (
                <View style={[styles.connector, { backgroundColor: colors.outlineVariant }]} />
              )}
            </Column>
            <Column flex={1} style={hasNextStep && styles.stepText}>
              <Text variant="titleSmall">{t(`${name}.title`)}</Text>
              <Text variant="bodyMedium" color="muted">
                {t(`${name}.message`)}
              </Text>
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  connector: { flex: 1, width: 2 },
  stepText: { paddingBottom: SPACING.md },
});
