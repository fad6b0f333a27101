import { randomUUID } from 'node:crypto';
import { computeNextRun } from '@binnacle/protocol';
import { eq } from 'drizzle-orm';
import { appendAudit } from '../audit/appendAudit';
import { updateConversation } from '../conversations/updateConversation';
import type { MessageRecord } from '../conversations/messages';
import { messages } from '../conversations/tables';
import type { UserTransaction } from '../db/userTransaction';
import { queueRun } from '../runs/queueRun';
import { scheduledTasks, type TaskRecord } from './tables';
import { updateTaskRecords } from './taskRecords';

async function insertAssistantMessage(
  scope: UserTransaction,
  conversationId: string,
): Promise<MessageRecord> {
  const { tx, userId, now } = scope;
  const { messageCount } = await updateConversation(scope, conversationId, {
    addedMessageCount: 1,
    updatedAt: now,
  });
  const [message] = await tx
    .insert(messages)
    .values({
      id: randomUUID(),
      userId,
      conversationId,
      position: messageCount,
      role: 'assistant',
      text: '',
      runId: randomUUID(),
      createdAt: now,
    })
    .returning();
  return message as MessageRecord;
}

/**
 * Queues one run if `task.nextRunAt` has passed. `task` must have been read in
 * `scope`: the user's row lock and the single commit make each slot run exactly once.
 */
export async function startRunIfDue(
  scope: UserTransaction,
  task: TaskRecord,
): Promise<void> {
  const { now } = scope;
  const { conversationId, nextRunAt: scheduledFor } = task;
  if (!conversationId || !scheduledFor || scheduledFor > now) {
    return;
  }
  const message = await insertAssistantMessage(scope, conversationId);
  const run = await queueRun(scope, message, {
    question: task.prompt,
    deviceId: null,
    timezone: task.timezone,
    locale: task.locale,
    scheduledFor,
  });
  await updateTaskRecords(scope, eq(scheduledTasks.id, task.id), {
    // Computed from now, not scheduledFor, so missed slots collapse into this run.
    nextRunAt: task.recurrence === 'once' ? null : computeNextRun(task, now),
    lastRunAt: now,
    lastRunId: run.id,
    lastRunState: run.state,
  });
  await appendAudit(scope, {
    actor: 'scheduler',
    action: 'task.run',
    outcome: 'allowed',
    detail: { taskId: task.id, runId: run.id, scheduledFor },
    personal: { prompt: task.prompt },
  });
}
