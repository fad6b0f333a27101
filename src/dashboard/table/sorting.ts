import type { Cell, CellType } from '@binnacle/protocol';
import { parseWallTime } from '../../format';
import { compareCodeUnits } from '../../text/compareCodeUnits';
import type { Column } from './columns';
import { createLazySortedList, type SortedList } from './lazySortedList';

export interface Sort {
  column: number;
  direction: 'ascending' | 'descending';
}

/** A number for numbers and dates, a string for text, and null for a blank cell. */
type SortKey = number | string | null;

const collator = new Intl.Collator(undefined, { numeric: true });

/** Cycles through ascending, descending and unsorted. */
export function getNextSort(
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

function getSortKey(rawCell: Cell, type: CellType): SortKey {
  const cell = typeof rawCell === 'string' ? rawCell.trim() : rawCell;
  if (cell === null || cell === '') {
    return null;
  }
  if (type === 'text' && typeof cell === 'string') {
    return cell;
  }
  const value = type === 'date' ? parseWallTime(String(cell)) : Number(cell);
  return Number.isNaN(value) ? String(cell) : value;
}

/** In both directions, numbers and dates come first, then text, then blanks. */
function getGroupIndex(key: SortKey): number {
  if (key === null) {
    return 2;
  }
  return typeof key === 'string' ? 1 : 0;
}

function compareKeys(a: SortKey, b: SortKey, sign: 1 | -1): number {
  if (a === b) {
    return 0;
  }
  if (typeof a === 'number' && typeof b === 'number') {
    return sign * (a - b);
  }
  if (typeof a === 'string' && typeof b === 'string') {
    return sign * (collator.compare(a, b) || compareCodeUnits(a, b));
  }
  return getGroupIndex(a) - getGroupIndex(b);
}

/** Returns the row indexes in order. Equal cells keep their original order in both directions. */
export function sortRows(columns: Column[], sort?: Sort): SortedList {
  const rowIndexes = columns[0]?.cells.map((_, rowIndex) => rowIndex) ?? [];
  const column = sort && columns[sort.column];
  if (!column) {
    return createLazySortedList(rowIndexes, (a, b) => a - b);
  }
  const keys = column.cells.map(cell => getSortKey(cell, column.type));
  const sign = sort.direction === 'ascending' ? 1 : -1;
  return createLazySortedList(
    rowIndexes,
    (a, b) => compareKeys(keys[a] ?? null, keys[b] ?? null, sign) || a - b,
  );
}
