import { EventEmitter, once, setMaxListeners } from 'node:events';
import { runTaskList, type Task, type WorkerEvents } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Context } from '../context';
import { createDatabase } from '../db/database';
import { mapServerError, retryDuringOutage } from '../db/outage';
import { addJob, type JobName, type JobPayload } from './addJob';
import { startPeriodicTasks } from './periodicTasks';
import { getDeliveryStatus, type Delivery } from './delivery';
import { createHeartbeat } from './heartbeat';
import { createOrphanCheck } from './orphanCheck';
import { queueLogger } from './queueLogger';
import { runJob, type Job, type JobHandler } from './runJob';

// Jobs mostly wait for other servers, so one process runs many.
const CONCURRENT_JOBS = 200;
const WORKER_OPTIONS = {
  concurrentJobs: CONCURRENT_JOBS,
  localQueue: { size: CONCURRENT_JOBS },
  pollInterval: 1000,
  completeJobBatchDelay: 50,
  failJobBatchDelay: 0,
};

export type JobHandlers = Record<JobName, JobHandler>;

/** The queue deletes a job whose task returns, even if another process now holds its lock. */
async function requeueIfUnfinished(
  { db }: Context,
  name: JobName,
  { userId, id, delivery, signal }: Job,
): Promise<void> {
  if (
    signal.aborted ||
    (await getDeliveryStatus(db, delivery)) === 'redelivered'
  ) {
    await addJob({ tx: db, userId }, name, id);
  }
}

/** Runs jobs until `shutdown` aborts or the pool becomes inconsistent, then requeues the unfinished ones. */
export async function runWorkerPool(
  context: Context,
  pool: Pool,
  handlers: JobHandlers,
  shutdown: AbortSignal,
): Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;
  const stopPool = (): void => controller.abort();
  setMaxListeners(0, signal);
  shutdown.addEventListener('abort', stopPool, { signal });
  const running = new Set<Delivery>();

  const runTask: Task = async (payload, { job: delivery }) => {
    const name = delivery.task_identifier as JobName;
    const job = { ...(payload as JobPayload), delivery, signal };
    running.add(delivery);
    try {
      await runJob(context, handlers[name], job);
      await retryDuringOutage(
        () => requeueIfUnfinished(context, name, job),
        shutdown,
      );
    } catch (error) {
      // The queue stores and logs the message, which must not contain user data.
      throw new Error(mapServerError(error, context.log).code);
    } finally {
      running.delete(delivery);
    }
  };

  // The library stops fetching for good after one failure to record a job's result.
  const events: WorkerEvents = new EventEmitter();
  const fatalError = once(events, 'pool:fatalError').then(stopPool);
  const workers = runTaskList(
    {
      events,
      noHandleSignals: true,
      logger: queueLogger(context.log),
      preset: { worker: WORKER_OPTIONS },
    },
    Object.fromEntries(Object.keys(handlers).map(name => [name, runTask])),
    pool,
  );
  const db = createDatabase(pool);
  const stopMonitoring = startPeriodicTasks(
    [
      createHeartbeat(db, workers.id),
      createOrphanCheck({
        db,
        workerId: workers.id,
        concurrency: CONCURRENT_JOBS,
        running,
        onOrphan: stopPool,
      }),
    ],
    context.log,
  );

  await once(signal, 'abort');
  // After a fatal error, the library's shutdown never settles.
  await Promise.race([
    Promise.allSettled([workers.gracefulShutdown(), workers.promise]),
    fatalError,
  ]);
  await stopMonitoring();
}
