import { formatCell, takeRows, type Cell, type Grid } from './grid';
import type { Header } from './header';
import { parseMonthName } from './monthNames';
import { parseCell, type CellParser } from './parseCell';
import { convertSerialDate, createTimestamp } from './parseDate';
import { selectDurationParser } from './parseDuration';
import { resolveValue, type TypedValue } from './typedValue';

const DATE_LABEL =
  /(?:^|(?<!to)[ _-])(?:date|datum|fecha)$|^date[ _]of[ _]|^(?:day|week|month|period|日[付期])$/i;
const MONTH_AND_NUMBER = /^(\p{L}+\.?) (\d\d)$/u;
const COMPACT_DATE = /^((?:19|20)\d\d)(\d\d)(\d\d)?$/;
// 1954 to 2064.
const MIN_SERIAL = 20_000;
const MAX_SERIAL = 60_000;
const SAMPLE_ROWS = 100;

/** Returns a parser for each column. Under a date label, 45306, 202401 and 20240115 are dates. */
export function selectCellParsers(grid: Grid, header: Header): CellParser[] {
  const sample = takeRows(grid, header.dataStartIndex, SAMPLE_ROWS);
  const columnCount = header.labels.findLastIndex(Boolean) + 1;
  return header.labels.slice(0, columnCount).map((label, index) => {
    const cells = sample.map(row => row.cells[index] ?? '');
    if (
      DATE_LABEL.test(label) &&
      cells.every(cell => parseDateCell(cell)?.kind !== 'number') &&
      cells.some(cell => parseCell(cell))
    ) {
      return parseDateCell;
    }
    if (isMonthlySeries(cells)) {
      return parseMonthCell;
    }
    return selectDurationParser(label, cells) ?? parseCell;
  });
}

/** "Jan 24, Feb 24" are months of one year, whereas "Jan 24, Jan 25" are days. */
function isMonthlySeries(cells: Cell[]): boolean {
  const monthIndexes = cells.flatMap(cell => {
    const [, name = '', year] = MONTH_AND_NUMBER.exec(formatCell(cell)) ?? [];
    const month = name && parseMonthName(name);
    return month ? Number(year) * 12 + month : [];
  });
  const distinctCount = new Set(monthIndexes).size;
  return (
    distinctCount > 1 &&
    Math.max(...monthIndexes) - Math.min(...monthIndexes) < distinctCount * 2
  );
}

function parseMonthCell(cell: Cell): TypedValue | undefined {
  return parseCell(formatCell(cell).replace(MONTH_AND_NUMBER, '$1-$2'));
}

function parseDateCell(cell: Cell): TypedValue | undefined {
  const value = parseCell(cell);
  if (value?.kind !== 'number' || value.unit) {
    return value;
  }
  const number = resolveValue(value, 'primary');
  if (number >= MIN_SERIAL && number <= MAX_SERIAL) {
    const timestamp = convertSerialDate(number);
    return {
      kind: 'date',
      primary: timestamp,
      alternate: timestamp,
      assumption: 'serial_date',
    };
  }
  const [, year, month, day = 1] = COMPACT_DATE.exec(String(number)) ?? [];
  const timestamp = createTimestamp(Number(year), Number(month), Number(day));
  return Number.isNaN(timestamp)
    ? value
    : { kind: 'date', primary: timestamp, alternate: timestamp };
}
