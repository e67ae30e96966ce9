import { renderHook } from '@testing-library/react-native';

import { FakeClock } from '@dev/services/fake-clock';
import { createFakeServices } from '@dev/services/fake-services';
import { createTestProviders } from '@dev/testing/render-with-providers';

import { setUiLanguage } from './ui-language';
import { useDateFormat } from './use-date-format';

function renderDateFormat(language, timeZone = 'UTC') {
  setUiLanguage(language);
  const clock = new FakeClock('2027-01-12T15:00:00.000Z', timeZone);
  const wrapper = createTestProviders(createFakeServices({ clock }));
  return renderHook(useDateFormat, { wrapper }).result.current;
}

it('formats a time on the 24-hour clock', () => {
  expect(renderDateFormat('en').formatTime('2027-01-12T21:05:00.000Z')).toBe('21:05');
});

it('formats a time in the time zone of the clock, not of the runtime', () => {
  const { formatTime } = renderDateFormat('en', 'Australia/Perth');
  expect(formatTime('2027-01-12T16:05:00.000Z')).toBe('00:05');
});

it('formats a local date as the start of its day', () => {
  expect(renderDateFormat('en', 'America/Lima').formatTime('2027-01-13')).toBe('00:00');
});

it('dates a timestamp in the time zone of the clock, not of the runtime', () => {
  const { formatRelativeDate } = renderDateFormat('en', 'America/Lima');
  expect(formatRelativeDate('2027-01-12T03:00:00.000Z')).toBe('Yesterday');
});

it.each([
  ['2027-01-12', 'Hoy'],
  ['2027-01-11', 'Ayer'],
  ['2027-01-10', '10\u00a0ene\u00a02027'],
])('formats the local date %s as "%s"', (localDate, expected) => {
  expect(renderDateFormat('es').formatRelativeDate(localDate)).toBe(expected);
});

it('treats day index 0 as Sunday', () => {
  expect(renderDateFormat('pt').formatWeekday(0, 'long')).toBe('Domingo');
});
