import { takeRows, type Cell, type Grid } from './grid';
import type { Header } from './header';
import { parseCell, type CellParser } from './parseCell';
import { convertSerialDate, createTimestamp } from './parseDate';
import { resolveValue, type TypedValue } from './typedValue';

const DATE_LABEL =
  /(?:^|(?<!to)[ _-])(?:date|datum|fecha)$|^date[ _]of[ _]|^日[付期]$/i;
const COMPACT_DATE = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
// 1954 to 2064.
const MIN_SERIAL = 20_000;
const MAX_SERIAL = 60_000;
const SAMPLE_ROWS = 100;

/** Returns a parser for each column. Under a date label, 45306 and 20240115 are dates. */
export function selectCellParsers(grid: Grid, header: Header): CellParser[] {
  const sample = takeRows(grid, header.dataStartIndex, SAMPLE_ROWS);
  const columnCount = header.labels.findLastIndex(Boolean) + 1;
  return header.labels.slice(0, columnCount).map((label, index) => {
    const isDateColumn =
      DATE_LABEL.test(label) &&
      sample.every(
        ({ cells }) => parseDateCell(cells[index] ?? '')?.kind !== 'number',
      );
    return isDateColumn ? parseDateCell : parseCell;
  });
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
  const [, year, month, day] = COMPACT_DATE.exec(String(number)) ?? [];
  const timestamp = createTimestamp(Number(year), Number(month), Number(day));
  return Number.isNaN(timestamp)
    ? value
    : { kind: 'date', primary: timestamp, alternate: timestamp };
}
