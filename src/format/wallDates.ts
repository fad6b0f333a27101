import { WALL_DATE } from '@binnacle/protocol';
import { dateFormatter } from './formatters';

const START_OF_YEAR = '0000-01-01T00:00:00';

const MONTH = { year: 'numeric', month: 'short' } as const;
const DAY = { ...MONTH, day: 'numeric' } as const;
const MINUTE = { ...DAY, hour: '2-digit', minute: '2-digit' } as const;
const SECOND = { ...MINUTE, second: '2-digit' } as const;

const FIELDS_BY_LENGTH: Record<number, Intl.DateTimeFormatOptions> = {
  7: MONTH,
  10: DAY,
  16: MINUTE,
  19: SECOND,
};

/** A wall date as milliseconds on a clock with no time zone; NaN if it isn't one. */
export function wallTime(date: string): number {
  if (!WALL_DATE.test(date)) {
    return NaN;
  }
  const full = date + START_OF_YEAR.slice(date.length);
  const time = Date.parse(`${full}Z`);
  // Engines roll 30 February over into March.
  return new Date(time).getUTCDate() === Number(full.slice(8, 10)) ? time : NaN;
}

export function formatWallTime(
  time: number,
  fields: Intl.DateTimeFormatOptions,
): string {
  // A Gregorian month or year has no equal in another calendar.
  const options = { ...fields, timeZone: 'UTC', calendar: 'gregory' };
  return dateFormatter(options).format(time);
}

/** "2027", "Jan 2027" or "7 Jan 2027": as precise as it was given. Other text is kept. */
export function formatWallDate(date: string): string {
  const time = wallTime(date);
  const fields = FIELDS_BY_LENGTH[date.length];
  return fields && !Number.isNaN(time) ? formatWallTime(time, fields) : date;
}
