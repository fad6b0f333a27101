import type { Cell, CellType } from '@binnacle/protocol';
import { wallTime } from '../../format';
import { compareCodeUnits } from '../../text/compareCodeUnits';
import type { Column } from './columns';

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
function getNumericKey(cell: Cell, type: CellType): number {
  if (type === 'date') {
    return wallTime(String(cell));
  }
  return type === 'text' && typeof cell === 'string' ? NaN : Number(cell);
}

/** Returns row indexes. Equal cells keep their original order in both directions. */
function sortColumn(column: Column, direction: Sort['direction']): number[] {
  const numericRows: { rowIndex: number; key: number }[] = [];
  const textRows: { rowIndex: number; key: string }[] = [];
  const blankRows: { rowIndex: number }[] = [];
  column.cells.forEach((rawCell, rowIndex) => {
    const cell = typeof rawCell === 'string' ? rawCell.trim() : rawCell;
    const key = getNumericKey(cell, column.type);
    if (cell === null || cell === '') {
      blankRows.push({ rowIndex });
    } else if (Number.isNaN(key)) {
      textRows.push({ rowIndex, key: String(cell) });
    } else {
      numericRows.push({ rowIndex, key });
    }
  });
  const sign = direction === 'ascending' ? 1 : -1;
  numericRows.sort((a, b) => sign * (a.key - b.key));
  // Collation is slow. Sorting by code unit first leaves it far fewer comparisons.
  textRows
    .sort((a, b) => sign * compareCodeUnits(a.key, b.key))
    .sort((a, b) =>
      a.key === b.key ? 0 : sign * collator.compare(a.key, b.key),
    );
  return [...numericRows, ...textRows, ...blankRows].map(
    ({ rowIndex }) => rowIndex,
  );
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
