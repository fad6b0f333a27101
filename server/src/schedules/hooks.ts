import { eq } from 'drizzle-orm';
import { appendAudit } from '../audit/appendAudit';
import type { UserTransaction } from '../db/userTransaction';
import type { RunRecord } from '../runs/tables';
import { scheduledTasks } from './tables';
import { updateTaskRecords } from './taskRecords';

/** Copies a scheduled run's new state to its task, unless a later run has started. */
export async function recordScheduledRunState(
  scope: UserTransaction,
  { id: runId, state }: RunRecord,
): Promise<void> {
  const [task] = await updateTaskRecords(
    scope,
    eq(scheduledTasks.lastRunId, runId),
    { lastRunState: state },
  );
  if (state === 'failed') {
    await appendAudit(scope, {
      actor: 'scheduler',
      action: 'task.fail',
      outcome: 'error',
      detail: { taskId: task?.id, runId },
      personal: task && { prompt: task.prompt },
    });
  }
}

/** Deactivates the tasks that target `conversationId`. Call it before deleting that conversation. */
export async function pauseConversationTasks(
  scope: UserTransaction,
  conversationId: string,
): Promise<void> {
  const tasks = await updateTaskRecords(
    scope,
    eq(scheduledTasks.conversationId, conversationId),
    { conversationId: null, nextRunAt: null },
  );
  for (const task of tasks) {
    await appendAudit(scope, {
      actor: 'scheduler',
      action: 'task.pause',
      outcome: 'confirmed',
      detail: { taskId: task.id, conversationId },
      personal: { prompt: task.prompt },
    });
  }
}
