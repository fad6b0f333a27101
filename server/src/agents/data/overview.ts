import {
  containsAmounts,
  containsDates,
  containsMonthNames,
  containsYears,
  isAdditive,
  listMeasures,
} from '../../analysis/columnRoles';
import { splitHeaderUnit } from '../../analysis/columnUnits';
import type { ColumnProfile } from '../../analysis/profileTables';
import { CALENDAR_SPACINGS, getDuration } from '../../forecast/spacing';
import type { DatasetTable } from './dataset';
import type { Formatter } from './formatter';
import { quoteIdentifier } from './queryPrompt';

export interface TitledQuery {
  title: string;
  sql: string;
}

interface Aggregate {
  title: string;
  /** A select item, including its alias. */
  selection: string;
}

const MAX_TOTALS = 2;
const MAX_GROUPINGS = 2;
const MAX_GROUP_COUNT = 200;
const MAX_DAILY_MONTHS = 3;
const MAX_MONTHLY_MONTHS = 240;

function buildAggregate(
  column: ColumnProfile | undefined,
  measureCount: number,
  { getLabel }: Formatter,
): Aggregate {
  if (!column) {
    return {
      title: getLabel('rows'),
      selection: `count(*) AS ${quoteIdentifier(getLabel('rows'))}`,
    };
  }
  const isSum =
    containsAmounts(column) || (measureCount === 1 && isAdditive(column));
  const { label } = splitHeaderUnit(column.name);
  const title = getLabel(isSum ? 'total' : 'average', {
    column: isSum ? label.replace(/^total\b ?/i, '') : label,
  }).trim();
  return {
    title,
    selection: `${isSum ? 'sum' : 'avg'}(${quoteIdentifier(column.name)}) AS ${quoteIdentifier(title)}`,
  };
}

function selectTrendUnit({
  minimum,
  maximum,
}: ColumnProfile): 'day' | 'month' | 'year' {
  const monthCount =
    (Date.parse(maximum ?? '') - Date.parse(minimum ?? '')) /
    getDuration(CALENDAR_SPACINGS.month);
  if (monthCount < MAX_DAILY_MONTHS) {
    return 'day';
  }
  return monthCount > MAX_MONTHLY_MONTHS ? 'year' : 'month';
}

/** Text columns whose values repeat. */
export function listCategories({
  columns,
  summary,
}: DatasetTable): ColumnProfile[] {
  const maxCount = Math.min(MAX_GROUP_COUNT, summary.rowCount / 2);
  return columns.filter(
    column =>
      column.distinctCount > 1 &&
      column.distinctCount <= maxCount &&
      !containsMonthNames(column),
  );
}

/** The queries for "What's in this file?": row count, totals, trend and largest groups. */
export function buildOverviewQueries(
  table: DatasetTable,
  formatter: Formatter,
): TitledQuery[] {
  const { getLabel } = formatter;
  const from = `FROM ${quoteIdentifier(table.name)}`;
  // Sections, such as income and expenses, have no meaningful common total.
  const section = table.columns.find(({ role }) => role === 'section');
  const allMeasures = listMeasures(table.columns);
  // A column without `sum` mixes units, such as two currencies, so it has no chart.
  const measures = allMeasures.filter(({ sum }) => sum !== undefined);
  const aggregate = buildAggregate(measures[0], measures.length, formatter);

  function buildGroupQuery(
    group: string,
    expression: string,
    order: string,
  ): TitledQuery {
    const isSplit = section && section.name !== group;
    const selections = [
      `${expression} AS ${quoteIdentifier(group)}`,
      aggregate.selection,
      ...(isSplit ? [quoteIdentifier(section.name)] : []),
    ];
    return {
      title: getLabel('groupedBy', { measure: aggregate.title, group }),
      sql: `SELECT ${selections.join(', ')} ${from} GROUP BY ${isSplit ? '1, 3' : '1'} ORDER BY ${order}`,
    };
  }

  function buildTrendQuery(column: ColumnProfile): TitledQuery {
    const identifier = quoteIdentifier(column.name);
    if (!containsDates(column)) {
      return buildGroupQuery(
        column.name,
        identifier,
        containsYears(column) ? '1' : 'min(rowid)',
      );
    }
    const unit = selectTrendUnit(column);
    return buildGroupQuery(
      getLabel(unit),
      `date_trunc('${unit}', ${identifier})`,
      '1',
    );
  }

  const totals = [undefined, ...allMeasures.slice(0, section ? 0 : MAX_TOTALS)]
    .map(column => buildAggregate(column, allMeasures.length, formatter))
    .map(({ title, selection }) => ({
      title,
      sql: `SELECT ${selection} ${from}`,
    }));
  const timeColumns = [containsDates, containsYears, containsMonthNames]
    .flatMap(predicate => table.columns.filter(predicate))
    .filter(
      ({ type, minimum, maximum }) => type === 'text' || minimum !== maximum,
    );
  const categories = [
    ...(section ? [section] : []),
    ...listCategories(table).filter(column => column !== section),
  ].slice(0, MAX_GROUPINGS);
  const nameColumns = table.columns.filter(
    column => column.distinctCount > 1 && !containsMonthNames(column),
  );
  const groupColumns =
    categories.length === 0 && measures.length > 0
      ? nameColumns.slice(0, 1)
      : categories;
  return [
    ...totals,
    ...timeColumns.slice(0, 1).map(buildTrendQuery),
    ...groupColumns.map(({ name }) =>
      buildGroupQuery(name, quoteIdentifier(name), '2 DESC'),
    ),
  ];
}
