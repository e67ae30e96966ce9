import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ErrorNotice } from '@/components';
import { useManualSync, useSyncStatus } from '@/lib/sync';
import { useSignOut } from '@/modules/auth';

import { SettingsRow } from './SettingsRow';

export function SignOutRow() {
  const { t } = useTranslation('settings');
  const { unsyncedCount } = useSyncStatus();
  const manualSync = useManualSync();
  const signOut = useSignOut();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function openDialog() {
    manualSync.reset();
    setIsDialogVisible(true);
  }

  function syncAndSignOut() {
    if (unsyncedCount === 0) signOut.mutate();
    else manualSync.mutate(undefined, { onSuccess: () => signOut.mutate() });
  }

  const confirmation = {
    icon: LogOut,
    title: t('signOut.title'),
    message: t('signOut.message'),
    confirmLabel: t('signOut.action'),
    onConfirm: syncAndSignOut,
  };
  const discardConfirmation = {
    destructive: true,
    icon: CloudOff,
    title: t('signOut.unsynced', { count: unsyncedCount }),
    message: t('signOut.unsyncedMessage'),
    confirmLabel: t('signOut.discard'),
    onConfirm: signOut.mutate,
  };

  return (
    <>
      <SettingsRow
        icon={LogOut}
        tone="neutral"
        title={t('signOut.action')}
        trailing={null}
        onPress={openDialog}
      />
      {/* One dialog shows both questions: iOS cannot present a modal while another one closes. */}
      <ConfirmDialog
        {...(manualSync.isError && unsyncedCount > 0 ? discardConfirmation : confirmation)}
        visible={isDialogVisible}
        cancelLabel={t('signOut.stay')}
        loading={manualSync.isPending || signOut.isPending}
        onDismiss={() => setIsDialogVisible(false)}
      >
        <ErrorNotice error={signOut.error} />
      </ConfirmDialog>
    </>
  );
}
