import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Notice } from '@/components';

import { useNotificationPermission } from '../data/use-notification-permission';

/** Renders only while the notification permission is denied. */
export function BlockedNotice() {
  const { t } = useTranslation(['reminders', 'common']);
  if (useNotificationPermission() !== 'denied') return null;

  return (
    <Notice
      tone="warning"
      icon={BellOff}
      message={t('blocked.message')}
      action={{
        label: t('common:actions.openSystemSettings'),
        onPress: () => void Linking.openSettings(),
      }}
    />
  );
}
