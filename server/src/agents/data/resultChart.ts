import type { Cell, ChartPayload, ChartPoint } from '@binnacle/protocol';
import type { QueryResult, ResultColumn } from '../../analysis/query';
import type { Formatter } from './formatter';

export type IndexedColumn = ResultColumn & { index: number };

export interface ResultChart extends Pick<
  ChartPayload,
  'kind' | 'axis' | 'unit' | 'series'
> {
  /** Fewer than the result's rows if there are more than `MAX_BARS` categories. */
  plottedRowCount: number;
}

const MAX_SERIES = 6;
const MAX_BARS = 15;
const MIN_LINE_POINTS = 5;
/** Series share an axis only if their largest values are within this factor. */
const MAX_SCALE_RATIO = 10;

export function splitColumns({ columns }: QueryResult): {
  labels: IndexedColumn[];
  measures: IndexedColumn[];
} {
  const indexed = columns.map((column, index) => ({ ...column, index }));
  return {
    labels: indexed.filter(({ type }) => type !== 'number'),
    measures: indexed.filter(({ type }) => type === 'number'),
  };
}

function listDistinctCells(rows: Cell[][], { index }: IndexedColumn): Cell[] {
  return [...new Set(rows.map(row => row[index] ?? null))];
}

function selectComparableMeasures(
  rows: Cell[][],
  first: IndexedColumn,
  measures: IndexedColumn[],
): IndexedColumn[] {
  const getScale = ({ index }: IndexedColumn): number =>
    Math.max(...rows.map(row => Math.abs(Number(row[index]))));
  return measures
    .filter(measure => {
      const scales = [getScale(first), getScale(measure)];
      return (
        measure.unit === first.unit &&
        Math.max(...scales) <= MAX_SCALE_RATIO * Math.min(...scales)
      );
    })
    .slice(0, MAX_SERIES);
}

/** Builds a chart for a result with one row per label, or per pair of labels. */
export function buildResultChart(
  result: QueryResult,
  { formatCell }: Formatter,
): ResultChart | undefined {
  const { labels, measures } = splitColumns(result);
  const [axisColumn, seriesColumn, ...otherLabels] = labels.toSorted(
    (a, b) => Number(a.type === 'text') - Number(b.type === 'text'),
  );
  const [measure] = measures;
  if (!axisColumn || !measure || otherLabels.length > 0 || result.isPerUnit) {
    return undefined;
  }
  const isTimeAxis = axisColumn.type !== 'text';
  const keyCount = new Set(
    result.rows.map(row =>
      JSON.stringify(labels.map(({ index }) => row[index])),
    ),
  ).size;
  const seriesKeys = seriesColumn
    ? listDistinctCells(result.rows, seriesColumn)
    : [];
  const isPartial =
    result.totalRowCount > result.rows.length && (isTimeAxis || seriesColumn);
  if (
    keyCount < result.rows.length ||
    seriesKeys.length > MAX_SERIES ||
    isPartial
  ) {
    return undefined;
  }

  const axisCells = listDistinctCells(result.rows, axisColumn);
  const plottedCells = new Set(
    isTimeAxis
      ? axisCells.filter(cell => cell !== null)
      : axisCells.slice(0, MAX_BARS),
  );
  const rows = result.rows.filter(row =>
    plottedCells.has(row[axisColumn.index] ?? null),
  );
  const toPoints = (
    seriesRows: Cell[][],
    { index }: IndexedColumn,
  ): ChartPoint[] =>
    seriesRows.map(row => ({
      x: isTimeAxis
        ? String(row[axisColumn.index])
        : formatCell(row[axisColumn.index], axisColumn),
      y: row[index] === null ? null : Number(row[index]),
    }));
  const series = seriesColumn
    ? seriesKeys.map(key => ({
        name: formatCell(key, seriesColumn),
        points: toPoints(
          rows.filter(row => row[seriesColumn.index] === key),
          measure,
        ),
      }))
    : selectComparableMeasures(rows, measure, measures).map(column => ({
        name: column.name,
        points: toPoints(rows, column),
      }));
  return {
    kind: isTimeAxis && plottedCells.size >= MIN_LINE_POINTS ? 'line' : 'bar',
    axis: isTimeAxis ? 'time' : 'category',
    unit: measure.unit,
    series,
    plottedRowCount: rows.length,
  };
}
