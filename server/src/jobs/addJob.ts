import { sql } from 'drizzle-orm';
import { prepareQuery, type Placeholders } from '../db/preparedQuery';
import type { UserTransaction } from '../db/userTransaction';

export type JobName = 'advanceRun' | 'processAttachment';

/** The queue's maximum. It would silently abandon a job, so `runJob` applies the real limit. */
const QUEUE_MAX_ATTEMPTS = 32_767;

/** A job identifies one of a user's objects and holds no other data. */
export interface JobPayload {
  userId: string;
  id: string;
}

const insertJob = prepareQuery(
  (db, { name, payload }: Placeholders<{ name: JobName; payload: string }>) =>
    db
      .select({ id: sql`id` })
      .from(
        sql`graphile_worker.add_job(${name}, ${payload}::json, max_attempts => ${QUEUE_MAX_ATTEMPTS})`,
      ),
);

/** The job exists only if the transaction commits. */
export async function addJob(
  { tx, userId }: Pick<UserTransaction, 'tx' | 'userId'>,
  name: JobName,
  id: string,
): Promise<void> {
  const payload = JSON.stringify({ userId, id } satisfies JobPayload);
  await insertJob(tx, { name, payload });
}
