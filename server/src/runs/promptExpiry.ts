import { lte } from 'drizzle-orm';
import { appendAudit } from '../audit/appendAudit';
import type { Context } from '../context';
import type { PeriodicTask } from '../jobs/periodicTasks';
import { changeRun, type RunChange } from './changeRun';
import { failRun } from './endRun';
import { runs } from './tables';

async function expire(change: RunChange): Promise<void> {
  const { id: runId, prompt } = change.run;
  if (prompt && new Date(prompt.expiresAt) <= change.now) {
    await appendAudit(change, {
      actor: 'agent',
      agent: prompt.agent,
      tool: prompt.tool,
      action: 'prompt.expire',
      outcome: 'denied',
      detail: { runId },
    });
    await failRun(change, 'Permission not given');
  }
}

export function createPromptExpiryTask(context: Context): PeriodicTask {
  return {
    name: 'prompt expiry',
    everyMs: 1000,
    async run() {
      const overdue = await context.db
        .select({ userId: runs.userId, runId: runs.id })
        .from(runs)
        .where(lte(runs.promptExpiresAt, context.clock.now()));
      for (const key of overdue) {
        await changeRun(context, key, expire);
      }
    },
  };
}
