import { rowTexts, type Column } from './columns';

function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/**
 * Keeps the rows that hold every word of a query, as shown ("1,200") or as
 * stored ("1200"), whatever the case and accents.
 */
export function createRowFilter(
  columns: Column[],
): (rows: number[], query: string) => number[] {
  const searchable: string[] = [];
  function textOf(row: number): string {
    searchable[row] ??= fold(
      [
        ...rowTexts(columns, row),
        ...columns.map(({ cells }) => cells[row]),
      ].join(' '),
    );
    return searchable[row];
  }
  return (rows, query) => {
    const words = fold(query).split(/\s+/).filter(Boolean);
    return rows.filter(row => words.every(word => textOf(row).includes(word)));
  };
}
