import { quotedIdentifier, quotedString } from '@duckdb/node-api';
import { sum } from 'simple-statistics';
import type { Table } from '../fileContent';
import { mapColumn, type ColumnMapping } from './columnMapping';
import { ColumnProfile } from './columnProfile';
import { convertToNumber, convertToText } from './conversion';
import { transformParquet } from './duckdb';
import { parseMonthName } from './monthNames';
import { isYear, parseCell } from './parseCell';
import { createTable, listColumns, type OutputColumn } from './createTable';
import { formatCast, type TableData } from './writeRows';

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
  data: TableData,
): Promise<Table | undefined> {
  for (const { columnName, matchesLabel } of PERIOD_TYPES) {
    const periods = mappings.filter(({ column }) => matchesLabel(column.name));
    const numericPeriods = periods.filter(
      period =>
        period.column.type === 'number' && !hasUnitsInCells(period, mappings),
    );
    if (numericPeriods.length < MIN_PERIOD_COLUMNS) {
      continue;
    }
    const keys = selectKeyColumns(mappings, periods);
    const labels = mapPeriodColumn(columnName, numericPeriods);
    const outputs = [
      ...[...keys, ...labels].map(key => ({ ...key, isSummable: false })),
      describeValueColumn(periods, numericPeriods),
    ];
    const formatReference = (mapping: ColumnMapping): string =>
      `#${mappings.indexOf(mapping) + 1}`;
    const expressions = [
      ...keys.map(formatReference),
      ...labels.map(label => formatPeriodLabels(label, numericPeriods)),
      `unnest([${numericPeriods.map(formatReference).join(', ')}])`,
    ];
    const selectItems = listColumns(outputs).map(
      (column, index) =>
        `${expressions[index]} AS ${quotedIdentifier(column.name)}`,
    );
    const valueSum = sum(
      numericPeriods.map(period => data.sums[mappings.indexOf(period)] ?? 0),
    );
    const table = createTable(
      `${name} by ${columnName.toLowerCase()}`,
      outputs,
      {
        parquet: await transformParquet(data.parquet, selectItems),
        rowCount: data.rowCount * numericPeriods.length,
        sums: outputs.map(({ isSummable }) => (isSummable ? valueSum : NaN)),
      },
    );
    return { ...table, unpivotedFrom: name };
  }
  return undefined;
}

/** True if the cells of `period` have different units, which are stored in a column of their own. */
function hasUnitsInCells(
  period: ColumnMapping,
  mappings: ColumnMapping[],
): boolean {
  return mappings.some(
    ({ conversion, sourceIndex }) =>
      conversion.kind === 'unit' && sourceIndex === period.sourceIndex,
  );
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
  periods: ColumnMapping[],
): ColumnMapping[] {
  const profile = new ColumnProfile(parseCell);
  for (const { column } of periods) {
    profile.add(column.name, parseCell(column.name), 0);
  }
  return mapColumn(
    { name, index: 0, profile },
    { columns: [], defaultNumberNotation: 'primary' },
  );
}

/** Returns SQL that yields the label of each of `periods`, converted according to `mapping`. */
function formatPeriodLabels(
  { column, conversion }: ColumnMapping,
  periods: ColumnMapping[],
): string {
  const literals = periods.map(({ column: { name } }) => {
    const value = parseCell(name);
    const literal =
      'notation' in conversion
        ? `'${convertToNumber(conversion, value)}'::DOUBLE`
        : quotedString(convertToText(conversion, name, value));
    return formatCast(column.type, literal);
  });
  return `unnest([${literals.join(', ')}])`;
}

function describeValueColumn(
  periods: ColumnMapping[],
  numericPeriods: ColumnMapping[],
): OutputColumn {
  const units = new Set(periods.flatMap(({ column }) => column.unit ?? []));
  const skippedNames = periods
    .filter(period => !numericPeriods.includes(period))
    .map(({ column }) => `“${column.name}”`);
  return {
    column: {
      name: 'Value',
      type: 'number',
      ...(units.size === 1 && { unit: [...units][0] }),
    },
    isSummable:
      units.size <= 1 && numericPeriods.every(period => period.isSummable),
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
