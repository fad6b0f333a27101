import type { Prompt, RunState } from '@binnacle/protocol';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { owner } from '../account/tables';
import { messages } from '../conversations/tables';
import { instant } from '../db/columns';
import type { RunMemory } from '../memory/provenance';
import type { PlanOutline } from '../planning/plan';
import type { Contribution, StepRecord } from './records';

export const isActive = sql`state not in ('completed', 'failed', 'cancelled')`;

// json, not jsonb: pages and models produce characters that jsonb refuses.
export const runs = pgTable(
  'runs',
  {
    id: uuid().primaryKey(),
    userId: owner(),
    conversationId: uuid().notNull(),
    messageId: uuid()
      .notNull()
      .unique('runs_by_message')
      .references(() => messages.id, { onDelete: 'cascade' }),
    deviceId: uuid(),
    question: text().notNull(),
    timezone: text().notNull(),
    locale: text().notNull(),
    /** The task's slot, if the scheduler started this run. */
    scheduledFor: instant(),
    createdAt: instant().notNull(),

    state: text().$type<RunState>().notNull().default('queued'),
    seq: integer().notNull().default(0),
    /** Raised at each pickup, so that an earlier executor's late writes are refused. */
    epoch: integer().notNull().default(0),
    /** The last job that claimed the run. Job ids increase. */
    jobId: bigint({ mode: 'number' }).notNull().default(0),
    /** Waiting for the user, with no job and no executor. */
    parked: boolean().notNull().default(false),
    language: text().notNull().default('en'),
    /** Null until the plan is whole. */
    outline: json().$type<PlanOutline>(),
    steps: json().$type<StepRecord[]>().notNull().default([]),
    closing: json().$type<Contribution>(),
    memory: json()
      .$type<RunMemory>()
      .notNull()
      .default({ recalled: [], stated: [] }),
    allowedOnce: text().array().notNull().default([]),
    prompt: json().$type<Prompt>(),
    promptExpiresAt: instant(),
    error: text(),
  },
  table => [
    index('active_runs').on(table.userId).where(isActive),
    index('open_prompts')
      .on(table.promptExpiresAt)
      .where(sql`prompt_expires_at is not null`),
  ],
);

export type RunRecord = typeof runs.$inferSelect;
