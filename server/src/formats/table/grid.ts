import { oneLine } from '../reading';

/** A number whose unit comes from a spreadsheet's number format. */
export interface Quantity {
  value: number;
  unit: string;
}

export type RawCell = Cell | boolean | null | undefined;

/** A normalized cell. Empty cells are `''`, and dates are in UTC. */
export type Cell = string | number | Date | Quantity;

/** An array of rows, or a source that parses them on demand. */
export interface Grid {
  at(rowIndex: number): RawCell[] | undefined;
  /** The rows in which a spreadsheet's formulas add up other rows. */
  sumFormulaIndexes?: Set<number>;
}

export interface Row {
  /** Zero-based index in the grid. */
  index: number;
  cells: Cell[];
  filledCount: number;
}

/** Characters other than the common ones that normalization never changes. */
const UNCOMMON_CHARACTER = /[^ -~¡-¬®-ɏЀ-џ€ぁ-ゖァ-ー一-鿿가-힣]/;
const MIDNIGHT_SUFFIX = ' 00:00:00';

/** Yields the non-blank rows with `startIndex <= index < endIndex`. */
export function* iterateRows(
  grid: Grid,
  startIndex = 0,
  endIndex = Infinity,
): Generator<Row> {
  for (let index = startIndex; index < endIndex; index++) {
    const cells = grid.at(index)?.map(normalizeCell);
    if (!cells) {
      return;
    }
    const filledCount = cells.reduce<number>(
      (count, cell) => (cell === '' ? count : count + 1),
      0,
    );
    if (filledCount > 0) {
      yield { index, cells, filledCount };
    }
  }
}

/** Returns up to `maxCount` non-blank rows from `startIndex` on. */
export function takeRows(
  grid: Grid,
  startIndex: number,
  maxCount: number,
): Row[] {
  const rows: Row[] = [];
  for (const row of iterateRows(grid, startIndex)) {
    rows.push(row);
    if (rows.length === maxCount) {
      break;
    }
  }
  return rows;
}

/** Returns the index of the first non-empty cell. */
export function findFirstColumn(row: Row): number {
  return row.cells.findIndex(cell => cell !== '');
}

export function formatCell(cell: Cell = ''): string {
  if (typeof cell === 'string') {
    return cell;
  }
  if (cell instanceof Date) {
    return cell
      .toISOString()
      .slice(0, 19)
      .replace('T', ' ')
      .replace(MIDNIGHT_SUFFIX, '');
  }
  return typeof cell === 'object' ? `${cell.value} ${cell.unit}` : String(cell);
}

function normalizeCell(cell: RawCell): Cell {
  if (typeof cell === 'string') {
    return normalizeText(cell);
  }
  const isInvalid =
    (typeof cell === 'number' || cell instanceof Date) &&
    !Number.isFinite(Number(cell));
  return typeof cell === 'boolean' || isInvalid ? String(cell) : (cell ?? '');
}

function normalizeText(text: string): string {
  const trimmed = text.trim();
  if (UNCOMMON_CHARACTER.test(trimmed)) {
    return oneLine(trimmed).normalize();
  }
  // Exporters write ="007" so that Excel keeps leading zeros.
  return trimmed.startsWith('="')
    ? trimmed.replace(/^="([^"]*)"$/, '$1')
    : trimmed;
}
