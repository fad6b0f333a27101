import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  DuckDBInstance,
  quotedIdentifier,
  quotedString,
  type DuckDBConnection,
} from '@duckdb/node-api';

export interface ParquetTable {
  /** The SQL table name, unquoted. */
  name: string;
  parquet: Uint8Array;
}

export interface OpenDatabase {
  connection: DuckDBConnection;
  close(): void;
}

type ConnectionCallback<Result> = (
  connection: DuckDBConnection,
) => Promise<Result>;

const INSTANCE_OPTIONS = {
  autoinstall_known_extensions: 'false',
  autoload_known_extensions: 'false',
  memory_limit: '768MB',
  // Disables spilling user data to disk.
  temp_directory: '',
  threads: '2',
};
/** Smaller than the default, because each row group is buffered while it is written. */
const PARQUET_ROW_GROUP_SIZE = 32_768;
const QUERY_TIMEOUT_MS = 10_000;

/**
 * Opens an in-memory database that holds only `tables` and has no file or
 * network access. DDL still runs, so callers must accept only SELECT.
 */
export async function openLockedDatabase(
  tables: ParquetTable[],
): Promise<OpenDatabase> {
  const { connection, close } = await openDatabase();
  try {
    for (const { name, parquet } of tables) {
      await withTemporaryPath(async path => {
        await writeFile(path, parquet);
        await connection.run(
          `CREATE TABLE ${quotedIdentifier(name)} AS FROM read_parquet(${quotedString(path)})`,
        );
      });
    }
    await connection.run(`
      SET enable_external_access = false;
      SET max_execution_time = ${QUERY_TIMEOUT_MS};
      SET lock_configuration = true`);
    return { connection, close };
  } catch (error) {
    close();
    throw error;
  }
}

export async function withLockedDatabase<Result>(
  tables: ParquetTable[],
  callback: ConnectionCallback<Result>,
): Promise<Result> {
  const { connection, close } = await openLockedDatabase(tables);
  return callback(connection).finally(close);
}

/** Returns the table `tableName`, which `populate` must create, as Parquet. */
export function exportParquet(
  tableName: string,
  populate: ConnectionCallback<void>,
): Promise<Uint8Array> {
  return withConnection(async connection => {
    await populate(connection);
    return withTemporaryPath(async path => {
      await connection.run(
        `COPY ${quotedIdentifier(tableName)} TO ${quotedString(path)} (FORMAT parquet, ROW_GROUP_SIZE ${PARQUET_ROW_GROUP_SIZE})`,
      );
      return readFile(path);
    });
  });
}

async function openDatabase(): Promise<OpenDatabase> {
  const instance = await DuckDBInstance.create(':memory:', INSTANCE_OPTIONS);
  const connection = await instance.connect();
  return {
    connection,
    close() {
      connection.closeSync();
      instance.closeSync();
    },
  };
}

async function withConnection<Result>(
  callback: ConnectionCallback<Result>,
): Promise<Result> {
  const { connection, close } = await openDatabase();
  return callback(connection).finally(close);
}

/** DuckDB reads and writes Parquet only through the file system. */
async function withTemporaryPath<Result>(
  callback: (path: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), 'binnacle-'));
  try {
    return await callback(join(directory, 'table.parquet'));
  } finally {
    await rm(directory, { recursive: true });
  }
}
