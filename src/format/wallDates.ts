import { WALL_DATE } from '@binnacle/protocol';
import { dateFormatter } from './formatters';

const DATE_LENGTH = 'YYYY-MM-DD'.length;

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
export function parseWallTime(date: string): number {
  if (!WALL_DATE.test(date)) {
    return NaN;
  }
  // A date without a time is already parsed as UTC.
  const parsed = new Date(date.length > DATE_LENGTH ? `${date}Z` : date);
  // Engines carry an out-of-range field over, such as 30 February into March.
  const isInRange =
    parsed.getUTCMonth() + 1 === Number(date.slice(5, 7) || 1) &&
    parsed.getUTCDate() === Number(date.slice(8, 10) || 1);
  return isInRange ? parsed.getTime() : NaN;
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
  const time = parseWallTime(date);
  const fields = FIELDS_BY_LENGTH[date.length];
  return fields && !Number.isNaN(time) ? formatWallTime(time, fields) : date;
}
