import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Button, Card, Column, ErrorNotice, Notice, SectionHeader } from '@/components';
import { useDateFormat } from '@/lib/i18n';
import { useManualSync, useSyncStatus } from '@/lib/sync';
import { SPACING } from '@/lib/theme';

import { SettingsRow } from './SettingsRow';

function ManualSyncButton() {
  const { t } = useTranslation('settings');
  const { mutate, isPending, error } = useManualSync();
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        compact
        variant="tinted"
        icon={RefreshCw}
        label={t('sync.now')}
        loading={isPending}
        onPress={mutate}
      />
    </>
  );
}

export function SyncSection() {
  const { t } = useTranslation(['settings', 'common']);
  const { formatRelativeDate, formatTime } = useDateFormat();
  const { isOnline, unsyncedCount, rejectedCount, syncedAt } = useSyncStatus();
  const isSynced = unsyncedCount === 0;

  return (
    <>
      <SectionHeader title={t('sections.sync')} />
      <Card padded={false}>
        <SettingsRow
          icon={isSynced ? CloudCheck : CloudUpload}
          tone={isSynced ? 'success' : 'warning'}
          title={
            isSynced ? t('sync.upToDate') : t('common:sync.unsynced', { count: unsyncedCount })
          }
          subtitle={
            syncedAt
              ? t('sync.syncedAt', {
                  date: formatRelativeDate(syncedAt),
                  time: formatTime(syncedAt),
                })
              : undefined
          }
          badges={!isOnline && <Badge icon={CloudOff} label={t('common:sync.offline')} />}
        />
        <Column gap="md" style={styles.actions}>
          {rejectedCount > 0 && (
            <Notice tone="warning" message={t('sync.rejected', { count: rejectedCount })} />
          )}
          {/* The key clears the error of a failed attempt once any later sync succeeds. */}
          <ManualSyncButton key={syncedAt} />
        </Column>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { padding: SPACING.lg, paddingTop: 0 },
});
