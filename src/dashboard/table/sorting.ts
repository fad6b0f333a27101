import type { Cell, CellType } from '@binnacle/protocol';
import { wallTime } from '../../format';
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

/** Maps each distinct trimmed cell to its row indexes. Blank cells share the key `null`. */
function groupRowsByCell(cells: Cell[]): Map<Cell, number[]> {
  const rowsByCell = new Map<Cell, number[]>();
  cells.forEach((cell, rowIndex) => {
    const key = typeof cell === 'string' ? cell.trim() || null : cell;
    const rowIndexes = rowsByCell.get(key);
    if (rowIndexes) {
      rowIndexes.push(rowIndex);
    } else {
      rowsByCell.set(key, [rowIndex]);
    }
  });
  return rowsByCell;
}

function sortColumn(column: Column, direction: Sort['direction']): number[] {
  const rowsByCell = groupRowsByCell(column.cells);
  const numericCells: { cell: Cell; key: number }[] = [];
  const textCells: Cell[] = [];
  for (const cell of rowsByCell.keys()) {
    if (cell === null) {
      continue;
    }
    const key = getNumericKey(cell, column.type);
    if (Number.isNaN(key)) {
      textCells.push(cell);
    } else {
      numericCells.push({ cell, key });
    }
  }
  numericCells.sort((a, b) => a.key - b.key);
  // Collation is slow. Sorting by code unit first leaves it far fewer comparisons.
  textCells.sort().sort((a, b) => collator.compare(String(a), String(b)));
  if (direction === 'descending') {
    numericCells.reverse();
    textCells.reverse();
  }
  return [...numericCells.map(({ cell }) => cell), ...textCells, null].flatMap(
    cell => rowsByCell.get(cell) ?? [],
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
