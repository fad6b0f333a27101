import { isDeepStrictEqual } from 'node:util';
import type { DuckDBConnection } from '@duckdb/node-api';
import {
  openLockedDatabase,
  type OpenDatabase,
  type ParquetTable,
} from '../formats/table/duckdb';

/** Covers the model call between a step's profile and its queries. */
const RETENTION_MS = 30_000;

let cached: { tables: ParquetTable[]; database: OpenDatabase } | undefined;
let expiryTimer: NodeJS.Timeout | undefined;

function closeCachedDatabase(): void {
  cached?.database.close();
  cached = undefined;
}

/** DuckDB invalidates the whole instance after an internal error. */
function isUsable({ connection }: OpenDatabase): Promise<boolean> {
  return connection.run('SELECT 1').then(
    () => true,
    () => false,
  );
}

async function getDatabase(tables: ParquetTable[]): Promise<OpenDatabase> {
  if (
    cached &&
    isDeepStrictEqual(cached.tables, tables) &&
    (await isUsable(cached.database))
  ) {
    return cached.database;
  }
  closeCachedDatabase();
  cached = { tables, database: await openLockedDatabase(tables) };
  return cached.database;
}

/**
 * Runs the read-only `callback` on a locked database, which is reused if the previous
 * call had identical `tables`. Calls must not overlap; a child runs one task at a time.
 */
export async function withCachedDatabase<Result>(
  tables: ParquetTable[],
  callback: (connection: DuckDBConnection) => Promise<Result>,
): Promise<Result> {
  clearTimeout(expiryTimer);
  try {
    const { connection } = await getDatabase(
      tables.map(({ name, parquet }) => ({ name, parquet })),
    );
    return await callback(connection);
  } finally {
    expiryTimer = setTimeout(closeCachedDatabase, RETENTION_MS).unref();
  }
}
