import type { AppFrame, Prompt } from '@binnacle/protocol';
import { appendAudit } from '../audit/appendAudit';
import type { UserTransaction } from '../db/userTransaction';
import { reviewHandler } from '../formatHandlers/handlers';
import { setDecision } from '../permissions/permissions';
import { editRun, type RunChange } from './changeRun';
import { abandonStep } from './endStep';
import { closePrompt } from './prompts';
import { wakeRuns } from './wakeRuns';

type Answer<Type> = Extract<AppFrame, { type: Type }> & { deviceId: string };

/** The first answer finds the prompt; a later or late one finds nothing. */
function openPrompt({ run, now }: RunChange, id: string): Prompt | undefined {
  const { prompt } = run;
  return prompt?.id === id && new Date(prompt.expiresAt) > now
    ? prompt
    : undefined;
}

export async function answerPermission(
  scope: UserTransaction,
  { runId, promptId, answer, deviceId }: Answer<'answer_permission'>,
): Promise<void> {
  const answered = await editRun(scope, runId, change => {
    const prompt = openPrompt(change, promptId);
    if (prompt?.kind !== 'permission') {
      return undefined;
    }
    closePrompt(change.run);
    if (answer === 'once') {
      change.run.allowedOnce.push(prompt.tool);
    }
    return prompt;
  });
  if (!answered) {
    return;
  }
  await appendAudit(scope, {
    actor: 'user',
    agent: answered.agent,
    tool: answered.tool,
    action: 'permission.answer',
    outcome: answer === 'deny' ? 'denied' : 'allowed',
    detail: { runId, deviceId, answer },
  });
  if (answer === 'once') {
    await wakeRuns(scope, runId);
  } else {
    const decision = answer === 'always' ? 'allowed' : 'denied';
    await setDecision(scope, answered, decision);
  }
}

export async function answerConfirmation(
  scope: UserTransaction,
  { runId, promptId, confirmed, deviceId }: Answer<'answer_confirmation'>,
): Promise<void> {
  await editRun(scope, runId, async change => {
    const prompt = openPrompt(change, promptId);
    const step = change.run.steps.find(({ id }) => id === prompt?.stepId);
    if (prompt?.kind !== 'confirmation' || !step) {
      return;
    }
    closePrompt(change.run);
    if (prompt.action.kind === 'approve_handler') {
      await reviewHandler(scope, prompt.action.handlerId, confirmed);
    } else {
      await appendAudit(scope, {
        actor: 'user',
        agent: prompt.agent,
        tool: prompt.tool,
        action: 'confirmation.answer',
        outcome: confirmed ? 'confirmed' : 'rejected',
        detail: { runId, stepId: step.id, deviceId },
        personal: { action: prompt.action, outgoing: prompt.outgoing },
      });
    }
    step.confirmed = confirmed;
    if (!confirmed) {
      abandonStep(change, step, 'denied', "You didn't confirm this step.");
    }
  });
  await wakeRuns(scope, runId);
}
