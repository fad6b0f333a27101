import { and, eq } from 'drizzle-orm';
import type { MessageRecord } from '../conversations/messages';
import type { UserTransaction } from '../db/userTransaction';
import { addJob } from '../jobs/addJob';
import { Problem } from '../problem';
import { isActive, runs, type RunRecord } from './tables';

const MAX_ACTIVE_RUNS = 100;

export async function queueRun(
  scope: UserTransaction,
  answer: MessageRecord,
  request: Pick<
    typeof runs.$inferInsert,
    'question' | 'deviceId' | 'timezone' | 'locale' | 'scheduledFor'
  >,
): Promise<RunRecord> {
  const { tx, userId, now } = scope;
  const activeCount = await tx.$count(
    runs,
    and(eq(runs.userId, userId), isActive),
  );
  // MAX_TASKS_PER_USER bounds scheduled runs, which must never be skipped.
  if (!request.scheduledFor && activeCount >= MAX_ACTIVE_RUNS) {
    throw new Problem(
      'too_many',
      `${MAX_ACTIVE_RUNS} questions are still being answered. Wait for one, or stop it.`,
      429,
    );
  }
  const { runId: id, id: messageId, conversationId } = answer;
  const [run] = await tx
    .insert(runs)
    .values({
      ...request,
      id,
      userId,
      conversationId,
      messageId,
      createdAt: now,
    })
    .returning();
  await addJob(scope, 'advanceRun', id);
  return run as RunRecord;
}
