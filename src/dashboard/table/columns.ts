import type { Cell, CellType, TablePayload } from '@binnacle/protocol';
import {
  decimalsFor,
  formatFixed,
  formatNumber,
  formatWallDate,
  needsExponent,
  parseWallTime,
} from '../../format';
import { couldBeYear, namesYear } from '../quantities';

export interface Column {
  name: string;
  type: CellType;
  cells: Cell[];
  /** Shared by the column's numbers, so that their points line up. */
  decimals: number;
  /** The texts that may be the column's widest. */
  samples: string[];
}

const MOST_SHARED_DECIMALS = 4;
const LEADING_SAMPLES = 12;

function isBlank(cell: Cell): boolean {
  return cell === null || (typeof cell === 'string' && cell.trim() === '');
}

function inferType(name: string, cells: Cell[]): CellType {
  const filled = cells.filter(cell => !isBlank(cell));
  const numbers = filled.filter(cell => typeof cell === 'number');
  // A stray "n/a" doesn't turn a column of numbers into text.
  if (numbers.length > filled.length / 2) {
    return namesYear(name) && numbers.every(couldBeYear) ? 'year' : 'number';
  }
  const areDates = filled.every(
    cell => !Number.isNaN(parseWallTime(String(cell))),
  );
  return areDates && filled.length > 0 ? 'date' : 'text';
}

export function cellText(
  cell: Cell,
  { type, decimals }: Pick<Column, 'type' | 'decimals'>,
): string {
  if (typeof cell === 'boolean') {
    return cell ? 'Yes' : 'No';
  }
  if (typeof cell === 'number' && type === 'number') {
    return decimals > MOST_SHARED_DECIMALS || needsExponent(cell)
      ? formatNumber(cell)
      : formatFixed(cell, decimals);
  }
  const text = String(cell ?? '');
  return type === 'date' ? formatWallDate(text) : text;
}

function greatest(cells: Cell[], size: (cell: Cell) => number): Cell {
  return cells.reduce((a, b) => (size(b) > size(a) ? b : a), cells[0] ?? null);
}

function readColumn(table: TablePayload, name: string, index: number): Column {
  const cells = table.rows.map(row => row[index] ?? null);
  const type = table.columnTypes?.[index] ?? inferType(name, cells);
  const decimals = cells
    .filter(cell => typeof cell === 'number')
    .reduce((most, cell) => Math.max(most, decimalsFor(cell)), 0);
  const samples = [
    ...cells.slice(0, LEADING_SAMPLES),
    greatest(cells, cell => (typeof cell === 'string' ? cell.length : 0)),
    greatest(cells, cell => (typeof cell === 'number' ? cell : 0)),
    greatest(cells, cell => (typeof cell === 'number' ? -cell : 0)),
  ].map(cell => cellText(cell, { type, decimals }));
  return { name, type, cells, decimals, samples };
}

const read = new WeakMap<TablePayload, Column[]>();

/** Read once for each table: the grid, the tile and the full view all ask. */
export function columnsOf(table: TablePayload): Column[] {
  const columns =
    read.get(table) ??
    table.columns.map((name, index) => readColumn(table, name, index));
  read.set(table, columns);
  return columns;
}

export function rowTexts(columns: Column[], row: number): string[] {
  return columns.map(column => cellText(column.cells[row] ?? null, column));
}

export function alignmentOf({ type }: Column): 'left' | 'right' {
  return type === 'number' ? 'right' : 'left';
}
