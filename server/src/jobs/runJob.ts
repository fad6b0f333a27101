import pRetry from 'p-retry';
import type { Context } from '../context';
import { retryDuringOutage } from '../db/outage';
import { asProblem, Problem } from '../problem';
import type { JobPayload } from './addJob';
import type { Delivery } from './delivery';

const MAX_RETRIES = 2;
/** A job whose process died this often is assumed to be the cause. */
export const MAX_DELIVERIES = 25;

export interface Job extends JobPayload {
  delivery: Delivery;
  /** Aborted when the worker pool stops, after which the job is requeued. */
  signal: AbortSignal;
}

/** Delivery is at least once, so both methods must be idempotent. */
export interface JobHandler {
  run(context: Context, job: Job): Promise<void>;
  /** Moves the job's object to a final state after `run` has failed permanently. */
  fail(context: Context, job: Job, problem: Problem): Promise<void>;
}

/**
 * Retries in this process, because the queue's backoff grows to hours. A database
 * outage is retried without limit, a Problem never, and any other error MAX_RETRIES times.
 */
export async function runJob(
  context: Context,
  handler: JobHandler,
  job: Job,
): Promise<void> {
  const { signal, delivery } = job;
  try {
    if (delivery.attempts > MAX_DELIVERIES) {
      throw new Error(
        `Job ${delivery.id} exceeded ${MAX_DELIVERIES} deliveries`,
      );
    }
    await pRetry(
      () => retryDuringOutage(() => handler.run(context, job), signal),
      {
        retries: MAX_RETRIES,
        shouldRetry: ({ error }) => !(error instanceof Problem),
        signal,
      },
    );
  } catch (error) {
    if (!signal.aborted) {
      const problem = asProblem(error, context.log);
      await retryDuringOutage(
        () => handler.fail(context, job, problem),
        signal,
      );
    }
  }
}
