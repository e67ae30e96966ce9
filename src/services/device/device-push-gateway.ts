import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, PushGateway, ReminderContent } from '../push-gateway';

const CHANNEL_ID = 'reminders';
const INSTALLATION_ID_KEY = 'installation-id';
const ANDROID_14_API_LEVEL = 34;

async function saveChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Android can block one channel while the app keeps its permission. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

export class DevicePushGateway implements PushGateway {
  /** From Android 14 they are denied by default, and expo-notifications sets an inexact alarm. */
  readonly restrictsExactAlarms =
    Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL;
  private lastChange: Promise<unknown> = Promise.resolve();
  private lastTapId: string | null = null;

  constructor() {
    // Without a handler, a reminder that arrives while the app is open is dropped.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
  }

  async register(channelName: string): Promise<string | null> {
    // Android 13 shows the prompt only when a channel exists.
    await saveChannel(channelName);
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    const installationId = (await AsyncStorage.getItem(INSTALLATION_ID_KEY)) ?? randomUUID();
    await AsyncStorage.setItem(INSTALLATION_ID_KEY, installationId);
    return (await this.getPermission()) === 'granted' ? installationId : null;
  }

  async getPermission(): Promise<NotificationPermission> {
    // On Android, `granted` stays true when the app's notifications are switched off.
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
    // Android 13 gives the same response before the first prompt and after the first refusal.
    const hasAsked = (await AsyncStorage.getItem(INSTALLATION_ID_KEY)) !== null;
    return canAskAgain && !hasAsked ? 'undetermined' : status;
  }

  schedule(time: string, days: number[], { title, body, channelName }: ReminderContent) {
    return this.enqueueChange(async () => {
      await saveChannel(channelName);
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const day of days) {
        await Notifications.scheduleNotificationAsync({
          identifier: `reminder-${day}`,
          content: { title, body, sound: true },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
            channelId: CHANNEL_ID,
            // Expo's weekdays are 1 to 7, from Sunday.
            weekday: day + 1,
            hour: Number(time.slice(0, 2)),
            minute: Number(time.slice(3)),
          },
        });
      }
    });
  }

  cancel() {
    return this.enqueueChange(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    });
  }

  subscribeToTaps(listener: () => void): () => void {
    const handleResponse = ({ notification }: Notifications.NotificationResponse) => {
      Notifications.clearLastNotificationResponse();
      // A tap that launches the app can arrive both as the last response and as an event.
      const tapId = `${notification.request.identifier}:${notification.date}`;
      if (tapId === this.lastTapId) return;
      this.lastTapId = tapId;
      listener();
    };

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) handleResponse(lastResponse);
    return () => subscription.remove();
  }

  /** A change takes several native calls, so two interleaved changes would leave a mix of both. */
  private enqueueChange(change: () => Promise<void>): Promise<void> {
    const result = this.lastChange.then(change);
    this.lastChange = result.catch(() => undefined);
    return result;
  }
}
