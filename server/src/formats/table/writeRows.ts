import {
  DOUBLE,
  LIST,
  listValue,
  quotedIdentifier,
  VARCHAR,
  type DuckDBValue,
} from '@duckdb/node-api';
import type { ColumnType, Table, TableColumn } from '../fileContent';
import type { ColumnMapping } from './columnMapping';
import { convertCell } from './conversion';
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

type ColumnValues = (string | number)[];

/** SQL that casts a result of `convertCell`. Setting NULLs and dates from JavaScript takes BigInt arithmetic for each cell. */
const SQL_CASTS: Record<ColumnType, (operand: string) => string> = {
  text: operand => `nullif(${operand}, '')`,
  number: operand => `nullif(${operand}, 'NaN')`,
  datetime: operand => `epoch_ms(${SQL_CASTS.number(operand)}::BIGINT)`,
  date: operand => `${SQL_CASTS.datetime(operand)}::DATE`,
};
const BATCH_ROWS = 1024;

/** Converts `rows` according to `mappings`, and stores them as Parquet. */
export async function writeRows(
  mappings: ColumnMapping[],
  rows: Iterable<ParsedRow>,
): Promise<TableData> {
  const columns = listColumns(mappings);
  const batches = convertBatches(mappings, rows);
  const sums = mappings.map(() => new CompensatedSum());
  let rowCount = 0;

  // Each string that is passed to DuckDB costs a native call. Normalized cells have no line breaks.
  function packColumn(values: ColumnValues, index: number): DuckDBValue {
    if (columns[index]?.type === 'text') {
      return values.join('\n');
    }
    sums[index]?.addAll(values);
    return listValue(values);
  }

  const parquet = await exportParquet(
    columns.map(({ type }, index) => ({
      name: `batch_${index}`,
      type: type === 'text' ? VARCHAR : LIST(DOUBLE),
    })),
    chunk => {
      const batch = batches.next().value;
      chunk.setRows(batch ? [batch.map(packColumn)] : []);
      rowCount += batch?.[0]?.length ?? 0;
    },
    columns.map(formatUnpackedColumn).join(', '),
  );
  return { parquet, rowCount, sums: sums.map(sum => sum.value) };
}

/** Yields the converted values of up to `BATCH_ROWS` rows, by column. */
function* convertBatches(
  mappings: ColumnMapping[],
  rows: Iterable<ParsedRow>,
): Generator<ColumnValues[], undefined> {
  let batch = mappings.map((): ColumnValues => []);
  let rowCount = 0;
  for (const { cells, values } of rows) {
    mappings.forEach(({ conversion, sourceIndex }, index) =>
      batch[index]?.push(
        convertCell(conversion, cells[sourceIndex], values[sourceIndex]),
      ),
    );
    rowCount += 1;
    if (rowCount % BATCH_ROWS === 0) {
      yield batch;
      batch = mappings.map(() => []);
    }
  }
  if (rowCount % BATCH_ROWS > 0) {
    yield batch;
  }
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

/** Kahan summation, whose rounding error doesn't grow with the row count. */
class CompensatedSum {
  value = 0;
  private compensation = 0;

  /** Ignores NaN. */
  addAll(terms: ColumnValues): void {
    for (const term of terms) {
      const corrected = (Number(term) || 0) - this.compensation;
      const nextValue = this.value + corrected;
      this.compensation = nextValue - this.value - corrected;
      this.value = nextValue;
    }
  }
}
