import { and, eq, inArray, lte, ne, type SQL } from 'drizzle-orm';
import { users } from '../account/tables';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { inUserTransaction, type UserTransaction } from '../db/userTransaction';
import type { PeriodicTask } from '../jobs/periodicTasks';
import { startRunIfDue } from './startRun';
import { scheduledTasks } from './tables';

const POLL_INTERVAL_MS = 500;

function buildDueCondition(db: Database, now: Date): SQL | undefined {
  const activeUserIds = db
    .select({ id: users.id })
    .from(users)
    .where(ne(users.deletionStatus, 'requested'));
  return and(
    lte(scheduledTasks.nextRunAt, now),
    inArray(scheduledTasks.userId, activeUserIds),
  );
}

async function startUserTasks(scope: UserTransaction): Promise<void> {
  const { tx, userId, now } = scope;
  const dueTasks = await tx
    .select()
    .from(scheduledTasks)
    .where(and(eq(scheduledTasks.userId, userId), buildDueCondition(tx, now)))
    .orderBy(scheduledTasks.nextRunAt);
  for (const task of dueTasks) {
    await startRunIfDue(scope, task);
  }
}

/** Queues a run for every due task. Any number of processes may call it concurrently. */
export async function startDueTasks(context: Context): Promise<void> {
  const { db, clock, log } = context;
  const owners = await db
    .selectDistinct({ userId: scheduledTasks.userId })
    .from(scheduledTasks)
    .where(buildDueCondition(db, clock.now()));
  for (const { userId } of owners) {
    await inUserTransaction(context, userId, startUserTasks).catch(err =>
      log.warn({ err, userId }, 'Failed to start due tasks; next poll retries'),
    );
  }
}

export function createScheduler(context: Context): PeriodicTask {
  return {
    name: 'scheduler',
    everyMs: POLL_INTERVAL_MS,
    run: () => startDueTasks(context),
  };
}
