import { randomUUID } from 'node:crypto';
import {
  MAX_TASKS_PER_USER,
  TASK_CONFLICT_CODE,
  type NewTask,
  type TaskChange,
} from '@binnacle/protocol';
import { eq } from 'drizzle-orm';
import { appendAudit } from '../audit/appendAudit';
import {
  createConversation,
  loadConversation,
} from '../conversations/conversations';
import { updateConversation } from '../conversations/updateConversation';
import type { UserTransaction } from '../db/userTransaction';
import { Problem } from '../problem';
import { markChanged } from '../sync/markChanged';
import { resolveSchedule } from './resolveSchedule';
import { startRunIfDue } from './startRun';
import { scheduledTasks, type TaskRecord } from './tables';
import { loadTaskRecord, updateTaskRecords } from './taskRecords';

function auditTaskChange(
  scope: UserTransaction,
  action: string,
  { id: taskId, prompt, recurrence, timeOfDay, timezone }: TaskRecord,
): Promise<void> {
  return appendAudit(scope, {
    actor: 'user',
    action,
    outcome: 'confirmed',
    detail: { taskId },
    personal: { prompt, recurrence, timeOfDay, timezone },
  });
}

/** Verifies that the user owns `conversationId`, or creates a conversation if it is unset. */
async function resolveConversationId(
  scope: UserTransaction,
  { conversationId, prompt }: Pick<NewTask, 'conversationId' | 'prompt'>,
): Promise<string> {
  if (conversationId) {
    await loadConversation(scope.tx, scope.userId, conversationId);
    return conversationId;
  }
  const { id } = await createConversation(scope, {});
  await updateConversation(scope, id, { suggestedTitle: prompt });
  return id;
}

/** A stored prompt equal to the new one is no conflict, so a request can be retried. */
function assertNoPromptConflict(
  stored: TaskRecord,
  { prompt, basePrompt }: TaskChange,
): void {
  if (
    basePrompt !== undefined &&
    stored.prompt !== basePrompt &&
    stored.prompt !== prompt
  ) {
    throw new Problem(
      TASK_CONFLICT_CODE,
      'Another device changed what this task does.',
      409,
    );
  }
}

export async function updateTask(
  scope: UserTransaction,
  taskId: string,
  change: TaskChange,
): Promise<TaskRecord> {
  const { tx, userId, now } = scope;
  // Recomputing nextRunAt would skip a slot that is due but not yet polled.
  await startRunIfDue(scope, await loadTaskRecord(tx, userId, taskId));

  const stored = await loadTaskRecord(tx, userId, taskId);
  assertNoPromptConflict(stored, change);
  const task = { ...stored, active: stored.nextRunAt !== null, ...change };
  // lastRunAt is later than now if this process's clock lags the scheduler's.
  const after = task.lastRunAt && task.lastRunAt > now ? task.lastRunAt : now;
  await updateTaskRecords(scope, eq(scheduledTasks.id, taskId), {
    ...resolveSchedule(task, after),
    prompt: task.prompt,
    locale: task.locale,
    conversationId: await resolveConversationId(scope, task),
  });
  const updated = await loadTaskRecord(tx, userId, taskId);
  await auditTaskChange(scope, 'task.update', updated);
  return updated;
}

/** Repeating an `id` updates that task, so a retried request creates no duplicate. */
export async function createTask(
  scope: UserTransaction,
  { id = randomUUID(), ...task }: NewTask,
): Promise<TaskRecord> {
  const { tx, userId, now } = scope;
  if ((await tx.$count(scheduledTasks, eq(scheduledTasks.id, id))) > 0) {
    const stored = await loadTaskRecord(tx, userId, id);
    const conversationId = task.conversationId ?? stored.conversationId;
    return updateTask(scope, id, { ...task, conversationId });
  }
  const taskCount = await tx.$count(
    scheduledTasks,
    eq(scheduledTasks.userId, userId),
  );
  if (taskCount >= MAX_TASKS_PER_USER) {
    throw new Problem(
      'too_many',
      `You can have ${MAX_TASKS_PER_USER} tasks. Delete one to add another.`,
      409,
    );
  }
  await tx.insert(scheduledTasks).values({
    ...resolveSchedule({ active: true, ...task }, now),
    id,
    userId,
    prompt: task.prompt,
    locale: task.locale,
    conversationId: await resolveConversationId(scope, task),
    createdAt: now,
  });
  await markChanged(scope, 'tasks', id);
  const created = await loadTaskRecord(tx, userId, id);
  await auditTaskChange(scope, 'task.create', created);
  return created;
}

export async function deleteTask(
  scope: UserTransaction,
  taskId: string,
): Promise<void> {
  const task = await loadTaskRecord(scope.tx, scope.userId, taskId);
  await scope.tx.delete(scheduledTasks).where(eq(scheduledTasks.id, taskId));
  await markChanged(scope, 'tasks', taskId);
  await auditTaskChange(scope, 'task.delete', task);
}
