import type { Cell } from '@binnacle/protocol';
import type { Table, TableColumn } from '../../formats/fileContent';
import { withLockedDatabase } from '../../formats/table/duckdb';
import { measureTextLength } from '../dataTable';

interface RowRequest {
  table: Table;
  minRowCount: number;
  maxTextLength: number;
}

function convertCell(value: unknown, column?: TableColumn): Cell {
  if (!(value instanceof Date)) {
    return value as Cell;
  }
  const pattern =
    column?.type === 'date' ? 'YYYY-MM-DD' : 'YYYY-MM-DDThh:mm:ss';
  return value.toISOString().slice(0, pattern.length);
}

/** Decodes at least `minRowCount` rows, unrounded, and stops at the first that exceeds `maxTextLength`. */
export function readFirstRows({
  table: { columns, parquet },
  minRowCount,
  maxTextLength,
}: RowRequest): Promise<Cell[][]> {
  return withLockedDatabase([{ name: 'data', parquet }], async connection => {
    const result = await connection.stream('FROM data');
    const rows: Cell[][] = [];
    let textLength = 0;
    for await (const chunk of result.yieldRowsJs()) {
      for (const values of chunk) {
        if (rows.length >= minRowCount && textLength > maxTextLength) {
          return rows;
        }
        const row = values.map((value, index) =>
          convertCell(value, columns[index]),
        );
        rows.push(row);
        textLength += measureTextLength([row]);
      }
    }
    return rows;
  });
}
