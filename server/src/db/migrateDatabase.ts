import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { queueLogger } from '../jobs/queueLogger';
import type { Log } from '../log';
import { withMaintenancePool } from './database';

/** An advisory lock serialises processes that start concurrently. */
export function migrateDatabase(
  url: string,
  migrationsDirectory: string,
  log: Log,
): Promise<void> {
  return withMaintenancePool(url, log, async pool => {
    const client = await pool.connect();
    try {
      await client.query("select pg_advisory_lock(hashtext('migrations'))");
      await runMigrations({ pgPool: pool, logger: queueLogger(log) });
      await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
    } finally {
      // Closing the connection releases the lock.
      client.release(true);
    }
  });
}
