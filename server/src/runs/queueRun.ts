import { and, count, eq } from 'drizzle-orm';
import type { MessageRecord } from '../conversations/messages';
import { prepareQuery, type Placeholders } from '../db/preparedQuery';
import type { UserTransaction } from '../db/userTransaction';
import { addJob } from '../jobs/addJob';
import { Problem } from '../problem';
import { isActive, runs, type RunRecord } from './tables';

const MAX_ACTIVE_RUNS = 100;

const countActiveRuns = prepareQuery(
  (db, { userId }: Placeholders<{ userId: string }>) =>
    db
      .select({ count: count() })
      .from(runs)
      .where(and(eq(runs.userId, userId), isActive)),
);

const insertRun = prepareQuery(
  (db, run: Placeholders<typeof runs.$inferInsert>) =>
    db.insert(runs).values(run).returning(),
);

export async function queueRun(
  scope: UserTransaction,
  answer: MessageRecord,
  request: Pick<
    typeof runs.$inferInsert,
    'question' | 'deviceId' | 'timezone' | 'locale' | 'scheduledFor'
  >,
): Promise<RunRecord> {
  const { tx, userId, now } = scope;
  const [active] = await countActiveRuns(tx, { userId });
  // MAX_TASKS_PER_USER bounds scheduled runs, which must never be skipped.
  if (!request.scheduledFor && (active?.count ?? 0) >= MAX_ACTIVE_RUNS) {
    throw new Problem(
      'too_many',
      `${MAX_ACTIVE_RUNS} questions are still being answered. Wait for one, or stop it.`,
      429,
    );
  }
  const { runId: id, id: messageId, conversationId } = answer;
  const [run] = await insertRun(tx, {
    ...request,
    id,
    userId,
    conversationId,
    messageId,
    createdAt: now,
  });
  await addJob(scope, 'advanceRun', id);
  return run as RunRecord;
}
