import { setMaxListeners } from 'node:events';
import { runTaskList, type Task } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Context } from '../context';
import { asProblem } from '../problem';
import type { Job, JobName } from './addJob';
import { startChores } from './chores';
import { heartbeat } from './heartbeat';
import { queueLogger } from './queueLogger';

// Jobs mostly wait on other servers, so one process holds many.
const CONCURRENT_JOBS = 200;

type JobHandler = (context: Context, job: Job) => Promise<void>;
export type JobHandlers = Record<JobName, JobHandler>;

/** Returns a function that hands unfinished jobs back and stops. */
export function startQueue(
  context: Context,
  pool: Pool,
  handlers: JobHandlers,
): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  setMaxListeners(CONCURRENT_JOBS, signal);

  function toTask(handle: JobHandler): Task {
    return async (payload, { job, addJob }) => {
      const { userId, id } = payload as Pick<Job, 'userId' | 'id'>;
      try {
        await handle(context, { userId, id, attempt: job.attempts, signal });
      } catch (error) {
        if (!signal.aborted) {
          // The queue stores and logs the message, which must not quote the user.
          throw new Error(asProblem(error, context.log).code);
        }
        await addJob(job.task_identifier, payload);
      }
    };
  }

  const worker = {
    concurrentJobs: CONCURRENT_JOBS,
    localQueue: { size: CONCURRENT_JOBS },
    pollInterval: 1000,
    completeJobBatchDelay: 50,
    failJobBatchDelay: 0,
  };
  const workers = runTaskList(
    {
      noHandleSignals: true,
      logger: queueLogger(context.log),
      preset: { worker },
    },
    Object.fromEntries(
      Object.entries(handlers).map(([name, handle]) => [name, toTask(handle)]),
    ),
    pool,
  );
  const stopHeartbeat = startChores(
    [heartbeat(context.db, workers.id)],
    context.log,
  );

  return async () => {
    const drained = workers.gracefulShutdown();
    stopping.abort();
    await drained;
    await stopHeartbeat();
  };
}
