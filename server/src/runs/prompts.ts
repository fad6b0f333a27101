import { randomUUID } from 'node:crypto';
import { describeTool } from '../permissions/permissions';
import type { GateDecision } from './admitSteps';
import { moveRun, type RunChange } from './changeRun';
import { isSetupStep } from './records';
import type { RunRecord } from './tables';

const PROMPT_LIFETIME_MS = 10 * 60_000;

export function closePrompt(run: RunRecord): void {
  moveRun(run, 'answer');
  run.prompt = null;
}

function openPrompt(
  { run, now }: RunChange,
  { step, tool, intent, verdict }: GateDecision,
  asking: GateDecision[],
): void {
  const fields = {
    ...describeTool(tool),
    id: randomUUID(),
    stepId: step.id,
    expiresAt: new Date(now.getTime() + PROMPT_LIFETIME_MS).toISOString(),
  };
  if (verdict.kind === 'ask_confirmation') {
    const { action } = verdict;
    const outgoing = intent.outgoing ?? [];
    moveRun(run, 'ask_confirmation');
    run.prompt = { ...fields, kind: 'confirmation', action, outgoing };
    return;
  }
  // One answer covers all of the tool's steps, so it shows all that they would send.
  const outgoing = asking
    .filter(other => other.tool === tool)
    .flatMap(other => other.intent.outgoing ?? []);
  moveRun(run, 'ask_permission');
  run.prompt = {
    ...fields,
    kind: 'permission',
    outgoing: [...new Set(outgoing)],
  };
}

/** Keeps one prompt open for as long as some step needs an answer. */
export function updateOpenPrompt(
  change: RunChange,
  asking: GateDecision[],
): void {
  const { run } = change;
  const { prompt } = run;
  const stillNeeded = asking.some(
    ({ step, verdict }) =>
      step.id === prompt?.stepId && verdict.kind === `ask_${prompt.kind}`,
  );
  if (prompt && !stillNeeded) {
    closePrompt(run);
  }
  const [first] = asking;
  // A planned step waits for the complete plan, whose later steps may share its prompt.
  if (first && !run.prompt && (run.outline || isSetupStep(first.step))) {
    openPrompt(change, first, asking);
  }
}
