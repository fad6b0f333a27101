import { dateFormatter } from './formatters';

const MINUTE = 60_000;
const DAY = 86_400_000;

const TIME = { hour: '2-digit', minute: '2-digit' } as const;

function localDay(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY;
}

/** YYYY-MM-DD, in the device's time zone. */
export function formatIsoDate(date: Date): string {
  return new Date(localDay(date) * DAY).toISOString().slice(0, 10);
}

/** "2 Jan", with the year once that alone could mean two different days. */
export function formatDay(instant: string, now: Date = new Date()): string {
  const date = new Date(instant);
  const isNear = Math.abs(localDay(now) - localDay(date)) < 180;
  return dateFormatter({
    day: 'numeric',
    month: 'short',
    year: isNear ? undefined : 'numeric',
  }).format(date);
}

/** "7 Jan 2027, 14:00", in the device's time zone. */
export function formatDateTime(instant: string): string {
  return dateFormatter({
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    ...TIME,
  }).format(new Date(instant));
}

/** For lists: "Just now", "07:00", "Yesterday", "Monday" or "2 Jan". */
export function formatRecency(instant: string, now: Date = new Date()): string {
  const date = new Date(instant);
  if (Math.abs(now.getTime() - date.getTime()) < MINUTE) {
    return 'Just now';
  }
  const daysAgo = localDay(now) - localDay(date);
  if (daysAgo === 0) {
    return dateFormatter(TIME).format(date);
  }
  if (daysAgo === 1) {
    return 'Yesterday';
  }
  return daysAgo > 1 && daysAgo < 7
    ? dateFormatter({ weekday: 'long' }).format(date)
    : formatDay(instant, now);
}
