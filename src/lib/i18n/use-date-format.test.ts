import { renderHook } from '@testing-library/react-native';

import { setUiLanguage } from './ui-language';
import { useDateFormat } from './use-date-format';

function renderDateFormat(language) {
  setUiLanguage(language);
  return renderHook(useDateFormat).result.current;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 12, 9) }));
afterEach(() => jest.useRealTimers());

it('formats a time on the 24-hour clock', () => {
  const timestamp = new Date(2027, 0, 12, 21, 5).toISOString();
  expect(renderDateFormat('en').formatTime(timestamp)).toBe('21:05');
});

it.each([
  ['2027-01-12', 'Hoy'],
  ['2027-01-11', 'Ayer'],
  ['2027-01-10', '10 ene 2027'],
])('formats the local date %s as "%s"', (localDate, expected) => {
  expect(renderDateFormat('es').formatRelativeDate(localDate)).toBe(expected);
});

it('treats day index 0 as Sunday', () => {
  expect(renderDateFormat('pt').formatWeekday(0, 'long')).toBe('Domingo');
});
