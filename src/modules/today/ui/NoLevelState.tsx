import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ErrorNotice } from '@/components';
import { useRecordOperations } from '@/lib/learner';

export function NoLevelState() {
  const { t } = useTranslation('today');
  const { mutate: recordOperations, error } = useRecordOperations();

  return (
    <EmptyState
      embedded
      illustration="placement"
      title={t('placement.title')}
      message={t('placement.message')}
      action={{ label: t('placement.action'), onPress: () => router.navigate('/placement') }}
    >
      <Button
        compact
        variant="text"
        label={t('placement.skip')}
        onPress={() => recordOperations([{ type: 'skip_placement' }])}
      />
      <ErrorNotice error={error} />
    </EmptyState>
  );
}
