import { admitSteps } from './admitSteps';
import type { RunChange } from './changeRun';
import { createClosingWork } from './closingWork';
import { concludeRun } from './endRun';
import { planning } from './planningWork';
import { prepareAttachments } from './prepareAttachments';
import { isSetupStep } from './records';
import type { Work, WorkContext } from './work';

/**
 * Decides what a run does next from its saved state alone, which is why any
 * process can resume it. With nothing to do, the run ends or waits for the user.
 */
export async function scheduleWork(
  change: RunChange,
  workContext: WorkContext,
  activeWorkIds: ReadonlySet<string>,
): Promise<Work[]> {
  const { run } = change;
  if (
    !run.outline &&
    activeWorkIds.size === 0 &&
    workContext.task.attachments.length > 0
  ) {
    await prepareAttachments(change, workContext);
    if (run.parked) {
      return [];
    }
  }
  const idle = run.steps.filter(
    ({ id, status }) => status === 'pending' && !activeWorkIds.has(id),
  );
  const work =
    idle.length > 0 ? await admitSteps(change, workContext, idle) : [];
  const hasPendingSetup = run.steps.some(
    step => isSetupStep(step) && step.status === 'pending',
  );
  if (!run.outline && !hasPendingSetup) {
    return activeWorkIds.has(planning.id) ? work : [planning, ...work];
  }
  if (work.length > 0 || activeWorkIds.size > 0) {
    return work;
  }
  if (run.prompt) {
    run.parked = true;
    return [];
  }
  const closing = run.outline && createClosingWork(run, run.outline);
  if (closing) {
    return [closing];
  }
  await concludeRun(change);
  return [];
}
