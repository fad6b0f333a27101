import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { prepareQuery, type Placeholders } from '../db/preparedQuery';

/** One lock of a job by a worker pool. Each lock increments `attempts`, which makes it a fencing token. */
export interface Delivery {
  id: string;
  attempts: number;
}

const selectJob = prepareQuery((db, { id }: Placeholders<{ id: string }>) =>
  db
    .select({ attempts: sql<number>`attempts` })
    .from(sql`graphile_worker.jobs`)
    .where(sql`id = ${id}`),
);

/** A delivery stops being current when its process misses heartbeats and the job is locked again. */
export async function getDeliveryStatus(
  db: Database,
  { id, attempts }: Delivery,
): Promise<'current' | 'redelivered' | 'completed'> {
  const [job] = await selectJob(db, { id });
  if (!job) {
    return 'completed';
  }
  return job.attempts === attempts ? 'current' : 'redelivered';
}
