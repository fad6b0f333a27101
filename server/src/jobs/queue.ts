import type { Context } from '../context';
import { openPool } from '../db/database';
import { runWorkerPool, type JobHandlers } from './workerPool';

/** One connection listens for new jobs. The others fetch jobs and write heartbeats. */
const POOL_SIZE = 3;

/** Keeps a worker pool running. Returns a function that requeues unfinished jobs and stops. */
export function startQueue(
  context: Context,
  handlers: JobHandlers,
): () => Promise<void> {
  const { settings, log } = context;
  const shutdown = new AbortController();
  // Separate from the main pool, so that a backlog of requests cannot delay a heartbeat.
  const pool = openPool(settings.DATABASE_URL, log, { max: POOL_SIZE });

  async function superviseWorkerPool(): Promise<void> {
    await runWorkerPool(context, pool, handlers, shutdown.signal);
    while (!shutdown.signal.aborted) {
      log.warn('Replacing the worker pool after a database error');
      await runWorkerPool(context, pool, handlers, shutdown.signal);
    }
  }

  const supervision = superviseWorkerPool();
  return async () => {
    shutdown.abort();
    await supervision;
    await pool.end();
  };
}
