import { isFinal } from '@binnacle/protocol';
import type { Context } from '../context';
import type { Job } from '../jobs/addJob';
import { asProblem, Problem } from '../problem';
import { loadBriefing } from './briefing';
import { changeRun, moveRun, type RunChange } from './changeRun';
import { failRun } from './endRun';
import { Executor } from './executor';
import type { RunRecord } from './tables';

// The queue's growing pauses make this about a minute and a half of trying.
const MAX_ATTEMPTS = 5;

function claim({ run }: RunChange): RunRecord | undefined {
  if (isFinal(run.state)) {
    return undefined;
  }
  if (run.state === 'queued') {
    moveRun(run, 'start');
  }
  run.epoch += 1;
  run.parked = false;
  return run;
}

/** The job that starts a run, resumes a parked one, or takes over a dead process's. */
export async function advanceRun(context: Context, job: Job): Promise<void> {
  const key = { userId: job.userId, runId: job.id };
  try {
    const run = await changeRun(context, key, claim);
    if (run) {
      const briefing = await loadBriefing(context.db, run);
      await new Executor(context, run, briefing, job.signal).drive();
    }
  } catch (error) {
    const wasDeleted = error instanceof Problem && error.status === 404;
    if (wasDeleted) {
      return;
    }
    if (job.signal.aborted || job.attempt < MAX_ATTEMPTS) {
      throw error;
    }
    const { message } = asProblem(error, context.log);
    await changeRun(
      context,
      key,
      change => claim(change) && failRun(change, message),
    );
  }
}
