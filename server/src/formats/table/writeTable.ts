import {
  DuckDBDateValue,
  DuckDBTimestampValue,
  DATE,
  DOUBLE,
  TIMESTAMP,
  VARCHAR,
  type DuckDBType,
  type DuckDBValue,
} from '@duckdb/node-api';
import { roundToPrecision } from '../../rounding';
import type { ColumnType, Table } from '../fileContent';
import type { ColumnMapping } from './columnMapping';
import { exportParquet } from './duckdb';
import type { Cell } from './grid';
import { DAY_MS } from './parseDate';

const SQL_TYPES: Record<ColumnType, DuckDBType> = {
  number: DOUBLE,
  date: DATE,
  datetime: TIMESTAMP,
  text: VARCHAR,
};
const DUCKDB_VECTOR_SIZE = 2048;
const MAX_NAME_LENGTH = 200;

/** The second pass: converts `rows` and stores them as Parquet. */
export async function writeTable(
  name: string,
  mappings: ColumnMapping[],
  rows: Iterable<{ cells: Cell[] }>,
): Promise<Table> {
  const names = deduplicateNames(mappings.map(({ column }) => column.name));
  const writers = mappings.map((mapping, index) => ({
    mapping,
    column: { ...mapping.column, name: names[index] ?? '' },
    sum: new CompensatedSum(),
  }));
  const schema = writers.map(({ column }) => ({
    name: column.name,
    type: SQL_TYPES[column.type],
  }));
  const batches = iterateBatches(rows);
  let rowCount = 0;
  const parquet = await exportParquet(schema, chunk => {
    const batch = batches.next().value ?? [];
    chunk.rowCount = batch.length;
    writers.forEach(({ mapping, column, sum }, columnIndex) => {
      const values = batch.map(({ cells }) => {
        const value = mapping.convertCell(cells[mapping.sourceIndex] ?? '');
        if (mapping.isSummable && typeof value === 'number') {
          sum.add(value);
        }
        return toDuckDbValue(column.type, value);
      });
      chunk.setColumnValues(columnIndex, values);
    });
    rowCount += batch.length;
  });
  return {
    name,
    rowCount,
    columns: writers.map(({ mapping, column, sum }) =>
      mapping.isSummable ? { ...column, sum: sum.value } : column,
    ),
    notes: mappings.flatMap(mapping => mapping.notes),
    parquet,
  };
}

function* iterateBatches<Item>(
  items: Iterable<Item>,
): Generator<Item[], undefined> {
  let batch: Item[] = [];
  for (const item of items) {
    batch.push(item);
    if (batch.length === DUCKDB_VECTOR_SIZE) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}

function toDuckDbValue(
  type: ColumnType,
  value: string | number | null,
): DuckDBValue {
  if (typeof value !== 'number' || type === 'number') {
    return value;
  }
  return type === 'date'
    ? new DuckDBDateValue(value / DAY_MS)
    : new DuckDBTimestampValue(BigInt(value) * 1000n);
}

/** Appends " 2", " 3" and so on to repeated names. SQL identifiers are case-insensitive. */
function deduplicateNames(names: string[]): string[] {
  const usedNames = new Set<string>();
  return names.map(name => {
    const baseName = name.slice(0, MAX_NAME_LENGTH).toWellFormed();
    let uniqueName = baseName;
    for (let suffix = 2; usedNames.has(uniqueName.toLowerCase()); suffix++) {
      uniqueName = `${baseName} ${suffix}`;
    }
    usedNames.add(uniqueName.toLowerCase());
    return uniqueName;
  });
}

/** Kahan summation, whose rounding error doesn't grow with the row count. */
class CompensatedSum {
  private sum = 0;
  private compensation = 0;

  get value(): number {
    return roundToPrecision(this.sum);
  }

  add(term: number): void {
    const corrected = term - this.compensation;
    const nextSum = this.sum + corrected;
    this.compensation = nextSum - this.sum - corrected;
    this.sum = nextSum;
  }
}
