import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { DevicePushGateway } from './device-push-gateway';

const mockScheduledRequests = new Map();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: async () => mockScheduledRequests.clear(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: async (request) =>
    mockScheduledRequests.set(request.identifier, request),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const CONTENT = { title: 'Title', body: 'Body', channelName: 'Daily reminder' };

/** The responses of the library's native permission modules. */
const PERMISSION_RESPONSES = {
  granted: { status: 'granted', granted: true, canAskAgain: true },
  iosNotAsked: { status: 'undetermined', granted: false, canAskAgain: true },
  iosRefused: { status: 'denied', granted: false, canAskAgain: false },
  androidNotAskedOrRefusedOnce: { status: 'denied', granted: false, canAskAgain: true },
  androidSwitchedOff: { status: 'denied', granted: true, canAskAgain: true },
};

let gateway;

function createTapResponse(date) {
  return { notification: { date, request: { identifier: 'reminder-1' } } };
}

function emitTapResponse(response) {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

function getScheduledTriggers() {
  return [...mockScheduledRequests.values()].map(({ trigger }) => trigger);
}

beforeEach(async () => {
  jest.clearAllMocks();
  mockScheduledRequests.clear();
  await AsyncStorage.clear();
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);
  Notifications.getPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES.granted);
  gateway = new DevicePushGateway();
});

describe('schedule', () => {
  it('leaves Expo weekdays 2 to 6 after three saves of days 1 to 5', async () => {
    for (let saveCount = 0; saveCount < 3; saveCount += 1) {
      await new DevicePushGateway().schedule('07:30', [1, 2, 3, 4, 5], CONTENT);
    }

    const trigger = { type: 'weekly', channelId: 'reminders', hour: 7, minute: 30 };
    expect(getScheduledTriggers()).toEqual(
      [2, 3, 4, 5, 6].map((weekday) => ({ ...trigger, weekday })),
    );
  });

  it('keeps only the last of two concurrent calls', async () => {
    await Promise.all([
      gateway.schedule('07:30', [1, 2, 3], CONTENT),
      gateway.schedule('21:05', [0], CONTENT),
    ]);

    expect(getScheduledTriggers()).toMatchObject([{ weekday: 1, hour: 21, minute: 5 }]);
  });

  it('is undone by a concurrent cancel', async () => {
    await Promise.all([gateway.schedule('07:30', [1, 2, 3], CONTENT), gateway.cancel()]);

    expect(getScheduledTriggers()).toEqual([]);
  });

  it('names the channel on Android only', async () => {
    await gateway.schedule('07:30', [1], CONTENT);

    const channelNames = Notifications.setNotificationChannelAsync.mock.calls.map(
      ([, { name }]) => name,
    );
    expect(channelNames).toEqual(Platform.select({ android: ['Daily reminder'], ios: [] }));
  });
});

describe('permission', () => {
  it('gives the same installation id on every registration', async () => {
    const installationId = await gateway.register('Daily reminder');

    expect(installationId).toEqual(expect.any(String));
    expect(await new DevicePushGateway().register('Daily reminder')).toBe(installationId);
  });

  it.each(['iosNotAsked', 'androidNotAskedOrRefusedOnce'])(
    'is undetermined for %s before registration',
    async (name) => {
      Notifications.getPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES[name]);

      expect(await gateway.getPermission()).toBe('undetermined');
    },
  );

  it.each(['iosRefused', 'androidNotAskedOrRefusedOnce', 'androidSwitchedOff'])(
    'is denied for %s after registration',
    async (name) => {
      Notifications.getPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES[name]);

      expect(await gateway.register('Daily reminder')).toBeNull();
      expect(await gateway.getPermission()).toBe('denied');
    },
  );

  it('is denied by a blocked channel on Android only', async () => {
    const importance = Notifications.AndroidImportance.NONE;
    Notifications.getNotificationChannelAsync.mockResolvedValue({ importance });

    expect(await gateway.getPermission()).toBe(
      Platform.select({ android: 'denied', ios: 'granted' }),
    );
  });
});

describe('restrictsExactAlarms', () => {
  it.each([
    [33, false],
    [34, Platform.OS === 'android'],
  ])('on platform version %i is %s', (version, expected) => {
    const versionSpy = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    const { restrictsExactAlarms } = new DevicePushGateway();
    versionSpy.mockRestore();

    expect(restrictsExactAlarms).toBe(expected);
  });
});

describe('taps', () => {
  const listener = jest.fn();

  it('reports the tap that launched the app once, even if it is also emitted', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(createTapResponse(1000));

    gateway.subscribeToTaps(listener);
    expect(listener).toHaveBeenCalledTimes(1);

    emitTapResponse(createTapResponse(1000));
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('clears a handled response', () => {
    gateway.subscribeToTaps(listener);

    emitTapResponse(createTapResponse(1000));

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('reports a tap on a later delivery of the same reminder', () => {
    gateway.subscribeToTaps(listener);

    emitTapResponse(createTapResponse(1000));
    emitTapResponse(createTapResponse(2000));

    expect(listener).toHaveBeenCalledTimes(2);
  });
});
