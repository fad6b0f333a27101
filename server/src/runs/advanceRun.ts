import { isFinal } from '@binnacle/protocol';
import type { Context } from '../context';
import { getDeliveryStatus } from '../jobs/delivery';
import type { Job, JobHandler } from '../jobs/runJob';
import { Problem } from '../problem';
import { loadBriefing } from './briefing';
import { changeRun, moveRun, type RunEdit } from './changeRun';
import { failRun } from './endRun';
import { Executor } from './executor';

function ignoreDeletedRun(error: unknown): undefined {
  if (!(error instanceof Problem && error.status === 404)) {
    throw error;
  }
}

/**
 * Fences off earlier executors and applies `edit`. Returns undefined instead if
 * the run is final or deleted, or if `job` has since been replaced or delivered again.
 */
function claimRun<Result>(
  context: Context,
  { userId, id: runId, delivery }: Job,
  edit: RunEdit<Result>,
): Promise<Result | undefined> {
  return changeRun(context, { userId, runId }, async change => {
    const { run, tx } = change;
    const jobId = Number(delivery.id);
    if (
      isFinal(run.state) ||
      // An older job may be about to be deleted, which would leave the run without one.
      jobId < run.jobId ||
      (await getDeliveryStatus(tx, delivery)) !== 'current'
    ) {
      return undefined;
    }
    if (run.state === 'queued') {
      moveRun(run, 'start');
    }
    run.epoch += 1;
    run.jobId = jobId;
    run.parked = false;
    return edit(change);
  }).catch(ignoreDeletedRun);
}

/** The job that starts a run, resumes a parked one, or takes over a dead process's. */
export const advanceRun: JobHandler = {
  async run(context, job) {
    const run = await claimRun(context, job, change => change.run);
    if (run) {
      const briefing = await loadBriefing(context.db, run);
      await new Executor(context, run, briefing, job.signal).execute();
    }
  },
  fail: (context, job, { message }) =>
    claimRun(context, job, change => failRun(change, message)),
};
