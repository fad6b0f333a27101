import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';

/** One lock of a job by a worker pool. Each lock increments `attempts`, which makes it a fencing token. */
export interface Delivery {
  id: string;
  attempts: number;
}

/** A delivery stops being current when its process misses heartbeats and the job is locked again. */
export async function getDeliveryStatus(
  db: Database,
  { id, attempts }: Delivery,
): Promise<'current' | 'redelivered' | 'completed'> {
  const { rows } = await db.execute<Pick<Delivery, 'attempts'>>(
    sql`select attempts from graphile_worker.jobs where id = ${id}`,
  );
  const [job] = rows;
  if (!job) {
    return 'completed';
  }
  return job.attempts === attempts ? 'current' : 'redelivered';
}
