import {
  escapeMarkdown,
  type CardPayload,
  type TablePayload,
} from '@binnacle/protocol';
import {
  formatColumnHeader,
  splitHeaderUnit,
} from '../../analysis/columnUnits';
import type { QueryResult } from '../../analysis/query';
import { createNoticeTile } from '../noticeTile';
import type { DataTable, Tile } from '../tool';
import { joinCaption, type Formatter } from './formatter';
import {
  describeSource,
  type RenderContext,
  type SourceDescription,
} from './provenance';
import { buildResultChart, splitColumns } from './resultChart';
import {
  describeExtremes,
  describeResult,
  describeRows,
} from './resultFindings';

export interface TitledResult extends QueryResult {
  title: string;
}

export interface RenderedResult {
  source: SourceDescription;
  tiles: Tile[];
  /** Plain sentences, the most important first. */
  findings: string[];
  /** States a grouped result in one sentence. */
  headline?: CardPayload;
  /** Absent for a truncated result, so that no later step computes over part of it. */
  table?: DataTable;
}

type Annotations = Pick<TablePayload, 'caption' | 'method' | 'citations'>;

const MAX_METRICS = 6;
const MAX_METRIC_LABELS = 2;

function buildMetricTiles(
  key: string,
  result: TitledResult,
  annotations: Annotations,
  formatter: Formatter,
): Tile[] {
  const { labels, measures } = splitColumns(result);
  const [row = [], ...otherRows] = result.rows;
  const hasAllValues = measures.every(({ index }) => row[index] !== null);
  if (
    otherRows.length > 0 ||
    !hasAllValues ||
    measures.length > MAX_METRICS ||
    labels.length > MAX_METRIC_LABELS
  ) {
    return [];
  }
  const subjects = labels.map(column =>
    formatter.formatCell(row[column.index], column),
  );
  return measures.map(({ name, index, unit = '' }) => ({
    key: `${key}-metric-${index}`,
    type: 'metric',
    section: 'numbers',
    payload: {
      ...annotations,
      label: joinCaption(
        measures.length > 1 ? splitHeaderUnit(name).label : result.title,
        ...subjects,
      ),
      value: Number(row[index]),
      unit,
    },
  }));
}

function buildDataTiles(
  key: string,
  result: TitledResult,
  annotations: Annotations,
  formatter: Formatter,
): Tile[] {
  const { getLabel, formatNumber, formatRowCount } = formatter;
  const { title, columns, rows, totalRowCount } = result;
  const describeTruncation = (count: number): string | false =>
    count < totalRowCount &&
    getLabel('firstRows', {
      count: formatNumber(count),
      rows: formatRowCount(totalRowCount),
    });
  const tableTile: Tile = {
    key: `${key}-table`,
    type: 'table',
    section: 'data',
    payload: {
      ...annotations,
      title,
      columns: columns.map(formatColumnHeader),
      columnTypes: columns.map(({ type }) => type),
      rows,
      caption: joinCaption(
        describeTruncation(rows.length),
        annotations.caption,
      ),
    },
  };
  const resultChart = rows.length > 1 && buildResultChart(result, formatter);
  if (!resultChart) {
    return [tableTile];
  }
  const { plottedRowCount, ...chart } = resultChart;
  const caption = joinCaption(
    describeTruncation(plottedRowCount),
    ...describeExtremes(result, formatter),
  );
  const payload = { ...annotations, ...chart, title, caption };
  return [
    { key: `${key}-chart`, type: 'chart', section: 'data', payload },
    tableTile,
  ];
}

/** Renders a single row as metrics, grouped rows as a chart with its table, and other rows as a table. */
export function renderResult(
  key: string,
  result: TitledResult,
  context: RenderContext,
): RenderedResult {
  const { formatter } = context;
  const { title, columns, rows } = result;
  const source = describeSource(result, context);
  const { caption, method, citations } = source;
  if (rows.every(row => row.every(cell => cell === null))) {
    const text = formatter.getLabel('noMatchText', {
      source: source.name,
      title,
    });
    return {
      source,
      tiles: [
        createNoticeTile({
          key,
          title: formatter.getLabel('noMatch'),
          text,
          method,
        }),
      ],
      findings: [text],
    };
  }
  const annotations = {
    caption,
    method,
    citations: citations.map(({ id }) => id),
  };
  const metricTiles = buildMetricTiles(key, result, annotations, formatter);
  const tiles =
    metricTiles.length > 0
      ? metricTiles
      : buildDataTiles(key, result, annotations, formatter);
  const isGrouped =
    result.isPerUnit || tiles.some(({ type }) => type === 'chart');
  const sentence = isGrouped && describeResult(result, formatter);
  return {
    source,
    tiles,
    headline: sentence
      ? {
          title,
          body: escapeMarkdown(sentence),
          tone: 'lead',
          citations: annotations.citations,
        }
      : undefined,
    findings: [
      describeExtremes(result, formatter).join('. '),
      ...describeRows(result, formatter),
    ]
      .filter(Boolean)
      .map(text => `${title}: ${text}.`),
    table:
      rows.length === result.totalRowCount
        ? {
            name: title,
            columns: columns.map(formatColumnHeader),
            rows,
            citations,
          }
        : undefined,
  };
}
