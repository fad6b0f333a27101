import { Problem } from '../../problem';
import { ColumnProfile } from './columnProfile';
import { findFirstColumn, type Row } from './grid';
import { parseCell, type CellParser } from './parseCell';
import type { TypedValue } from './typedValue';

export interface ParsedRow extends Row {
  /** One for each cell; undefined for empty and text cells. */
  values: (TypedValue | undefined)[];
  followsBlankRow: boolean;
}

export const MAX_COLUMNS = 2000;

function assertColumnCount(columnCount: number): void {
  if (columnCount > MAX_COLUMNS) {
    throw new Problem(
      'too_large',
      `A table has more than ${MAX_COLUMNS.toLocaleString('en')} columns.`,
      422,
    );
  }
}

/** Statistics on the data rows seen so far. */
export class TableProfile {
  readonly columns: ColumnProfile[];
  rowCount = 0;

  constructor(cellParsers: CellParser[]) {
    assertColumnCount(cellParsers.length);
    this.columns = cellParsers.map(parser => new ColumnProfile(parser));
  }

  parseRow(
    { index, cells, filledCount }: Row,
    followsBlankRow: boolean,
  ): ParsedRow {
    const values = cells.map((cell, columnIndex) =>
      (this.columns[columnIndex]?.parseCell ?? parseCell)(cell),
    );
    return { index, cells, filledCount, values, followsBlankRow };
  }

  addRow({ cells, values, index }: ParsedRow): void {
    this.rowCount += 1;
    if (cells.length > this.columns.length) {
      this.ensureColumns(cells.findLastIndex(cell => cell !== '') + 1);
    }
    cells.forEach((cell, columnIndex) =>
      this.columns[columnIndex]?.add(cell, values[columnIndex], index),
    );
  }

  /** True if `row` has a number or date in a column of that kind. */
  hasMatchingValue(row: ParsedRow): boolean {
    return row.values.some(
      (value, index) =>
        value && value.kind === this.columns[index]?.majorityKind,
    );
  }

  /** True if `row` has text in a number or date column. */
  hasMismatchedText({ cells, values }: ParsedRow): boolean {
    return cells.some(
      (cell, index) =>
        cell !== '' && !values[index] && this.columns[index]?.majorityKind,
    );
  }

  /** True if `row` is empty in a text or date column that every data row fills. */
  lacksRequiredCell({ cells }: ParsedRow): boolean {
    return (
      this.rowCount > 0 &&
      this.columns.some(
        (column, index) =>
          (cells[index] ?? '') === '' &&
          column.filledCount === this.rowCount &&
          column.majorityKind !== 'number',
      )
    );
  }

  /** True if `row` is empty in the table's first column. */
  startsIndented(row: ParsedRow): boolean {
    return (
      findFirstColumn(row) >
      this.columns.findIndex(column => column.filledCount > 0)
    );
  }

  private ensureColumns(columnCount: number): void {
    assertColumnCount(columnCount);
    while (this.columns.length < columnCount) {
      this.columns.push(new ColumnProfile(parseCell));
    }
  }
}
