import type { CardAction } from '@binnacle/protocol';
import type { Intent, Tool } from '../agents/tool';
import { judge, type Permissions, type Verdict } from '../permissions/gate';
import { listPermissions } from '../permissions/permissions';
import type { RunChange } from './changeRun';
import { abandonStep, auditStep, denyStep } from './endStep';
import { inputsFor } from './inputs';
import { updateOpenPrompt } from './prompts';
import { originsOf, type StepRecord, type TracedOutput } from './records';
import { deriveStep, performStep } from './stepWork';
import type { Work, WorkContext } from './work';

/** The gate's view of one step whose inputs are ready. */
export interface GateDecision {
  step: StepRecord;
  tool: Tool;
  inputs: TracedOutput[];
  intent: Intent;
  verdict: Verdict;
}

const OPEN_PERMISSIONS: CardAction = {
  kind: 'open_permissions',
  label: 'Open Permissions',
};

/** Undefined while the step waits for an input, or once it can never have one. */
function evaluateStep(
  change: RunChange,
  { context, task, previousAnswer }: WorkContext,
  permissions: Permissions,
  step: StepRecord,
): GateDecision | undefined {
  const tool = context.tools.get(step.tool);
  const inputs = inputsFor(step, change.run.steps, previousAnswer);
  if (!tool) {
    abandonStep(change, step, 'error', 'This server no longer has that tool.');
  } else if (inputs.state === 'missing') {
    abandonStep(change, step, 'error', inputs.reason);
  } else if (inputs.state === 'ready') {
    const intent = tool.intent(
      step.derivedArgs ?? step.args,
      task,
      inputs.outputs,
    );
    const verdict = judge(permissions, {
      tool: tool.id,
      intent: {
        ...intent,
        sensitive: step.requestedAction ?? intent.sensitive,
      },
      inherited: originsOf(inputs.outputs),
      allowedOnce: change.run.allowedOnce.includes(tool.id),
      confirmed: step.confirmed ?? false,
    });
    return { step, tool, inputs: inputs.outputs, intent, verdict };
  }
  return undefined;
}

/**
 * Takes each idle step through the gate. The work that it returns starts only
 * after this transaction, and so the audit entry, has committed.
 */
export async function admitSteps(
  change: RunChange,
  runContext: WorkContext,
  idleSteps: StepRecord[],
): Promise<Work[]> {
  const { tools } = runContext.context;
  const permissions = await listPermissions(
    { db: change.tx, tools },
    change.userId,
  );
  const work: Work[] = [];
  const awaitingUser: GateDecision[] = [];

  for (const step of idleSteps) {
    const decision = evaluateStep(change, runContext, permissions, step);
    if (!decision) {
      continue;
    }
    const { tool, inputs, intent, verdict } = decision;
    const hasDraftArguments =
      tool.derivesArguments && inputs.length > 0 && !step.derivedArgs;
    // `intent.refusal` applies to final arguments: derived ones pass through the gate again.
    if (verdict.kind === 'deny' && (verdict.deniedTool || !hasDraftArguments)) {
      const { reason, deniedTool } = verdict;
      const action = deniedTool ? OPEN_PERMISSIONS : intent.refusalAction;
      await denyStep(change, step, reason, action);
    } else if (hasDraftArguments) {
      work.push(deriveStep(decision));
    } else if (verdict.kind === 'allow') {
      await auditStep(change, step, 'allowed', { outgoing: intent.outgoing });
      step.details = intent.details ?? step.details;
      work.push(performStep(decision, change.run.language));
    } else {
      awaitingUser.push(decision);
    }
  }
  updateOpenPrompt(change, awaitingUser);
  return work;
}
