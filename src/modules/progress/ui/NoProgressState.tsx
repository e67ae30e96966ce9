import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components';

export function NoProgressState({ embedded }: { embedded?: boolean }) {
  const { t } = useTranslation('progress');
  return (
    <EmptyState
      embedded={embedded}
      illustration="no_progress"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: () => router.navigate('/today') }}
    />
  );
}
