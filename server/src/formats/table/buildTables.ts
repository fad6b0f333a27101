import { quotedIdentifier } from '@duckdb/node-api';
import type { ParsedContent, TableColumn } from '../fileContent';
import { exportParquet } from './duckdb';

export type Cell = string | number | boolean | Date | null | undefined;

/** Converts raw rows, header included, to typed tables and their searchable text. */
export async function buildTables(
  name: string,
  grid: Cell[][],
): Promise<ParsedContent> {
  const [header = [], ...rows] = grid;
  const columns = header.map((cell, index): TableColumn => {
    const sum = rows.reduce((total, row) => total + Number(row[index]), 0);
    if (rows.every(row => /^\d{4}-\d\d-\d\d$/.test(String(row[index])))) {
      return { name: String(cell), type: 'date' };
    }
    return Number.isNaN(sum)
      ? { name: String(cell), type: 'text' }
      : { name: String(cell), type: 'number', sum };
  });
  const parquet = await exportParquet('data', async connection => {
    const definitions = columns.map(
      column =>
        `${quotedIdentifier(column.name)} ${column.type === 'number' ? 'DOUBLE' : column.type}`,
    );
    await connection.run(`CREATE TABLE data (${definitions.join()})`);
    const appender = await connection.createAppender('data');
    for (const row of rows) {
      columns.forEach((_, index) => appender.appendVarchar(String(row[index])));
      appender.endRow();
    }
    appender.closeSync();
  });
  return {
    parts: [{ text: grid.map(row => row.join(' | ')).join('\n') }],
    tables: [{ name, rowCount: rows.length, columns, notes: [], parquet }],
  };
}
