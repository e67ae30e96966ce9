import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { ptBR } from 'date-fns/locale/pt-BR';
import { parseISO } from 'date-fns/parseISO';
import { setDay } from 'date-fns/setDay';
import { useTranslation } from 'react-i18next';

import { useUiLanguage } from './ui-language';

const DATE_LOCALES = { en: enGB, es, pt: ptBR };

const WEEKDAY_PATTERNS = { narrow: 'EEEEE', short: 'EEEEEE', long: 'EEEE' };

/** `isoDate` is a `Timestamp` or a `LocalDate`. Output is in the phone's time zone. */
export function useDateFormat() {
  const { t } = useTranslation();
  const locale = DATE_LOCALES[useUiLanguage()];

  /** Mines use the 24-hour clock in every language. */
  function formatTime(isoDate: string): string {
    return format(parseISO(isoDate), 'HH:mm');
  }

  function formatDate(isoDate: string): string {
    return format(parseISO(isoDate), 'PP', { locale });
  }

  function formatRelativeDate(isoDate: string): string {
    if (isToday(parseISO(isoDate))) return t('days.today');
    if (isYesterday(parseISO(isoDate))) return t('days.yesterday');
    return formatDate(isoDate);
  }

  /** `dayIndex` 0 is Sunday. */
  function formatWeekday(dayIndex: number, width: keyof typeof WEEKDAY_PATTERNS): string {
    const name = format(setDay(new Date(), dayIndex), WEEKDAY_PATTERNS[width], { locale });
    return name.charAt(0).toUpperCase() + name.slice(1);
  }

  return { formatTime, formatDate, formatRelativeDate, formatWeekday };
}
