import { DAY_MS } from '@binnacle/protocol';

const LONG_DATE = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'long',
  timeZone: 'UTC',
});

export function daysAgo(days: number): Date {
  return new Date(Date.now() - days * DAY_MS);
}

/** The date so many days from today, such as "4 January 2027". */
export function day(offset: number): string {
  return LONG_DATE.format(daysAgo(-offset));
}

/** The first day of the month that is so many months from this one. */
export function monthStart(offset: number): string {
  return LONG_DATE.format(Date.UTC(year(0), new Date().getUTCMonth() + offset));
}

export function year(offset: number): number {
  return new Date().getUTCFullYear() + offset;
}
