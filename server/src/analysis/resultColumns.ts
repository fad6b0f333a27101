import type { Cell, CellType } from '@binnacle/protocol';
import type { JS } from '@duckdb/node-api';
import { roundToPrecision, SUM_DIGITS } from '../rounding';
import { isIdentifierColumn, isYearColumn } from './columnRoles';

const MAX_TEXT_LENGTH = 300;

function convertCell(value: JS, dateLength: number): Cell {
  if (value === null || typeof value === 'boolean') {
    return value;
  }
  if (value instanceof Date) {
    return value.toISOString().slice(0, dateLength);
  }
  if (typeof value === 'number' || typeof value === 'bigint') {
    const number = Number(value);
    return Number.isFinite(number)
      ? roundToPrecision(number, SUM_DIGITS)
      : null;
  }
  const text =
    typeof value === 'string' ? value : Object.values(value).join(', ');
  return text.length > MAX_TEXT_LENGTH
    ? `${text.slice(0, MAX_TEXT_LENGTH).toWellFormed()}…`
    : text;
}

/** The length of the shortest wall date that keeps all information in `dates`. */
function getDateLength(dates: Date[], isTruncatedToPeriod: boolean): number {
  const timestamps = new Set(dates.map(date => date.toISOString()));
  // One or two dates may fall on the first of a month by chance.
  const lengths =
    isTruncatedToPeriod || timestamps.size > 2 ? [4, 7, 10, 16] : [10, 16];
  const startOfYear = new Date(0).toISOString();
  return (
    lengths.find(length =>
      [...timestamps].every(timestamp =>
        timestamp.endsWith(startOfYear.slice(length)),
      ),
    ) ?? 19
  );
}

/** Converts one column of DuckDB values to dashboard cells. A sum or count is a quantity, whatever its name. */
export function convertColumn(
  name: string,
  values: JS[],
  isAggregate: boolean,
): { type: CellType; cells: Cell[] } {
  const present = values.filter(value => value !== null);
  const dates = present.filter(value => value instanceof Date);
  const isMonthColumn = /month|quarter/i.test(name);
  const dateLength = Math.max(
    getDateLength(dates, isMonthColumn || /year/i.test(name)),
    isMonthColumn ? 7 : 4,
  );
  const cells = values.map(value => convertCell(value, dateLength));
  const numbers = cells.filter(cell => typeof cell === 'number');
  if (dates.length > 0) {
    return { type: 'date', cells };
  }
  if (numbers.length === 0) {
    const isWallDate =
      present.length > 0 &&
      present.every(value =>
        /^\d{4}-(0\d|1[0-2])(-\d\d)?$/.test(String(value)),
      );
    return { type: isWallDate ? 'date' : 'text', cells };
  }
  if (isAggregate) {
    return { type: 'number', cells };
  }
  if (isIdentifierColumn(name)) {
    return {
      type: 'text',
      cells: cells.map(cell => (cell === null ? null : String(cell))),
    };
  }
  return { type: isYearColumn(name, numbers) ? 'year' : 'number', cells };
}
