import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ErrorNotice } from '@/components';
import { useRecordOperations } from '@/lib/learner';
import { useResumablePlacement } from '@/modules/placement';

export function NoLevelState() {
  const { t } = useTranslation('today');
  const { mutate: recordOperations, error } = useRecordOperations();
  const placementProgress = useResumablePlacement();
  const label = t(placementProgress ? 'placement.resume' : 'placement.action');

  return (
    <EmptyState
      embedded
      illustration="placement"
      title={t('placement.title')}
      message={t('placement.message')}
      action={{ label, onPress: () => router.navigate('/placement') }}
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
