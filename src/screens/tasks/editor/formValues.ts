import {
  computeNextRun,
  DAY_MS,
  getZonedDate,
  newTaskSchema,
  type NewTask,
  type Recurrence,
  type ScheduledTask,
} from '@binnacle/protocol';
import { getFieldErrors } from '../../fieldErrors';
import { getDeviceTimezone } from '../scheduleText';

/** Holds a value for every recurrence's field, so switching recurrence loses none. */
export interface TaskFormValues {
  prompt: string;
  conversationId: string | null;
  recurrence: Recurrence;
  timeOfDay: string;
  timezone: string;
  weekday: number;
  dayOfMonth: number;
  date: string;
  active: boolean;
}

export type TaskFormErrors = Partial<Record<keyof TaskFormValues, string>>;

export function createFormValues(
  task: Partial<ScheduledTask>,
  now: Date,
): TaskFormValues {
  const timezone = task.timezone ?? getDeviceTimezone();
  const tomorrow = new Date(now.getTime() + DAY_MS);
  return {
    prompt: task.prompt ?? '',
    conversationId: task.conversationId ?? null,
    recurrence: task.recurrence ?? 'daily',
    timeOfDay: task.timeOfDay ?? '08:00',
    timezone,
    weekday: (task.weekday ?? 1) % 7,
    dayOfMonth: task.dayOfMonth ?? 1,
    date: task.date ?? getZonedDate(tomorrow, timezone),
    active: task.active ?? true,
  };
}

/** Omits `date` while its field is hidden, because it may be incomplete. */
export function toTaskInput(values: TaskFormValues): NewTask {
  return {
    ...values,
    date: values.recurrence === 'once' ? values.date : null,
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
  };
}

/** `nextRunAt` is null if the task is inactive or its schedule has an error. */
export function validateForm(
  values: TaskFormValues,
  now: Date,
): { errors: TaskFormErrors; nextRunAt: Date | null } {
  const { error } = newTaskSchema.safeParse(toTaskInput(values));
  const errors: TaskFormErrors = getFieldErrors(error);
  if (!values.active || errors.date || errors.timeOfDay || errors.timezone) {
    return { errors, nextRunAt: null };
  }
  const nextRunAt = computeNextRun(values, now);
  if (!nextRunAt) {
    errors.timeOfDay = 'That time has passed.';
  }
  return { errors, nextRunAt };
}
