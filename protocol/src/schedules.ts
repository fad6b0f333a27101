import * as z from 'zod';
import {
  idSchema,
  instantSchema,
  localeSchema,
  textSchema,
  timezoneSchema,
} from './common';
import { toolPermissionSchema } from './permissions';
import { runStateSchema } from './runState';

export const MAX_TASK_PROMPT_LENGTH = 2000;
export const MAX_DAY_OF_MONTH = 28;
/** Android keeps at most 50 pending notification triggers, and each task uses one. */
export const MAX_TASKS_PER_USER = 50;
/** The error code for a change whose `basePrompt` is out of date. */
export const TASK_CONFLICT_CODE = 'task_conflict';
// Keeps nextRunAt within four-digit years in every time zone.
const MAX_DATE = '9998-12-31';

const recurrenceSchema = z.enum(['once', 'daily', 'weekly', 'monthly']);
export type Recurrence = z.infer<typeof recurrenceSchema>;

const scheduleSchema = z.object({
  recurrence: recurrenceSchema,
  /** HH:mm in `timezone`. */
  timeOfDay: z.iso.time({ precision: -1, error: 'Choose a time.' }),
  timezone: z.string(),
  /** For `weekly`. As in cron, Monday is 1 and Sunday is 0 or 7. */
  weekday: z.int('Choose a day of the week.').min(0).max(7).nullish(),
  /** For `monthly`. */
  dayOfMonth: z
    .int(`Choose a day from 1 to ${MAX_DAY_OF_MONTH}.`)
    .min(1)
    .max(MAX_DAY_OF_MONTH)
    .nullish(),
  /** For `once`. Defaults to the next date on which `timeOfDay` occurs. */
  date: z.iso
    .date('Choose a date.')
    .refine(date => date <= MAX_DATE, 'Choose an earlier date.')
    .nullish(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const scheduledTaskSchema = scheduleSchema.extend({
  id: idSchema,
  userId: idSchema,
  prompt: z.string(),
  /** Null after the target conversation was deleted, which pauses the task. */
  conversationId: idSchema.nullable(),
  active: z.boolean(),
  /** Null while the task is inactive. */
  nextRunAt: instantSchema.nullable(),
  lastRunAt: instantSchema.nullable(),
  /** Null unless the last run completed or failed. */
  lastStatus: z.enum(['ok', 'failed']).nullable(),
  lastRunState: runStateSchema.nullable(),
  createdAt: instantSchema,
});
export type ScheduledTask = z.infer<typeof scheduledTaskSchema>;

const taskInputSchema = scheduleSchema.extend({
  prompt: textSchema(MAX_TASK_PROMPT_LENGTH)
    .trim()
    .min(1, 'Say what the assistant should do.'),
  /** Null creates a conversation for the task, which is the default for a new task. */
  conversationId: idSchema.nullish(),
  timezone: timezoneSchema,
  locale: localeSchema.optional(),
  active: z.boolean().optional(),
});

export const newTaskSchema = taskInputSchema.extend({
  /** A client-generated id makes the request idempotent. */
  id: idSchema.optional(),
});
export type NewTask = z.infer<typeof newTaskSchema>;

export const taskChangeSchema = taskInputSchema.partial().extend({
  /** The prompt that `prompt` was edited from. If the stored one differs, the change is refused. */
  basePrompt: textSchema(MAX_TASK_PROMPT_LENGTH).optional(),
});
export type TaskChange = z.infer<typeof taskChangeSchema>;

export const taskPlanSchema = z.object({
  /** The tools that the planner selects for the task's prompt. */
  tools: z.array(toolPermissionSchema),
  /** The planner's clarifying question, if the prompt is too vague to plan. */
  question: z.string().optional(),
});
export type TaskPlan = z.infer<typeof taskPlanSchema>;
