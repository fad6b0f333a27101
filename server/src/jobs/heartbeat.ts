import { lt, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { PeriodicTask } from './periodicTasks';
import { heartbeats } from './tables';

const HEARTBEAT_INTERVAL_MS = 1000;
/** Uses the database's clock, which every process shares. */
const EXPIRY_CUTOFF = sql`now() - interval '5 seconds'`;

async function recordHeartbeat(db: Database, workerId: string): Promise<void> {
  await db
    .insert(heartbeats)
    .values({ workerId })
    .onConflictDoUpdate({
      target: heartbeats.workerId,
      set: { seenAt: sql`now()` },
    });
}

/** Starts from the locks, because a process can die before its first heartbeat. */
async function unlockExpiredWorkers(db: Database): Promise<void> {
  await db.delete(heartbeats).where(lt(heartbeats.seenAt, EXPIRY_CUTOFF));
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array[locked_by])
    from graphile_worker.jobs
    where locked_at < ${EXPIRY_CUTOFF}
      and locked_by not in (select ${heartbeats.workerId} from ${heartbeats})
    group by locked_by`);
}

/** Unlocks the jobs of dead worker pools, for which the queue alone would wait four hours. */
export function createHeartbeat(db: Database, workerId: string): PeriodicTask {
  return {
    name: 'heartbeat',
    everyMs: HEARTBEAT_INTERVAL_MS,
    async run() {
      await recordHeartbeat(db, workerId);
      await unlockExpiredWorkers(db);
    },
  };
}
