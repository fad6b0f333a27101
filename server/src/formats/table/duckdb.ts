import { readFile, writeFile } from 'node:fs/promises';
import {
  DuckDBInstance,
  DuckDBTableFunction,
  quotedIdentifier,
  quotedString,
  type DuckDBConnection,
  type DuckDBType,
  type DuckDBValue,
} from '@duckdb/node-api';
import { withTemporaryPath } from '../temporaryPath';
import { Prefetcher } from './prefetcher';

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
/** Each row group is buffered while it is written. */
const ROW_GROUP_CELLS = 131_072;
const MIN_ROW_GROUP_ROWS = 2048;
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

/** Returns the result of `selectList` over `rows` as Parquet. Rethrows an error of `rows`. */
export async function exportParquet(
  columns: { name: string; type: DuckDBType }[],
  rows: Iterator<DuckDBValue[]>,
  selectList = '*',
): Promise<Uint8Array> {
  const prefetcher = new Prefetcher(rows);
  const parquet = await withDatabase(connection => {
    connection.registerTableFunction(
      DuckDBTableFunction.create({
        name: 'source_rows',
        bindFunction: info =>
          columns.forEach(({ name, type }) => info.addResultColumn(name, type)),
        initFunction: info => info.setMaxThreads(1),
        mainFunction(_info, chunk) {
          const row = prefetcher.takeItem();
          chunk.setRows(row ? [row] : []);
        },
      }),
    );
    return copyToParquet(
      connection,
      `SELECT ${selectList} FROM source_rows()`,
      columns.length,
    );
  });
  prefetcher.throwIfFailed();
  return parquet;
}

/** Returns the result of `selectItems` over the rows of `parquet`. */
export function transformParquet(
  parquet: Uint8Array,
  selectItems: string[],
): Promise<Uint8Array> {
  return withTemporaryPath(async path => {
    await writeFile(path, parquet);
    return withDatabase(connection =>
      copyToParquet(
        connection,
        `SELECT ${selectItems.join(', ')} FROM read_parquet(${quotedString(path)})`,
        selectItems.length,
      ),
    );
  });
}

function copyToParquet(
  connection: DuckDBConnection,
  query: string,
  columnCount: number,
): Promise<Uint8Array> {
  const rowGroupSize = Math.max(
    MIN_ROW_GROUP_ROWS,
    Math.floor(ROW_GROUP_CELLS / columnCount),
  );
  return withTemporaryPath(async path => {
    await connection.run(
      `COPY (${query}) TO ${quotedString(path)} (FORMAT parquet, COMPRESSION zstd, COMPRESSION_LEVEL 1, ROW_GROUP_SIZE ${rowGroupSize})`,
    );
    return readFile(path);
  });
}

async function withDatabase<Result>(
  callback: ConnectionCallback<Result>,
): Promise<Result> {
  const { connection, close } = await openDatabase();
  return callback(connection).finally(close);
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
