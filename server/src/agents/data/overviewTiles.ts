import { escapeMarkdown } from '@binnacle/protocol';
import { containsDates, listMeasures } from '../../analysis/columnRoles';
import { getColumnUnit } from '../../analysis/columnUnits';
import type { ColumnProfile } from '../../analysis/profileTables';
import type { QueryResult } from '../../analysis/query';
import { getPeriodStart } from '../../forecast/spacing';
import { buildTimeSeries } from '../../forecast/timeSeries';
import type { Tile } from '../tool';
import { getDisplayName, type DatasetTable } from './dataset';
import type { Formatter } from './formatter';
import type { RenderContext } from './provenance';

const MAX_EXAMPLES = 3;
const MAX_EXAMPLES_LENGTH = 60;
const DATE_LENGTH = 'YYYY-MM-DD'.length;
const MONTH_LENGTH = 'YYYY-MM'.length;

function formatRange(
  column: ColumnProfile,
  formatter: Formatter,
): Record<'minimum' | 'maximum', string> {
  const isMonthly =
    /month/i.test(column.name) &&
    [column.minimum, column.maximum].every(bound => bound?.endsWith('-01'));

  function formatBound(bound: string): string {
    if (containsDates(column)) {
      return formatter.formatWallDate(
        bound.slice(0, isMonthly ? MONTH_LENGTH : DATE_LENGTH),
      );
    }
    return listMeasures([column]).length > 0
      ? formatter.formatNumber(Number(bound), getColumnUnit(column))
      : bound;
  }
  return {
    minimum: formatBound(column.minimum ?? ''),
    maximum: formatBound(column.maximum ?? ''),
  };
}

function describeContents(column: ColumnProfile, formatter: Formatter): string {
  if (column.minimum !== null) {
    return formatter.getLabel('valueRange', formatRange(column, formatter));
  }
  const examples = column.frequentValues
    .slice(0, MAX_EXAMPLES)
    .join(', ')
    .slice(0, MAX_EXAMPLES_LENGTH);
  return examples === column.frequentValues.join(', ')
    ? examples
    : `${examples}…`;
}

function listMissingMonths(
  results: QueryResult[],
  { formatWallDate }: Formatter,
): string[] {
  const months = (
    results.find(({ columns }) => columns[0]?.type === 'date')?.rows ?? []
  )
    .map(([period]) => String(period))
    .filter(label => label.length === MONTH_LENGTH);
  const { periods, spacing } = buildTimeSeries(
    months.map(label => ({ label, sum: 0, count: 1 })),
    'sum',
  );
  return periods
    .filter(({ rowCount }) => rowCount === 0)
    .map(({ index }) =>
      formatWallDate(
        new Date(getPeriodStart(index, spacing))
          .toISOString()
          .slice(0, MONTH_LENGTH),
      ),
    );
}

/** Sentences on the size of `table`, its date range and its gaps. */
export function describeTable(
  table: DatasetTable,
  results: QueryResult[],
  { dataset, formatter }: RenderContext,
): string[] {
  const { getLabel, formatList, formatNumber, formatRowCount } = formatter;
  const dateColumn = table.columns.find(
    column => containsDates(column) && column.minimum !== null,
  );
  const emptyCounts = table.columns
    .filter(({ nullCount }) => nullCount > 0)
    .map(({ name, nullCount }) => `${name} (${formatNumber(nullCount)})`);
  const missingMonths = listMissingMonths(results, formatter);
  const otherNames = dataset.tables
    .filter(
      other =>
        other !== table && other.summary.name !== table.summary.unpivotedFrom,
    )
    .map(getDisplayName);
  return [
    getLabel('tableSize', {
      rows: formatRowCount(table.summary.rowCount),
      count: table.columns.length,
    }),
    dateColumn &&
      getLabel('dateRange', {
        column: dateColumn.name,
        ...formatRange(dateColumn, formatter),
      }),
    emptyCounts.length > 0
      ? getLabel('emptyCellsIn', { list: formatList(emptyCounts) })
      : getLabel('noEmptyCells'),
    missingMonths.length > 0 &&
      getLabel('periodsWithoutRows', { list: formatList(missingMonths) }),
    otherNames.length > 0 &&
      getLabel('otherTables', { names: formatList(otherNames) }),
  ].filter(sentence => typeof sentence === 'string');
}

/** Puts a summary card before `resultTiles` and a list of columns after them, and drops tables that repeat a chart. */
export function buildOverviewTiles(
  table: DatasetTable,
  summary: string,
  resultTiles: Tile[],
  formatter: Formatter,
): Tile[] {
  const { getLabel } = formatter;
  return [
    {
      key: 'overview',
      type: 'card',
      section: 'answer',
      payload: { title: getDisplayName(table), body: escapeMarkdown(summary) },
    },
    ...resultTiles.filter(
      ({ type }, index) =>
        type !== 'table' || resultTiles[index - 1]?.type !== 'chart',
    ),
    {
      key: 'columns',
      type: 'table',
      section: 'data',
      payload: {
        title: getLabel('columns'),
        columns: [
          getLabel('column'),
          getLabel('contents'),
          getLabel('emptyCells'),
        ],
        columnTypes: ['text', 'text', 'number'],
        rows: table.columns.map(column => [
          column.name,
          describeContents(column, formatter),
          column.nullCount,
        ]),
      },
    },
  ];
}
