import type { Recurrence, RunState } from '@binnacle/protocol';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../account/tables';
import { conversations } from '../conversations/tables';
import { instant } from '../db/columns';

export const scheduledTasks = pgTable(
  'scheduled_tasks',
  {
    id: uuid().primaryKey(),
    userId: owner(),
    prompt: text().notNull(),
    conversationId: uuid().references(() => conversations.id, {
      onDelete: 'set null',
    }),
    locale: text().notNull().default('en-GB'),
    createdAt: instant().notNull(),

    recurrence: text().$type<Recurrence>().notNull(),
    timeOfDay: text().notNull(),
    timezone: text().notNull(),
    weekday: integer(),
    dayOfMonth: integer(),
    date: text(),

    /** A task is active if and only if this is set. */
    nextRunAt: instant(),
    lastRunAt: instant(),
    lastRunId: uuid(),
    lastRunState: text().$type<RunState>(),
  },
  table => [
    index('scheduled_tasks_by_user').on(table.userId),
    index('scheduled_tasks_by_next_run').on(table.nextRunAt),
  ],
);

export type TaskRecord = typeof scheduledTasks.$inferSelect;
