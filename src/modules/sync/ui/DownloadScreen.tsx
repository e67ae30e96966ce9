import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, Spinner } from '@/components';
import { useEndAuthSession } from '@/lib/auth';
import { useErrorMessage } from '@/lib/i18n';
import { useIsOnline } from '@/lib/query';
import { useManualSync } from '@/lib/sync';

export function DownloadScreen({ error }: { error: Error | null }) {
  const { t } = useTranslation(['common', 'errors']);
  const isOnline = useIsOnline();
  const errorMessage = useErrorMessage(error);
  const manualSync = useManualSync();
  const endAuthSession = useEndAuthSession();

  if (manualSync.isPending || (isOnline && !error)) {
    return (
      <Screen>
        <EmptyState
          illustration="download"
          title={t('download.title')}
          message={t('download.message')}
        >
          <Spinner aria-label={t('loading')} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen>
      <EmptyState
        illustration={isOnline ? 'error' : 'offline'}
        title={t('download.failed')}
        message={errorMessage ?? t('errors:unreachable')}
        action={{ label: t('actions.retry'), onPress: () => manualSync.mutate() }}
      >
        <Button
          variant="text"
          label={t('download.useAnotherAccount')}
          onPress={() => endAuthSession('account_switch')}
        />
      </EmptyState>
    </Screen>
  );
}
