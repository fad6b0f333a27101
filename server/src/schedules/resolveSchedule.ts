import { computeNextRun, type Schedule } from '@binnacle/protocol';
import { Problem } from '../problem';

type ResolvedSchedule = Schedule & { nextRunAt: Date | null };

/** Requires the field that `recurrence` uses, and clears the others. */
function normalizeSchedule(schedule: Schedule): Schedule {
  const { recurrence, timeOfDay, timezone } = schedule;
  const { weekday = null, dayOfMonth = null, date = null } = schedule;
  if (recurrence === 'weekly' && weekday === null) {
    throw new Problem('invalid_schedule', 'Choose a day of the week.');
  }
  if (recurrence === 'monthly' && dayOfMonth === null) {
    throw new Problem('invalid_schedule', 'Choose a day of the month.');
  }
  return {
    recurrence,
    timeOfDay,
    timezone,
    weekday: recurrence === 'weekly' ? weekday : null,
    dayOfMonth: recurrence === 'monthly' ? dayOfMonth : null,
    date: recurrence === 'once' ? date : null,
  };
}

/** Validates `input` and returns its columns. `nextRunAt` is the first slot later than `after`. */
export function resolveSchedule(
  input: Schedule & { active: boolean },
  after: Date,
): ResolvedSchedule {
  const schedule = normalizeSchedule(input);
  if (!input.active) {
    return { ...schedule, nextRunAt: null };
  }
  const nextRunAt = computeNextRun(schedule, after);
  if (!nextRunAt) {
    throw new Problem(
      'invalid_schedule',
      'That time has passed. Choose a later one.',
    );
  }
  return { ...schedule, nextRunAt };
}
