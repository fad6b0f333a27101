import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { runMigrations } from 'graphile-worker';
import pg from 'pg';
import { queueLogger } from '../jobs/queueLogger';
import type { Log } from '../log';

/** The pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const CONNECT_TIMEOUT_MS = 15_000;
const IDLE_IN_TRANSACTION_MS = 8000;

export function openPool(url: string, log: Log): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    // A frozen process must not keep a user's lock from the others.
    idle_in_transaction_session_timeout: IDLE_IN_TRANSACTION_MS,
  });
  // Without listeners, a dropped connection would end the process.
  const report = (err: Error): void =>
    log.warn({ err }, 'A database connection failed');
  pool.on('error', report);
  pool.on('connect', client => client.on('error', report));
  return pool;
}

export function databaseOn(pool: pg.Pool): Database {
  return drizzle(pool, { casing: 'snake_case' });
}

/** Safe beside other processes that are starting: they take turns. */
export async function migrateDatabase(
  pool: pg.Pool,
  migrationsFolder: string,
  log: Log,
): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await runMigrations({ pgPool: pool, logger: queueLogger(log) });
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    // Closing the connection is what releases the lock.
    client.release(true);
  }
}
