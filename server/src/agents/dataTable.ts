import type { Cell } from '@binnacle/protocol';
import { distinctBy } from '../evidence/lists';
import type { DataTable, Output, TableReference } from './tool';

export function countTotalRows({ rows, storage }: DataTable): number {
  return storage?.rowCount ?? rows.length;
}

export function hasAllRows(table: DataTable): boolean {
  return table.rows.length === countTotalRows(table);
}

/** The non-empty stored tables that `outputs` hold or inherited, each listed once. */
export function listTableReferences(outputs: Output[]): TableReference[] {
  const direct = outputs
    .flatMap(({ tables = [] }) => tables)
    .flatMap(({ storage, citations = [] }) =>
      storage?.rowCount
        ? { attachmentId: storage.attachmentId, citations }
        : [],
    );
  const inherited = outputs.flatMap(output => output.inheritedTables ?? []);
  return distinctBy(
    [...direct, ...inherited],
    ({ attachmentId }) => attachmentId,
  );
}

/** A lower bound on the length of `rows` in any text format: each cell and one separator. */
export function measureTextLength(rows: Cell[][]): number {
  return rows.reduce((length, row) => length + row.join().length + 1, 0);
}
