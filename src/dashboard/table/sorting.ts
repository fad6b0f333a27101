import type { Cell, CellType } from '@binnacle/protocol';
import { wallTime } from '../../format';
import { isBlank, type Column } from './columns';

export interface Sort {
  column: number;
  direction: 'ascending' | 'descending';
}

const collator = new Intl.Collator(undefined, { numeric: true });

/** Pressing a heading goes up, then down, then back to the table's own order. */
export function nextSort(
  sort: Sort | undefined,
  column: number,
): Sort | undefined {
  if (sort?.column !== column) {
    return { column, direction: 'ascending' };
  }
  return sort.direction === 'ascending'
    ? { column, direction: 'descending' }
    : undefined;
}

/** NaN for a cell that sorts as text. */
function magnitude(cell: Cell, type: CellType): number {
  if (type === 'date') {
    return wallTime(String(cell));
  }
  return type === 'text' && typeof cell === 'string' ? NaN : Number(cell);
}

function sortColumn(column: Column, direction: Sort['direction']): number[] {
  const measured: { row: number; size: number }[] = [];
  const worded: { row: number; text: string }[] = [];
  const blank: { row: number }[] = [];
  column.cells.forEach((cell, row) => {
    const size = magnitude(cell, column.type);
    if (isBlank(cell)) {
      blank.push({ row });
    } else if (Number.isNaN(size)) {
      worded.push({ row, text: String(cell).trim() });
    } else {
      measured.push({ row, size });
    }
  });
  const sign = direction === 'ascending' ? 1 : -1;
  const { compare } = collator;
  measured.sort((a, b) => sign * (a.size - b.size));
  worded.sort((a, b) => sign * compare(a.text, b.text));
  return [...measured, ...worded, ...blank].map(({ row }) => row);
}

type Orders = Partial<Record<Sort['direction'] | 'given', number[]>>;

// A tile and its full view show the same order, which is worked out once.
const known = new WeakMap<Column, Orders>();

/** Row numbers in order. Either way: numbers and dates, then text, then blanks. */
export function sortedRows(columns: Column[], sort?: Sort): number[] {
  const sorted = sort && columns[sort.column];
  const column = sorted ?? columns[0];
  if (!column) {
    return [];
  }
  const orders = known.get(column) ?? {};
  known.set(column, orders);
  return sorted
    ? (orders[sort.direction] ??= sortColumn(column, sort.direction))
    : (orders.given ??= column.cells.map((_, row) => row));
}
