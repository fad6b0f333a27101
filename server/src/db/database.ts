import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Log } from '../log';

/** The pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

export const CONNECTION_CONFIG: pg.ClientConfig = {
  connectionTimeoutMillis: 15_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // These two limit how long a frozen process can hold, and queue for, a user's lock.
  idle_in_transaction_session_timeout: 8000,
  statement_timeout: 15_000,
  // Detects a half-open connection, which pg closes on a timeout only in pipeline mode.
  query_timeout: 16_000,
  pipeline: true,
};

export function openPool(
  url: string,
  log: Log,
  overrides: pg.PoolConfig = {},
): pg.Pool {
  const pool = new pg.Pool({
    ...CONNECTION_CONFIG,
    ...overrides,
    connectionString: url,
  });
  // Without listeners, a dropped connection would crash the process.
  const logError = (err: Error): void =>
    log.warn({ err }, 'A database connection failed');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

/** Runs `operation` on a temporary pool whose statements have no time limit. */
export async function withMaintenancePool(
  url: string,
  log: Log,
  operation: (pool: pg.Pool) => Promise<void>,
): Promise<void> {
  const pool = openPool(url, log, { statement_timeout: 0, query_timeout: 0 });
  await operation(pool).finally(() => pool.end());
}

export function createDatabase(pool: pg.Pool): Database {
  const db: Database = drizzle(pool, DRIZZLE_CONFIG);
  // Each instance caches its column names, so it is kept for the client's lifetime.
  const databasesByClient = new WeakMap<pg.PoolClient, Database>();

  // Drizzle's own checkout leaks the client when BEGIN fails, until the pool is empty.
  db.transaction = async (operation, config) => {
    const client = await pool.connect().catch(cause => {
      throw new DrizzleQueryError('begin', [], cause);
    });
    const clientDatabase =
      databasesByClient.get(client) ?? drizzle(client, DRIZZLE_CONFIG);
    databasesByClient.set(client, clientDatabase);
    return clientDatabase
      .transaction(operation, config)
      .finally(() => client.release());
  };
  return db;
}
