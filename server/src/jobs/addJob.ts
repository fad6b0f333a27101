import { sql } from 'drizzle-orm';
import type { UserTransaction } from '../db/userTransaction';

export type JobName = 'advanceRun' | 'processAttachment';

/** A job names one of a user's objects and holds nothing else. */
export interface Job {
  userId: string;
  id: string;
  /** Counts from 1. A job that throws, or whose process dies, is tried again. */
  attempt: number;
  /** Aborted when this process is stopping; the job then goes to another. */
  signal: AbortSignal;
}

/** The job exists only if the transaction commits. */
export async function addJob(
  { tx, userId }: UserTransaction,
  name: JobName,
  id: string,
): Promise<void> {
  const payload = JSON.stringify({ userId, id });
  await tx.execute(
    sql`select 1 from graphile_worker.add_job(${name}, ${payload}::json)`,
  );
}
