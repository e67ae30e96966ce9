import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { ConfirmDialog, ErrorNotice } from '@/components';
import { useManualSync, useSyncStatus } from '@/lib/sync';
import { useSignOut } from '@/modules/auth';

import { SettingsRow } from './SettingsRow';

export function SignOutRow() {
  const { t } = useTranslation('settings');
  const { unsyncedCount } = useSyncStatus();
  const { mutate: syncOutbox, isPending: isSyncing } = useManualSync();
  const signOut = useSignOut();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function requestSignOut() {
    if (unsyncedCount === 0) setIsDialogVisible(true);
    else syncOutbox(undefined, { onSettled: () => setIsDialogVisible(true) });
  }

  const confirmation = {
    icon: LogOut,
    title: t('signOut.title'),
    message: t('signOut.message'),
    confirmLabel: t('signOut.action'),
  };
  const discardConfirmation = {
    destructive: true,
    icon: CloudOff,
    title: t('signOut.unsynced', { count: unsyncedCount }),
    message: t('signOut.unsyncedMessage'),
    confirmLabel: t('signOut.discard'),
  };

  return (
    <>
      <SettingsRow
        icon={LogOut}
        tone="neutral"
        title={t('signOut.action')}
        subtitle={isSyncing ? t('signOut.syncing') : undefined}
        trailing={isSyncing ? <ActivityIndicator aria-hidden /> : null}
        disabled={isSyncing}
        onPress={requestSignOut}
      />
      <ConfirmDialog
        {...(unsyncedCount > 0 ? discardConfirmation : confirmation)}
        visible={isDialogVisible}
        cancelLabel={t('signOut.stay')}
        loading={signOut.isPending}
        onConfirm={signOut.mutate}
        onDismiss={() => setIsDialogVisible(false)}
      >
        <ErrorNotice error={signOut.error} />
      </ConfirmDialog>
    </>
  );
}
