import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { FakePushGateway } from '@dev/services/fake-push-gateway';
import { advanceTimers, renderApp } from '@dev/testing/render-app';
import { pressControl } from '@dev/testing/user-actions';

const mockWelcomeScreen = jest.fn(() => null);
jest.mock('@/modules/auth/ui/WelcomeScreen', () => ({ WelcomeScreen: () => mockWelcomeScreen() }));

const MONDAY = 1;
const WEEKDAYS = [1, 2, 3, 4, 5];
const WEEKDAY_REMINDER = { enabled: true, time: '07:30', days: WEEKDAYS, pushToken: 'phone-1' };

let pushGateway;

beforeEach(() => {
  pushGateway = new FakePushGateway();
  mockWelcomeScreen.mockClear();
});

function renderWithoutReminder() {
  return renderApp({ url: '/settings/reminders', services: { pushGateway } });
}

function renderWithReminder(url = '/settings/reminders', reminder = WEEKDAY_REMINDER) {
  return renderApp({ url, records: { reminder }, services: { pushGateway } });
}

async function setReminderEnabled(isEnabled) {
  fireEvent(screen.getByLabelText('Remind me to practise'), 'valueChange', isEnabled);
  await advanceTimers();
}

async function saveWeekdayReminder() {
  await setReminderEnabled(true);
  await pressControl(/^Reminder time/);
  await pressControl('07', 'radio');
  await pressControl(':30', 'radio');
  await pressControl('Remind me at 07:30');
  await pressControl('Weekdays');
}

async function tapMondayReminder() {
  pushGateway.fireNotification(MONDAY, '07:30');
  act(() => pushGateway.tapNotification());
  await advanceTimers();
}

function getScheduledDays() {
  return pushGateway.scheduledReminders.map(({ day }) => day);
}

it('acceptance check 10: a weekday reminder arrives on Monday at 07:30 and opens Today', async () => {
  const app = await renderApp({ services: { pushGateway } });
  await pressControl('Settings');
  await pressControl(/Daily reminder/);
  await saveWeekdayReminder();

  const notification = pushGateway.fireNotification(MONDAY, '07:30');
  act(() => pushGateway.tapNotification());
  await advanceTimers();

  expect(notification.title).toBe('Time to practise your English');
  expect(app.getPathname()).toBe('/today');
});

describe('schedule', () => {
  it('has one notification a chosen day after three saves and two launches', async () => {
    const app = await renderWithoutReminder();

    await saveWeekdayReminder();
    await saveWeekdayReminder();
    await saveWeekdayReminder();
    await app.restart();
    await app.restart();

    expect(getScheduledDays()).toEqual(WEEKDAYS);
  });

  it('follows the chosen days', async () => {
    await renderWithReminder();

    await pressControl('Monday', 'checkbox');
    await pressControl('Sunday', 'checkbox');

    expect(getScheduledDays()).toEqual([0, 2, 3, 4, 5]);
  });

  it('keeps the last day', async () => {
    await renderWithReminder('/settings/reminders', { ...WEEKDAY_REMINDER, days: [MONDAY] });

    await pressControl('Monday', 'checkbox');

    expect(screen.getByRole('alert')).toHaveTextContent(/Keep at least one day/);
    expect(getScheduledDays()).toEqual([MONDAY]);
  });

  it('is empty after the reminder is turned off', async () => {
    await renderWithReminder();

    await setReminderEnabled(false);

    expect(getScheduledDays()).toEqual([]);
  });

  it('is empty after sign-out', async () => {
    await renderWithReminder('/settings');

    await pressControl('Sign out');
    await pressControl('Sign out');

    expect(getScheduledDays()).toEqual([]);
  });

  it('is reported when the phone refuses it', async () => {
    jest.spyOn(pushGateway, 'schedule').mockRejectedValue(new Error('Failed to schedule'));

    await renderWithReminder();

    expect(screen.getByRole('alert')).toHaveTextContent(/didn’t accept the reminder/);
  });

  it('is restored on a new phone', async () => {
    await renderWithReminder('/today');

    expect(getScheduledDays()).toEqual(WEEKDAYS);
  });

  it.each(['America/Lima', 'UTC'])(
    'is renewed on resume in the time zone %s, after UTC',
    async (timeZone) => {
      const app = await renderWithReminder();
      await app.setAppActive(false);
      const callCount = pushGateway.calls.length;

      app.clock.timeZone = timeZone;
      await app.setAppActive(true);

      expect(pushGateway.calls.slice(callCount)).toEqual(['schedule']);
    },
  );

  it('is translated after a language change', async () => {
    await renderWithReminder('/settings');

    await pressControl(/Language/);
    await pressControl('Español', 'radio');

    expect(pushGateway.fireNotification(MONDAY, '07:30').title).toBe(
      'Es hora de practicar tu inglés',
    );
  });
});

describe('denied permission', () => {
  let app;

  beforeEach(async () => {
    pushGateway = new FakePushGateway('undetermined', 'denied');
    app = await renderWithoutReminder();
    await setReminderEnabled(true);
  });

  it('shows on the toggle', () => {
    expect(screen.getByText('Blocked in system settings')).toBeOnTheScreen();
  });

  it('links to the system settings', async () => {
    await pressControl('Open phone settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('is checked again on return, and the reminder then starts', async () => {
    await app.setAppActive(false);
    pushGateway.permission = 'granted';

    await app.setAppActive(true);

    expect(screen.queryByText('Blocked in system settings')).toBeNull();
    expect(getScheduledDays()).toHaveLength(7);
  });
});

describe('tap', () => {
  it('opens Today from another tab', async () => {
    const app = await renderWithReminder('/progress');

    await tapMondayReminder();

    expect(app.getPathname()).toBe('/today');
  });

  it('closes the screens above the tabs', async () => {
    const app = await renderWithReminder('/progress');
    await pressControl('Settings');
    await pressControl(/Your data/);

    await tapMondayReminder();

    expect(app.getPathname()).toBe('/today');
    expect(router.canDismiss()).toBe(false);
  });

  it('opens Today once, and never Welcome, when it launches the app', async () => {
    const app = await renderWithReminder();
    screen.unmount();
    await tapMondayReminder();

    await app.restart();

    expect(app.getPathname()).toBe('/today');
    expect(router.canGoBack()).toBe(false);
    expect(mockWelcomeScreen).not.toHaveBeenCalled();
  });
});

describe('exact alarms', () => {
  it('links to their system setting where they are restricted', async () => {
    pushGateway.restrictsExactAlarms = true;
    Linking.sendIntent.mockResolvedValue();
    await renderWithReminder();

    await pressControl('Check the setting');

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  });

  it('shows no notice where they are allowed by default', async () => {
    await renderWithReminder();

    expect(screen.queryByText('Check the setting')).toBeNull();
  });
});
