import { getCalendars } from 'expo-localization';

import type { Clock } from '../clock';

export const deviceClock: Clock = {
  getNow: () => new Date(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
