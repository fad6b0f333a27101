import type {
  AuditEntry,
  AuditFacts,
  CardAction,
  PrivateOrigin,
} from '@binnacle/protocol';
import { createNoticeTile } from '../agents/noticeTile';
import type { StepResult, StepSuspension } from '../agents/tool';
import { appendAudit } from '../audit/appendAudit';
import type { RunChange } from './changeRun';
import type { StepRecord } from './records';

export const NOTICE_KEY = 'missing';

export function auditStep(
  change: RunChange,
  step: StepRecord,
  outcome: AuditEntry['outcome'],
  personal: AuditFacts,
): Promise<void> {
  return appendAudit(change, {
    actor: 'agent',
    agent: step.agent,
    tool: step.tool,
    action: 'tool.use',
    outcome,
    detail: { runId: change.run.id, stepId: step.id },
    personal: { arguments: step.derivedArgs ?? step.args, ...personal },
  });
}

/** Runs `commit` under a savepoint, so that its failure affects only its step. */
async function commitSideEffect(
  change: RunChange,
  commit: StepResult['commit'],
): Promise<void> {
  if (commit) {
    await change.tx.transaction(tx => commit({ ...change, tx }));
  }
}

/** The step stays pending, and the gate next asks the user to confirm its action. */
export async function suspendStep(
  change: RunChange,
  step: StepRecord,
  { confirm, commit }: StepSuspension,
): Promise<void> {
  await commitSideEffect(change, commit);
  step.requestedAction = confirm;
  step.confirmed = false;
  step.summary = undefined;
}

export function setStepError(
  { now }: RunChange,
  step: StepRecord,
  status: 'denied' | 'error',
  error: string,
): void {
  step.status = status;
  step.endedAt = now.toISOString();
  step.summary = undefined;
  step.error = error;
}

export async function finishStep(
  change: RunChange,
  step: StepRecord,
  result: StepResult,
  origins: PrivateOrigin[],
): Promise<void> {
  const { tiles, citations, summary, details, commit, isReadOnly, ...output } =
    result;
  await commitSideEffect(change, commit);
  step.status = 'done';
  step.hasSideEffect = commit !== undefined && !isReadOnly;
  step.endedAt = change.now.toISOString();
  step.summary = summary ?? step.summary;
  step.details = details ?? step.details;
  step.view = { tiles, citations };
  step.output = { ...output, origins };
}

/** Ends a step without a result. What it showed stays, beside a notice that says why. */
export function abandonStep(
  change: RunChange,
  step: StepRecord,
  status: 'denied' | 'error',
  reason: string,
  action?: CardAction,
): void {
  const outcome = status === 'denied' ? "wasn't used" : "didn't finish";
  const title = `${step.name} ${outcome}`;
  const notice = createNoticeTile({
    key: NOTICE_KEY,
    title,
    text: reason,
    action,
  });
  setStepError(change, step, status, reason);
  step.view = { ...step.view, tiles: [...step.view.tiles, notice] };
}

export async function denyStep(
  change: RunChange,
  step: StepRecord,
  reason: string,
  action?: CardAction,
): Promise<void> {
  await auditStep(change, step, 'denied', { reason });
  abandonStep(change, step, 'denied', reason, action);
}
