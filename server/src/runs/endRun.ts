import { isFinal } from '@binnacle/protocol';
import { and, eq } from 'drizzle-orm';
import { appendAudit } from '../audit/appendAudit';
import { updateConversation } from '../conversations/updateConversation';
import { messages } from '../conversations/tables';
import { prepareQuery, type Placeholders } from '../db/preparedQuery';
import { storable } from '../db/storable';
import type { UserTransaction } from '../db/userTransaction';
import { editRun, moveRun, type RunChange } from './changeRun';
import { NOTICE_KEY, setStepError } from './endStep';
import { outputsOf } from './inputs';
import { isActive, runs } from './tables';

const updateMessageText = prepareQuery(
  (db, { id, text }: Placeholders<{ id: string; text: string }>) =>
    db.update(messages).set({ text }).where(eq(messages.id, id)),
);

async function endRun(
  change: RunChange,
  trigger: 'complete' | 'fail' | 'stop',
): Promise<void> {
  const { run, tx, now } = change;
  moveRun(run, trigger);
  run.prompt = null;
  for (const step of run.steps.filter(({ status }) => status === 'pending')) {
    setStepError(change, step, 'error', run.error ?? 'Stopped');
  }

  const lines = outputsOf(run).flatMap(({ findings }) =>
    findings.map(({ text }) => text),
  );
  const text = [...new Set([...lines, run.error ?? ''])].join('\n').trim();
  await updateMessageText(tx, { id: run.messageId, text: storable(text) });
  await updateConversation(change, run.conversationId, {
    updatedAt: now,
    unread: trigger === 'stop' ? undefined : true,
  });
}

export function failRun(change: RunChange, cause: string): Promise<void> {
  change.run.error = storable(cause);
  return endRun(change, 'fail');
}

/** A run in which every step broke has failed, and offers Retry. Any other is complete. */
export function concludeRun(change: RunChange): Promise<void> {
  const { steps } = change.run;
  if (steps.length === 0 || steps.some(({ status }) => status !== 'error')) {
    return endRun(change, 'complete');
  }
  const cause = steps[0]?.error ?? '';
  // The run's error says it, so these steps' notices needn't.
  for (const { view } of steps.filter(({ error }) => error === cause)) {
    view.tiles = view.tiles.filter(({ key }) => key !== NOTICE_KEY);
  }
  return failRun(change, cause);
}

async function stop(change: RunChange): Promise<void> {
  if (!isFinal(change.run.state)) {
    await endRun(change, 'stop');
    await appendAudit(change, {
      actor: 'user',
      action: 'run.stop',
      outcome: 'confirmed',
      detail: { runId: change.run.id },
    });
  }
}

export function stopRun(scope: UserTransaction, runId: string): Promise<void> {
  return editRun(scope, runId, stop);
}

/** Stops the active runs of `conversationId`, or of every conversation if it is omitted. */
export async function stopRuns(
  scope: UserTransaction,
  conversationId?: string,
): Promise<void> {
  const activeRuns = await scope.tx
    .select({ id: runs.id })
    .from(runs)
    .where(
      and(
        eq(runs.userId, scope.userId),
        conversationId ? eq(runs.conversationId, conversationId) : undefined,
        isActive,
      ),
    );
  for (const { id } of activeRuns) {
    await stopRun(scope, id);
  }
}
