import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, Text } from '@/components';
import { SpotIllustration } from '@/components/illustrations';
import { useLearnerRecords } from '@/lib/learner';

export function PlanFinishedCard() {
  const { t } = useTranslation('today');
  const displayName = useLearnerRecords((records) => records.profile.displayName ?? '');

  return (
    <Card tone="success">
      <Column align="center" gap="xs">
        <SpotIllustration name="all_done" size={132} />
        <Text role="heading" variant="titleLarge" align="center">
          {t('finished.title', { displayName })}
        </Text>
        <Text color="muted" align="center">
          {t('finished.message')}
        </Text>
      </Column>
      <Button
        compact
        variant="secondary"
        label={t('finished.action')}
        onPress={() => router.navigate('/learn/scenarios')}
      />
    </Card>
  );
}
