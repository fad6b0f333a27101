import { DAY_MS, getZonedDate, type Schedule } from '@binnacle/protocol';
import { dateFormatter } from '../../format/formatters';

/** Indexed by `weekday % 7`. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export function getDeviceTimezone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** "America/New_York" becomes "New York time". */
export function formatTimezone(timezone: string): string {
  return `${timezone.replace(/^(?!Etc).*\//, '').replaceAll('_', ' ')} time`;
}

function formatTime(instant: Date, timeZone: string): string {
  return dateFormatter({ hour: '2-digit', minute: '2-digit', timeZone }).format(
    instant,
  );
}

/** For example "Every Monday at 07:00". Names the time zone if it is not the device's. */
export function formatSchedule(schedule: Schedule): string {
  const { recurrence, timeOfDay, timezone, weekday, dayOfMonth } = schedule;
  const frequency = {
    once: 'Once',
    daily: 'Every day',
    weekly: `Every ${WEEKDAY_NAMES[(weekday ?? 0) % 7]}`,
    monthly: `Monthly on day ${dayOfMonth}`,
  }[recurrence];
  const time = formatTime(new Date(`2000-01-01T${timeOfDay}:00Z`), 'UTC');
  const zoneSuffix =
    timezone === getDeviceTimezone() ? '' : `, ${formatTimezone(timezone)}`;
  return `${frequency} at ${time}${zoneSuffix}`;
}

const RELATIVE_DAY_NAMES: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** For example "Tomorrow at 07:00" or "Mon 11 Jan at 07:00", in `timeZone`. */
export function formatRunTime(
  instant: Date,
  now: Date,
  timeZone: string,
): string {
  const runDate = new Date(getZonedDate(instant, timeZone));
  const today = new Date(getZonedDate(now, timeZone));
  const dayOffset = (runDate.getTime() - today.getTime()) / DAY_MS;
  const isThisYear = runDate.getUTCFullYear() === today.getUTCFullYear();
  const day =
    RELATIVE_DAY_NAMES[dayOffset] ??
    dateFormatter({
      weekday: 'short',
      day: 'numeric',
      month: 'short',
      year: isThisYear ? undefined : 'numeric',
      timeZone,
    }).format(instant);
  return `${day} at ${formatTime(instant, timeZone)}`;
}
