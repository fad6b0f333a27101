// A local time is represented as the epoch milliseconds of the same date and time in UTC.

export const DAY_MS = 86_400_000;

const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  // Zone names are case-insensitive; normalising the key bounds the cache.
  const key = timeZone.toLowerCase();
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      day: '2-digit',
      month: '2-digit',
      year: 'numeric',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatters.set(key, formatter);
  return formatter;
}

/**
 * Converts `epochMs` to local time in `timeZone`, truncated to the minute.
 * Temporal polyfills need formatToParts(), which mislabels parts on Hermes for iOS.
 */
export function toLocalTime(epochMs: number, timeZone: string): number {
  const formatted = getFormatter(timeZone).format(epochMs);
  const [day, month, year, hour, minute] = formatted.split(/\D+/);
  // On iOS the user's 12-hour setting overrides the locale and the hourCycle option.
  const dayPeriod = /[ap]m/.exec(formatted.toLowerCase())?.[0];
  const periodStartHour = dayPeriod === 'pm' ? 12 : 0;
  return Date.UTC(
    Number(year),
    Number(month) - 1,
    Number(day),
    dayPeriod ? periodStartHour + (Number(hour) % 12) : Number(hour),
    Number(minute),
  );
}

/**
 * Converts `localTime` in `timeZone` to epoch milliseconds. A repeated local time
 * resolves to its first occurrence; a skipped one moves forward by the gap's length.
 */
export function fromLocalTime(localTime: number, timeZone: string): number {
  const applyOffsetAt = (epochMs: number): number =>
    localTime - (toLocalTime(epochMs, timeZone) - epochMs);
  const beforeTransition = applyOffsetAt(localTime - DAY_MS);
  const afterTransition = applyOffsetAt(localTime + DAY_MS);
  const exactMatch = [beforeTransition, afterTransition].find(
    epochMs => toLocalTime(epochMs, timeZone) === localTime,
  );
  return exactMatch ?? beforeTransition;
}

/** Returns the date and time of `instant` in `timeZone` as YYYY-MM-DDTHH:mm. */
export function getZonedDateTime(instant: Date, timeZone: string): string {
  const localTime = toLocalTime(instant.getTime(), timeZone);
  return new Date(localTime).toISOString().slice(0, 16);
}

/** Returns the date of `instant` in `timeZone` as YYYY-MM-DD. */
export function getZonedDate(instant: Date, timeZone: string): string {
  return getZonedDateTime(instant, timeZone).slice(0, 10);
}
