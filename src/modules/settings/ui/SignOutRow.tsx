import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ErrorNotice, Spinner } from '@/components';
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
    // After a slow sync another sheet could be open, and iOS cannot present both.
    setIsDialogVisible(true);
    if (unsyncedCount > 0) syncOutbox();
  }

  const confirmation = {
    icon: LogOut,
    title: t('signOut.title'),
    message: t(isSyncing ? 'signOut.syncing' : 'signOut.message'),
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
        trailing={null}
        onPress={requestSignOut}
      />
      <ConfirmDialog
        {...(unsyncedCount > 0 && !isSyncing ? discardConfirmation : confirmation)}
        visible={isDialogVisible}
        cancelLabel={t('signOut.stay')}
        confirmDisabled={isSyncing}
        loading={signOut.isPending}
        onConfirm={signOut.mutate}
        onDismiss={() => setIsDialogVisible(false)}
      >
        {isSyncing && <Spinner aria-hidden />}
        <ErrorNotice error={signOut.error} />
      </ConfirmDialog>
    </>
  );
}
