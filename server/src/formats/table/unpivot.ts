import type { Table } from '../fileContent';
import { mapColumn, type ColumnMapping } from './columnMapping';
import { ColumnProfile } from './columnProfile';
import type { Cell, Row } from './grid';
import { parseMonthName } from './monthNames';
import { isYear, parseCell } from './parseCell';
import { writeTable } from './writeTable';

const MIN_PERIOD_COLUMNS = 3;

const PERIOD_TYPES = [
  {
    columnName: 'Month',
    matchesLabel: (label: string) => parseMonthName(label) !== undefined,
  },
  {
    columnName: 'Period',
    matchesLabel: (label: string) => parseCell(label)?.kind === 'date',
  },
  { columnName: 'Year', matchesLabel: isYear },
];

/** If months, dates or years run across the columns, returns the same values with one row per period. */
export async function unpivotTable(
  name: string,
  mappings: ColumnMapping[],
  rows: Iterable<Row>,
): Promise<Table | undefined> {
  for (const { columnName, matchesLabel } of PERIOD_TYPES) {
    const periods = mappings.filter(({ column }) => matchesLabel(column.name));
    const numericPeriods = periods.filter(period => period.isSummable);
    if (numericPeriods.length < MIN_PERIOD_COLUMNS) {
      continue;
    }
    const keys = selectKeyColumns(mappings, periods);
    const table = await writeTable(
      `${name} by ${columnName.toLowerCase()}`,
      [
        ...keys.map((key, sourceIndex) => ({
          ...key,
          sourceIndex,
          isSummable: false,
        })),
        ...mapPeriodColumn(columnName, keys.length, numericPeriods),
        mapValueColumn(keys.length + 1, periods),
      ],
      iteratePeriodRows(rows, keys, numericPeriods),
    );
    return { ...table, unpivotedFrom: name };
  }
  return undefined;
}

/** Number columns after the first period are row totals or the like, and would be multiplied by repetition. */
function selectKeyColumns(
  mappings: ColumnMapping[],
  periods: ColumnMapping[],
): ColumnMapping[] {
  const firstPeriodIndex = periods[0]?.sourceIndex ?? 0;
  return mappings.filter(
    mapping =>
      !periods.includes(mapping) &&
      (mapping.column.type !== 'number' ||
        mapping.sourceIndex < firstPeriodIndex),
  );
}

function mapPeriodColumn(
  name: string,
  index: number,
  periods: ColumnMapping[],
): ColumnMapping[] {
  const profile = new ColumnProfile(parseCell);
  for (const { column } of periods) {
    profile.add(column.name, parseCell(column.name), 0);
  }
  return mapColumn(
    { name, index, profile },
    { columns: [], defaultNumberNotation: 'primary' },
  ).map(mapping => ({
    ...mapping,
    isSummable: false,
  }));
}

function mapValueColumn(
  sourceIndex: number,
  periods: ColumnMapping[],
): ColumnMapping {
  const units = new Set(periods.flatMap(({ column }) => column.unit ?? []));
  const skippedNames = periods
    .filter(period => !period.isSummable)
    .map(({ column }) => `“${column.name}”`);
  return {
    column: {
      name: 'Value',
      type: 'number',
      ...(units.size === 1 && { unit: [...units][0] }),
    },
    sourceIndex,
    convertCell: cell => (typeof cell === 'number' ? cell : null),
    isSummable: units.size <= 1,
    notes: [
      ...periods.flatMap(period => period.notes),
      ...(skippedNames.length > 0
        ? [
            `Left out, because they aren’t columns of numbers: ${skippedNames.join(', ')}.`,
          ]
        : []),
    ],
  };
}

function* iteratePeriodRows(
  rows: Iterable<Row>,
  keys: ColumnMapping[],
  periods: ColumnMapping[],
): Generator<{ cells: Cell[] }> {
  for (const { cells } of rows) {
    const keyCells = keys.map(key => cells[key.sourceIndex] ?? '');
    for (const period of periods) {
      const value = period.convertCell(cells[period.sourceIndex] ?? '');
      yield { cells: [...keyCells, period.column.name, value ?? ''] };
    }
  }
}
