import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { openAndroidSettings, useServices } from '@/services';

import { useNotificationPermission } from '../data/use-notification-permission';

const EXACT_ALARM_SETTINGS_INTENT = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

/** expo-notifications does not report the permission, so this stays after the learner grants it. */
export function ExactAlarmNotice() {
  const { t } = useTranslation('reminders');
  const permission = useNotificationPermission();
  const { pushGateway } = useServices();
  if (!pushGateway.restrictsExactAlarms || permission !== 'granted') return null;

  return (
    <Notice
      icon={AlarmClock}
      message={t('exactAlarm.message')}
      action={{
        label: t('exactAlarm.action'),
        onPress: () => openAndroidSettings(EXACT_ALARM_SETTINGS_INTENT),
      }}
    />
  );
}
