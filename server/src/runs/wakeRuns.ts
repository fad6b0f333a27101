import { and, eq, sql } from 'drizzle-orm';
import type { UserTransaction } from '../db/userTransaction';
import { addJob } from '../jobs/addJob';
import { isActive, runs } from './tables';

/**
 * Gives each of the user's parked runs, or just one, a job. A run that is still
 * working needs none: its executor hears the news on the bus.
 */
export async function wakeRuns(
  scope: UserTransaction,
  runId?: string,
): Promise<void> {
  const woken = await scope.tx
    .update(runs)
    .set({ parked: false })
    .where(
      and(
        eq(runs.userId, scope.userId),
        eq(runs.parked, true),
        isActive,
        runId ? eq(runs.id, runId) : undefined,
      ),
    )
    .returning({ id: runs.id });
  for (const { id } of woken) {
    await addJob(scope, 'advanceRun', id);
  }
}

/** A new decision on a tool replaces Allow once, and may settle an open prompt. */
export async function reconsiderRuns(
  scope: UserTransaction,
  tool: string,
): Promise<void> {
  await scope.tx
    .update(runs)
    .set({ allowedOnce: sql`array_remove(${runs.allowedOnce}, ${tool})` })
    .where(and(eq(runs.userId, scope.userId), isActive));
  await wakeRuns(scope);
}
