/** A calendar date in the learner's time zone, formatted `YYYY-MM-DD`. */
export type LocalDate = string;

/** A UTC instant in the format of `Date.prototype.toISOString`, so string order is time order. */
export type Timestamp = string;

const MILLISECONDS_PER_DAY = 86_400_000;
const MAX_UTC_OFFSET_MS = 14 * 3_600_000;

export function addDaysToTimestamp(timestamp: Timestamp, dayCount: number): Timestamp {
  return new Date(Date.parse(timestamp) + dayCount * MILLISECONDS_PER_DAY).toISOString();
}

export function addDaysToLocalDate(localDate: LocalDate, dayCount: number): LocalDate {
  return addDaysToTimestamp(`${localDate}T00:00:00.000Z`, dayCount).slice(0, 10);
}

/** The latest date that any time zone has reached at `timestamp`. */
export function getMaxLocalDate(timestamp: Timestamp): LocalDate {
  return new Date(Date.parse(timestamp) + MAX_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

/** Constructing a formatter costs far more than using one, most of all in Hermes. */
const dateFormattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

export function getLocalDate(instant: Date, timeZone: string): LocalDate {
  const formatter =
    dateFormattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dateFormattersByTimeZone.set(timeZone, formatter);
  const [month, day, year] = formatter.format(instant).split('/');
  return `${year}-${month}-${day}`;
}
