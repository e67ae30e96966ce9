import { useTranslation } from 'react-i18next';

import { Card, Column, ProgressBar, Row, Text } from '@/components';
import { SpotIllustration } from '@/components/illustrations';

import { countMasteredPhrases, type SafetyPhrase } from '../logic/safety-phrases';

export function MasterySummary({ phrases }: { phrases: SafetyPhrase[] }) {
  const { t } = useTranslation('drill');
  const masteredCount = countMasteredPhrases(phrases);
  const label = t('phrases.counts', { masteredCount, phraseCount: phrases.length });

  return (
    <Card tone="success">
      <Row gap="md">
        <SpotIllustration name="shield" size={64} />
        <Column flex={1}>
          <Text variant="titleMedium">{label}</Text>
          <Text variant="bodyMedium" color="muted">
            {t('summary.message')}
          </Text>
        </Column>
      </Row>
      <ProgressBar progress={masteredCount / phrases.length} label={label} />
    </Card>
  );
}
