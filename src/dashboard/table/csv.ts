import type { Cell, TablePayload } from '@binnacle/protocol';
import { fileName, type TextFile } from '../../platform/sharing';

// Without it, Excel reads the file in the computer's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

const FORMULA = /^[\s"]*[=+\-@＝＋－＠]/;
// A spreadsheet set to another separator starts a new cell at any of these.
const POSSIBLE_CELL = /[^;\t\r\n]+/g;

function field(cell: Cell): string {
  if (typeof cell !== 'string') {
    return String(cell ?? '');
  }
  const inert = cell.replace(POSSIBLE_CELL, part =>
    FORMULA.test(part) ? `'${part}` : part,
  );
  return `"${inert.replaceAll('"', '""')}"`;
}

/** The given rows, unrounded, as a file in which no cell can become a formula. */
export function csvFile(table: TablePayload, rows: number[]): TextFile {
  const chosen = rows.map(row => table.rows[row] ?? []);
  const lines = [table.columns, ...chosen].map(row =>
    table.columns.map((_, column) => field(row[column] ?? null)).join(','),
  );
  return {
    name: fileName(table.title, 'csv'),
    mimeType: 'text/csv',
    text: `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`,
  };
}
