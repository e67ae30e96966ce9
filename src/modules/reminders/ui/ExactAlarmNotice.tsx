import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Notice } from '@/components';
import { openAndroidSettings } from '@/services';

import { useNotificationPermission } from '../data/use-notification-permission';

const ANDROID_14_API_LEVEL = 34;
const EXACT_ALARM_SETTINGS_INTENT = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

/**
 * From Android 14, exact alarms are denied by default, and expo-notifications then sets an inexact
 * one. It does not report the permission, so the notice stays after the learner has granted it.
 */
export function ExactAlarmNotice() {
  const { t } = useTranslation('reminders');
  const permission = useNotificationPermission();
  const isDeniedByDefault = Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL;
  if (!isDeniedByDefault || permission !== 'granted') return null;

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
