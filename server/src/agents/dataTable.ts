import type { Cell } from '@binnacle/protocol';
import type { DataTable } from './tool';

export function countTotalRows({ rows, storage }: DataTable): number {
  return storage?.rowCount ?? rows.length;
}

export function hasAllRows(table: DataTable): boolean {
  return table.rows.length === countTotalRows(table);
}

/** A lower bound on the length of `rows` in any text format: each cell and one separator. */
export function measureTextLength(rows: Cell[][]): number {
  return rows.reduce((length, row) => length + row.join().length + 1, 0);
}
