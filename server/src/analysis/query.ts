import type { Cell, CellType } from '@binnacle/protocol';
import type { TableColumn } from '../formats/fileContent';

export interface QueryTable {
  /** The SQL table name, unquoted. */
  name: string;
  columns: TableColumn[];
  parquet: Uint8Array;
}

/** What a query may read and use as literals. */
export interface QueryScope {
  tables: QueryTable[];
  /** The numbers in the user's own messages. */
  userNumbers: number[];
}

export interface QueryProvenance {
  sql: string;
  tableNames: string[];
  /** Rows that satisfy the WHERE clause, if the query scans a single table once. */
  matchedRowCount?: number;
  /** The numbers in its filters and limits, which a title may repeat. */
  filterNumbers: number[];
}

export interface ResultColumn {
  name: string;
  type: CellType;
  unit?: string;
}

export interface QueryResult extends QueryProvenance {
  columns: ResultColumn[];
  rows: Cell[][];
  /** Exceeds `rows.length` if the result was truncated. */
  totalRowCount: number;
  /** Whether the query ran once for each currency or other unit, so its rows are not comparable. */
  isPerUnit: boolean;
  /** Whether the query has a LIMIT clause. */
  hasLimit: boolean;
}

/** `error` is addressed to the model, for its repair attempt. */
export interface QueryFailure {
  sql: string;
  error: string;
  /** Set if a series was refused because its values have these different units. */
  mixedUnits?: string[];
}

export function isQueryFailure(outcome: object): outcome is QueryFailure {
  return 'error' in outcome;
}
