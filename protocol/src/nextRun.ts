import type { Schedule } from './schedules';
import { DAY_MS, fromLocalTime, getZonedDate } from './zonedTime';

// From yesterday, whose slot a DST gap can move past midnight, to 31 days ahead.
const DAY_OFFSETS = Array.from({ length: 33 }, (_, index) => index - 1);

function matchesRecurrence(schedule: Schedule, localTime: number): boolean {
  const { recurrence, weekday, dayOfMonth } = schedule;
  const date = new Date(localTime);
  switch (recurrence) {
    case 'weekly':
      return date.getUTCDay() === (weekday === 7 ? 0 : weekday);
    case 'monthly':
      return date.getUTCDate() === dayOfMonth;
    default:
      return true;
  }
}

function listCandidateTimes(schedule: Schedule, after: Date): number[] {
  const { recurrence, date, timeOfDay, timezone } = schedule;
  if (recurrence === 'once' && date) {
    return [Date.parse(`${date}T${timeOfDay}:00Z`)];
  }
  const today = Date.parse(`${getZonedDate(after, timezone)}T${timeOfDay}:00Z`);
  return DAY_OFFSETS.map(offset => today + offset * DAY_MS).filter(localTime =>
    matchesRecurrence(schedule, localTime),
  );
}

/** Returns the first slot of `schedule` strictly later than `after`, or null if there is none. */
export function computeNextRun(schedule: Schedule, after: Date): Date | null {
  for (const localTime of listCandidateTimes(schedule, after)) {
    const slot = new Date(fromLocalTime(localTime, schedule.timezone));
    if (slot > after) {
      return slot;
    }
  }
  return null;
}
