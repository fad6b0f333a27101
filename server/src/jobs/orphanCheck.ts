import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { PeriodicTask } from './periodicTasks';
import type { Delivery } from './delivery';

const CHECK_INTERVAL_MS = 2000;

interface OrphanCheckOptions {
  db: Database;
  workerId: string;
  concurrency: number;
  running: ReadonlySet<Delivery>;
  onOrphan(): void;
}

/** Detects a job that is locked by `workerId` but not running, because the reply to its fetch was lost. */
export function createOrphanCheck(options: OrphanCheckOptions): PeriodicTask {
  const { db, workerId, concurrency, running, onOrphan } = options;
  let previousIds: string[] = [];

  async function findIdleJobIds(): Promise<string[]> {
    const { rows } = await db.execute<Pick<Delivery, 'id'>>(
      sql`select id from graphile_worker.jobs where locked_by = ${workerId}`,
    );
    const runningIds = new Set(Array.from(running, ({ id }) => id));
    // A saturated pool legitimately holds prefetched jobs.
    return running.size < concurrency
      ? rows.map(({ id }) => id).filter(id => !runningIds.has(id))
      : [];
  }

  return {
    name: 'orphan check',
    everyMs: CHECK_INTERVAL_MS,
    async run() {
      const idleIds = await findIdleJobIds();
      // Every job is briefly idle before it starts and after it ends, so one sighting is not enough.
      if (idleIds.some(id => previousIds.includes(id))) {
        onOrphan();
      }
      previousIds = idleIds;
    },
  };
}
