import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { Chore } from './chores';
import { heartbeats } from './tables';

/**
 * Frees the jobs of a process that has been silent for five seconds. Left to
 * itself, the queue would wait four hours. Times are the database's, which
 * every process shares.
 */
export function heartbeat(db: Database, workerId: string): Chore {
  return {
    name: 'heartbeat',
    everyMs: 1000,
    async run() {
      await db
        .insert(heartbeats)
        .values({ workerId })
        .onConflictDoUpdate({
          target: heartbeats.workerId,
          set: { seenAt: sql`now()` },
        });
      await db.execute(sql`
        with silent as (
          delete from ${heartbeats}
          where ${heartbeats.seenAt} < now() - interval '5 seconds'
          returning worker_id
        )
        select graphile_worker.force_unlock_workers(array[worker_id]) from silent`);
    },
  };
}
