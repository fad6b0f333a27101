import {
  getZonedDate,
  type RunState,
  type ScheduledTask,
} from '@binnacle/protocol';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { UserTransaction } from '../db/userTransaction';
import { notFound } from '../problem';
import { markChanged } from '../sync/markChanged';
import { scheduledTasks, type TaskRecord } from './tables';

const STATUS_BY_RUN_STATE: Partial<
  Record<RunState, ScheduledTask['lastStatus']>
> = { completed: 'ok', failed: 'failed' };

/** A `once` task without a stored `date` reports the date of its run. */
function getRunDate(record: TaskRecord): string | null {
  const runAt = record.nextRunAt ?? record.lastRunAt;
  return record.recurrence === 'once' && !record.date && runAt
    ? getZonedDate(runAt, record.timezone)
    : record.date;
}

export function serializeTask(record: TaskRecord): ScheduledTask {
  const { nextRunAt, lastRunAt, lastRunState, createdAt } = record;
  return {
    ...record,
    date: getRunDate(record),
    active: nextRunAt !== null,
    nextRunAt: nextRunAt?.toISOString() ?? null,
    lastRunAt: lastRunAt?.toISOString() ?? null,
    lastStatus: (lastRunState && STATUS_BY_RUN_STATE[lastRunState]) ?? null,
    createdAt: createdAt.toISOString(),
  };
}

export async function listTasks(
  db: Database,
  userId: string,
): Promise<ScheduledTask[]> {
  const records = await db
    .select()
    .from(scheduledTasks)
    .where(eq(scheduledTasks.userId, userId))
    .orderBy(desc(scheduledTasks.createdAt));
  return records.map(serializeTask);
}

export async function loadTaskRecord(
  db: Database,
  userId: string,
  taskId: string,
): Promise<TaskRecord> {
  const [record] = await db
    .select()
    .from(scheduledTasks)
    .where(
      and(eq(scheduledTasks.userId, userId), eq(scheduledTasks.id, taskId)),
    );
  if (!record) {
    throw notFound('task');
  }
  return record;
}

/** Applies `values` to the user's tasks that match `condition`, and marks them for sync. */
export async function updateTaskRecords(
  scope: UserTransaction,
  condition: SQL,
  values: Partial<TaskRecord>,
): Promise<TaskRecord[]> {
  const records = await scope.tx
    .update(scheduledTasks)
    .set(values)
    .where(and(eq(scheduledTasks.userId, scope.userId), condition))
    .returning();
  for (const { id } of records) {
    await markChanged(scope, 'tasks', id);
  }
  return records;
}
