import type { AppFrame, ConfirmationPrompt, Prompt } from '@binnacle/protocol';
import { appendAudit } from '../audit/appendAudit';
import type { UserTransaction } from '../db/userTransaction';
import { reviewHandler } from '../formatHandlers/handlers';
import { setDecision } from '../permissions/permissions';
import { Problem } from '../problem';
import {
  createDeviceRequest,
  saveDeviceResult,
} from '../workspace/deviceRequests';
import { editRun, type RunChange } from './changeRun';
import { abandonStep, denyStep } from './endStep';
import { closePrompt } from './prompts';
import { wakeRuns } from './wakeRuns';

type Answer<Type> = Extract<AppFrame, { type: Type }> & { deviceId: string };

/** Undefined once the prompt `id` has been answered or has expired. */
function findOpenPrompt(
  { run, now }: RunChange,
  id: string,
): Prompt | undefined {
  const { prompt } = run;
  return prompt?.id === id && new Date(prompt.expiresAt) > now
    ? prompt
    : undefined;
}

function assertActingDevice(
  { action }: ConfirmationPrompt,
  deviceId: string,
): void {
  if (action.kind === 'device' && action.deviceId !== deviceId) {
    throw new Problem(
      'wrong_device',
      'Only the device that asked can answer this.',
      403,
    );
  }
}

export async function answerPermission(
  scope: UserTransaction,
  { runId, promptId, answer, deviceId }: Answer<'answer_permission'>,
): Promise<void> {
  const answered = await editRun(scope, runId, change => {
    const prompt = findOpenPrompt(change, promptId);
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
    const prompt = findOpenPrompt(change, promptId);
    const step = change.run.steps.find(({ id }) => id === prompt?.stepId);
    if (prompt?.kind !== 'confirmation' || !step) {
      return;
    }
    assertActingDevice(prompt, deviceId);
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
        // The audit log records which file is written, but not its content.
        personal: {
          action: { ...prompt.action, content: undefined },
          outgoing: prompt.outgoing,
        },
      });
    }
    step.confirmed = confirmed;
    if (!confirmed) {
      abandonStep(change, step, 'denied', "You didn't confirm this step.");
    } else if (prompt.action.kind === 'device') {
      const ids = { promptId, runId, stepId: step.id };
      await createDeviceRequest(scope, ids, prompt.action);
    }
  });
  await wakeRuns(scope, runId);
}

/** Before the user has confirmed, the only valid result is a denial by the device's path check. */
export async function receiveDeviceResult(
  scope: UserTransaction,
  { runId, promptId, deviceId, outcome, reason }: Answer<'device_result'>,
): Promise<void> {
  await saveDeviceResult(scope, { promptId, deviceId }, { outcome, reason });
  if (outcome !== 'denied') {
    return;
  }
  await editRun(scope, runId, async change => {
    const prompt = findOpenPrompt(change, promptId);
    const step = change.run.steps.find(({ id }) => id === prompt?.stepId);
    if (
      prompt?.kind === 'confirmation' &&
      prompt.action.kind === 'device' &&
      step
    ) {
      assertActingDevice(prompt, deviceId);
      closePrompt(change.run);
      await denyStep(change, step, reason ?? 'Your device refused this.');
    }
  });
  await wakeRuns(scope, runId);
}
