import type { TaskPlan } from '@binnacle/protocol';
import { conversations, isConversation } from '../conversations/tables';
import type { Context } from '../context';
import { listPermissions } from '../permissions/permissions';
import { planTask } from '../planning/planTask';
import { notFound } from '../problem';
import { loadTask } from '../runs/briefing';
import type { TaskRecord } from './tables';

/** Plans the prompt as a scheduled run would, without executing any step. */
export async function previewPlan(
  context: Context,
  { userId, conversationId, prompt, timezone, locale }: TaskRecord,
  signal: AbortSignal,
): Promise<TaskPlan> {
  const { db, clock, model, tools } = context;
  const [conversation] = conversationId
    ? await db
        .select()
        .from(conversations)
        .where(isConversation(userId, conversationId))
    : [];
  if (!conversation) {
    throw notFound('conversation');
  }
  const task = await loadTask(
    db,
    {
      userId,
      conversationId: conversation.id,
      deviceId: null,
      question: prompt,
      timezone,
      locale,
      createdAt: clock.now(),
    },
    { scope: conversation.scope, position: conversation.messageCount + 1 },
  );

  const plannedToolIds = new Set<string>();
  const outline = await planTask({
    task,
    tools: tools.values(),
    model: model.for(userId, signal),
    onStep: (_number, step) => plannedToolIds.add(step.tool),
  });
  const permissions = await listPermissions(context, userId);
  return {
    tools: permissions.filter(({ tool }) => plannedToolIds.has(tool)),
    question: outline.ask,
  };
}
