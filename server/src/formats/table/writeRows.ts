import {
  DOUBLE,
  LIST,
  quotedIdentifier,
  VARCHAR,
  type DuckDBValue,
} from '@duckdb/node-api';
import type { ColumnType, TableColumn } from '../fileContent';
import { createColumnBuffer } from './columnBuffer';
import type { ColumnMapping } from './columnMapping';
import { listColumns } from './createTable';
import { exportParquet } from './duckdb';
import type { ParsedRow } from './tableProfile';

/** The stored rows of a table. */
export interface TableData {
  parquet: Uint8Array;
  rowCount: number;
  /** One for each column; meaningful for number columns only. */
  sums: number[];
}

/** SQL that casts a converted cell. Setting NULLs and dates from JavaScript takes BigInt arithmetic for each cell. */
const SQL_CASTS: Record<ColumnType, (operand: string) => string> = {
  text: operand => `nullif(${operand}, '')`,
  number: operand => `nullif(${operand}, 'NaN')`,
  datetime: operand => `epoch_ms(${SQL_CASTS.number(operand)}::BIGINT)`,
  date: operand => `${SQL_CASTS.datetime(operand)}::DATE`,
};
const BATCH_CELLS = 32_768;
const MIN_BATCH_ROWS = 512;

/** Converts `rows` according to `mappings`, and stores them as Parquet. */
export async function writeRows(
  mappings: ColumnMapping[],
  rows: Iterable<ParsedRow>,
): Promise<TableData> {
  const columns = listColumns(mappings);
  const buffers = mappings.map(({ conversion, sourceIndex }) =>
    createColumnBuffer(conversion, sourceIndex),
  );
  const batchRowCount = Math.max(
    MIN_BATCH_ROWS,
    Math.floor(BATCH_CELLS / columns.length),
  );
  let rowCount = 0;

  function* iterateBatches(): Generator<DuckDBValue[]> {
    for (const row of rows) {
      for (const buffer of buffers) {
        buffer.addRow(row);
      }
      rowCount += 1;
      if (rowCount % batchRowCount === 0) {
        yield buffers.map(buffer => buffer.takeBatch());
      }
    }
    if (rowCount % batchRowCount > 0) {
      yield buffers.map(buffer => buffer.takeBatch());
    }
  }

  const parquet = await exportParquet(
    columns.map(({ type }, index) => ({
      name: `batch_${index}`,
      type: type === 'text' ? VARCHAR : LIST(DOUBLE),
    })),
    iterateBatches(),
    columns.map(formatUnpackedColumn).join(', '),
  );
  return { parquet, rowCount, sums: buffers.map(buffer => buffer.sum) };
}

export function formatCast(type: ColumnType, operand: string): string {
  return SQL_CASTS[type](operand);
}

function formatUnpackedColumn(
  { name, type }: TableColumn,
  index: number,
): string {
  const batch = `#${index + 1}`;
  const list = type === 'text' ? `string_split(${batch}, chr(10))` : batch;
  return `${formatCast(type, `unnest(${list})`)} AS ${quotedIdentifier(name)}`;
}
