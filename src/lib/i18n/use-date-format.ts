import {
  addDaysToLocalDate,
  getLocalDate,
  type LocalDate,
  type Timestamp,
} from '@caplamp/domain/common';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { ptBR } from 'date-fns/locale/pt-BR';
import { parseISO } from 'date-fns/parseISO';
import { setDay } from 'date-fns/setDay';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services';

import { capitalizeText } from './capitalize-text';
import { useUiLanguage } from './ui-language';

const DATE_LOCALES = { en: enGB, es, pt: ptBR };

const WEEKDAY_PATTERNS = { narrow: 'EEEEE', short: 'EEEEEE', long: 'EEEE' };

function isTimestamp(isoDate: Timestamp | LocalDate): boolean {
  return isoDate.includes('T');
}

/** Output is in the clock's time zone, because a `Date` in Hermes keeps the zone of the launch. */
export function useDateFormat() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const locale = DATE_LOCALES[useUiLanguage()];

  function toLocalDate(isoDate: Timestamp | LocalDate): LocalDate {
    return isTimestamp(isoDate) ? getLocalDate(new Date(isoDate), clock.getTimeZone()) : isoDate;
  }

  /** Mines use the 24-hour clock in every language. A `LocalDate` means the start of that day. */
  function formatTime(isoDate: Timestamp | LocalDate): string {
    if (!isTimestamp(isoDate)) return '00:00';
    return new Intl.DateTimeFormat('en-GB', {
      timeZone: clock.getTimeZone(),
      hourCycle: 'h23',
      hour: '2-digit',
      minute: '2-digit',
    }).format(new Date(isoDate));
  }

  /** No-break spaces keep the date on one line. */
  function formatDate(isoDate: Timestamp | LocalDate): string {
    return format(parseISO(toLocalDate(isoDate)), 'PP', { locale }).replaceAll(' ', '\u00a0');
  }

  function formatRelativeDate(isoDate: Timestamp | LocalDate): string {
    const localDate = toLocalDate(isoDate);
    const today = getLocalDate(clock.getNow(), clock.getTimeZone());
    if (localDate === today) return t('days.today');
    if (localDate === addDaysToLocalDate(today, -1)) return t('days.yesterday');
    return formatDate(localDate);
  }

  /** `dayIndex` 0 is Sunday. */
  function formatWeekday(dayIndex: number, width: keyof typeof WEEKDAY_PATTERNS): string {
    const name = format(setDay(new Date(), dayIndex), WEEKDAY_PATTERNS[width], { locale });
    return capitalizeText(name);
  }

  return { formatTime, formatDate, formatRelativeDate, formatWeekday };
}
