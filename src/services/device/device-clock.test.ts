import { getCalendars } from 'expo-localization';

import { deviceClock } from './device-clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

it('follows a time zone change without a relaunch', () => {
  getCalendars.mockReturnValue([{ timeZone: 'America/Santiago' }]);
  deviceClock.getTimeZone();
  getCalendars.mockReturnValue([{ timeZone: 'Australia/Perth' }]);

  expect(deviceClock.getTimeZone()).toBe('Australia/Perth');
});

it('uses UTC when the phone reports no time zone', () => {
  getCalendars.mockReturnValue([{ timeZone: null }]);
  expect(deviceClock.getTimeZone()).toBe('UTC');
});
