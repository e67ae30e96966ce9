import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ErrorNotice, navigateBack, Screen, ScreenHeader } from '@/components';
import { useManualSync } from '@/lib/sync';

export function UnavailableStep() {
  const { t } = useTranslation(['placement', 'common']);
  const { mutate: startSync, isPending, error } = useManualSync();

  return (
    <Screen
      header={<ScreenHeader title={t('title')} onClose={navigateBack} />}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('common:actions.retry')}
            loading={isPending}
            onPress={() => startSync()}
          />
        </>
      }
    >
      <EmptyState
        illustration="download"
        title={t('unavailable.title')}
        message={t('unavailable.message')}
      />
    </Screen>
  );
}
