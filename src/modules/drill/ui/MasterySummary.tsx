import { useTranslation } from 'react-i18next';

import { Card, Column, ProgressBar, Row, Text } from '@/components';
import { SpotIllustration } from '@/components/illustrations';

import { countMasteredPhrases, type SafetyPhrase } from '../logic/safety-phrases';

const UNMASTERED_STATUSES = ['scheduled', 'passed'] as const;

export function MasterySummary({ phrases }: { phrases: SafetyPhrase[] }) {
  const { t } = useTranslation('drill');
  const masteredCount = countMasteredPhrases(phrases);
  const label = t('phrases.counts', { masteredCount, phraseCount: phrases.length });
  // The label's total includes these phrases, whose sections can be far down the list.
  const breakdown = UNMASTERED_STATUSES.map((status) => {
    const count = phrases.filter((phrase) => phrase.status === status).length;
    return `${t(`phrases.${status}`)}: ${count}`;
  }).join(' · ');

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
      <Text variant="bodyMedium" color="muted">
        {breakdown}
      </Text>
    </Card>
  );
}
