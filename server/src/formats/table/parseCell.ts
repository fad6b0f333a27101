import type { Cell } from './grid';
import { parseDate } from './parseDate';
import { parseNumber, parsePlainInteger } from './parseNumber';
import { createValue, type TypedValue } from './typedValue';

export type CellParser = (cell: Cell) => TypedValue | undefined;

const MAX_VALUE_LENGTH = 48;
/** Some programs print all the digits of a double. */
const LONG_DECIMAL = /^-?\d+\.\d+$/;
const FULL_WIDTH_CHARACTER = /[！-～￠-￦]/;
const MISSING_VALUE =
  /^(?:\p{Sc}? ?[-–—.?]{1,3} ?\p{Sc}?|n[/.]?a\.?|nan|null|none|nil|-?inf(?:inity)?|\\N|#[A-Z/0]+[!?]|#N\/A|#{3,})$/iu;

/** Returns undefined for empty and text cells. */
export function parseCell(cell: Cell = ''): TypedValue | undefined {
  if (typeof cell === 'string') {
    return parsePlainInteger(cell) ?? parseText(cell);
  }
  if (typeof cell === 'number') {
    return createValue('number', cell, cell);
  }
  if (cell instanceof Date) {
    return createValue('date', cell.getTime(), cell.getTime());
  }
  return createValue('number', cell.value, cell.value, undefined, cell.unit);
}

/** True for placeholders such as "n/a", "-" and spreadsheet error codes. */
export function isMissingValue(cell: Cell): boolean {
  return typeof cell === 'string' && MISSING_VALUE.test(cell);
}

/** True for a cell that is not empty, a placeholder, a number or a date. */
export function isLabel(cell: Cell = ''): boolean {
  return cell !== '' && !isMissingValue(cell) && !parseCell(cell);
}

export function isYear(cell: Cell = ''): boolean {
  return typeof cell !== 'object' && /^(?:19|20)\d\d$/.test(String(cell));
}

/** True for two or more years at a constant interval of at most a decade. */
export function isYearSequence(cells: Cell[]): boolean {
  const step = Number(cells[1]) - Number(cells[0]);
  return (
    step !== 0 &&
    Math.abs(step) <= 10 &&
    cells.every(
      (cell, index) =>
        isYear(cell) && Number(cell) === Number(cells[0]) + index * step,
    )
  );
}

function parseText(text: string): TypedValue | undefined {
  if (text.length > MAX_VALUE_LENGTH) {
    return LONG_DECIMAL.test(text) ? parseNumber(text) : undefined;
  }
  // NFKC on the whole string would turn a superscript footnote mark into a digit.
  const halfWidth = FULL_WIDTH_CHARACTER.test(text)
    ? Array.from(text, character =>
        FULL_WIDTH_CHARACTER.test(character)
          ? character.normalize('NFKC')
          : character,
      ).join('')
    : text;
  return parseNumber(halfWidth) ?? parseDate(halfWidth);
}
