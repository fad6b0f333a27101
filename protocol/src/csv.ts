import type { Cell } from './components';

// Without it, Excel decodes the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

const FORMULA = /^[\s"]*[=+\-@＝＋－＠]/;
// A spreadsheet set to another separator starts a new cell at any of these.
const POSSIBLE_CELL = /[^;\t\r\n]+/g;

function formatField(cell: Cell): string {
  if (typeof cell !== 'string') {
    return String(cell ?? '');
  }
  const escaped = cell.replace(POSSIBLE_CELL, part =>
    FORMULA.test(part) ? `'${part}` : part,
  );
  return `"${escaped.replaceAll('"', '""')}"`;
}

/** Serialises `rows`, unrounded, so that a spreadsheet evaluates no cell as a formula. */
export function formatCsv(columns: string[], rows: Cell[][]): string {
  const lines = [columns, ...rows].map(row =>
    columns.map((_, index) => formatField(row[index] ?? null)).join(','),
  );
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}
