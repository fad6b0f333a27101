import { DrizzleQueryError } from 'drizzle-orm';
import pRetry from 'p-retry';
import pg from 'pg';
import type { Log } from '../log';
import { asProblem, Problem } from '../problem';

const RETRY_DELAY_MS = 250;

/**
 * SQLSTATEs of connection exceptions (08), insufficient resources (53), shutdowns
 * and statement timeouts (57), an idle transaction's timeout, and a read-only standby.
 */
const OUTAGE_SQLSTATE = /^(08|53|57|25P03|25006)/;

/** Whether a query failed because of the database's availability. It may still have committed. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) {
    return false;
  }
  const { cause } = error;
  // pg gives connection errors no class or code. A TypeError is an unserialisable parameter.
  return cause instanceof pg.DatabaseError
    ? OUTAGE_SQLSTATE.test(cause.code ?? '')
    : !(cause instanceof TypeError);
}

/** Like `asProblem`, but maps a database outage to a 503. */
export function mapServerError(error: unknown, log: Log): Problem {
  return isDatabaseOutage(error)
    ? new Problem(
        'database_down',
        "The database isn't answering. Try again in a moment.",
        503,
      )
    : asProblem(error, log);
}

/** Repeats the idempotent `operation` until the outage ends or `signal` aborts. It always runs once. */
export function retryDuringOutage(
  operation: () => Promise<void>,
  signal: AbortSignal,
): Promise<void> {
  return pRetry(operation, {
    shouldRetry: ({ error }) => isDatabaseOutage(error) && !signal.aborted,
    retries: Infinity,
    factor: 1,
    minTimeout: RETRY_DELAY_MS,
    randomize: true,
  });
}
