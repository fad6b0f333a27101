import { sql } from 'drizzle-orm';
import type { UserTransaction } from '../db/userTransaction';

export type JobName = 'advanceRun' | 'processAttachment';

/** The queue's maximum. It would silently abandon a job, so `runJob` applies the real limit. */
const QUEUE_MAX_ATTEMPTS = 32_767;

/** A job identifies one of a user's objects and holds no other data. */
export interface JobPayload {
  userId: string;
  id: string;
}

/** The job exists only if the transaction commits. */
export async function addJob(
  { tx, userId }: Pick<UserTransaction, 'tx' | 'userId'>,
  name: JobName,
  id: string,
): Promise<void> {
  const payload = JSON.stringify({ userId, id } satisfies JobPayload);
  await tx.execute(
    sql`select 1 from graphile_worker.add_job(${name}, ${payload}::json, max_attempts => ${QUEUE_MAX_ATTEMPTS})`,
  );
}
