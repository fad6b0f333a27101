import type { Cell } from '@binnacle/protocol';
import { formatColumnHeader } from '../../analysis/columnUnits';
import type { Table, TableColumn } from '../../formats/fileContent';
import { withLockedDatabase } from '../../formats/table/duckdb';
import type { DataTable } from '../tool';

function formatWallDate(date: Date, column?: TableColumn): string {
  const pattern =
    column?.type === 'date' ? 'YYYY-MM-DD' : 'YYYY-MM-DDThh:mm:ss';
  return date.toISOString().slice(0, pattern.length);
}

/** Decodes every row of `parquet`, without rounding or truncating any cell. */
export function readTableRows({
  name,
  columns,
  parquet,
}: Table): Promise<DataTable> {
  return withLockedDatabase([{ name: 'data', parquet }], async connection => {
    const reader = await connection.runAndReadAll('FROM data');
    const rows = reader
      .getRowsJS()
      .map(row =>
        row.map((value, index) =>
          value instanceof Date
            ? formatWallDate(value, columns[index])
            : (value as Cell),
        ),
      );
    return { name, columns: columns.map(formatColumnHeader), rows };
  });
}
