import {
  escapeMarkdown,
  FORECAST_SERIES,
  type ChartPayload,
  type TablePayload,
} from '@binnacle/protocol';
import { getPeriodUnit } from '../../forecast/spacing';
import { roundToPrecision, SUM_DIGITS } from '../../rounding';
import type { StepResult, Tile } from '../tool';
import { buildForecastMetrics } from './forecastMetrics';
import {
  describeExpectation,
  describeMethod,
  listForecastNotes,
} from './forecastNotes';
import type { ForecastReport } from './forecastReport';
import { joinCaption } from './formatter';
import { formatBulletList } from './notices';

const MAX_FINDINGS = 6;

function buildChart({
  history,
  series,
  future,
  formatter,
  getLabel,
}: ForecastReport): ChartPayload {
  const actualPoints = series.periods.map(({ index, value, rowCount }) => ({
    x: formatter.toCell(index),
    y:
      rowCount > 0 || series.fillMethod === 'zero'
        ? roundToPrecision(value, SUM_DIGITS)
        : null,
  }));
  const forecastPoints = future.map(({ index, value, low, high }) => ({
    x: formatter.toCell(index),
    y: value,
    low,
    high,
  }));
  return {
    title: history.title,
    kind: 'line',
    axis: formatter.axis,
    unit: history.unit,
    series: [
      { name: getLabel('actual'), points: actualPoints },
      { name: FORECAST_SERIES, points: forecastPoints },
    ],
  };
}

function buildTable({
  history,
  series,
  future,
  formatter,
  getLabel,
}: ForecastReport): TablePayload {
  return {
    title: joinCaption(getLabel('forecastAndRange'), history.unit),
    columns: [
      formatter.getLabel(getPeriodUnit(series.spacing) ?? 'period'),
      getLabel('forecast'),
      getLabel('low'),
      getLabel('high'),
    ],
    columnTypes: [formatter.cellType, 'number', 'number', 'number'],
    rows: future.map(({ index, value, low, high }) => [
      formatter.toCell(index),
      value,
      low,
      high,
    ]),
    caption: getLabel('rangeMeaning'),
  };
}

export function buildForecastResult(report: ForecastReport): StepResult {
  const { history, horizon, future, formatter, getLabel } = report;
  const { citations, rowCount } = history.source;
  const expectations = (horizon.hasTargetPeriod ? future.toReversed() : future)
    .slice(0, MAX_FINDINGS)
    .map(period => describeExpectation(period, report));
  const methodText = describeMethod(report);
  const method = [
    { label: getLabel('method'), value: methodText },
    ...history.source.method,
  ];
  const citationIds = citations.map(({ id }) => id);
  const title = joinCaption(getLabel('forecast'), history.title);
  const table = buildTable(report);
  const body = `${escapeMarkdown(`${expectations[0]} ${methodText}`)}\n\n${formatBulletList(listForecastNotes(report))}`;
  const tiles: Tile[] = [
    {
      key: 'summary',
      type: 'card',
      section: 'answer',
      payload: {
        title,
        body: body.trim(),
        citations: citationIds,
      },
    },
    ...buildForecastMetrics(report).map((payload, index): Tile => ({
      key: `metric-${index}`,
      type: 'metric',
      section: 'numbers',
      payload,
    })),
    {
      key: 'chart',
      type: 'chart',
      section: 'data',
      payload: { ...buildChart(report), method, citations: citationIds },
    },
    { key: 'table', type: 'table', section: 'data', payload: table },
  ];
  return {
    tiles,
    citations,
    findings: expectations.map(text => ({
      text: `${history.title}: ${text}`,
      citations,
    })),
    tables: [
      {
        name: title,
        columns: table.columns,
        rows: table.rows,
        citations,
      },
    ],
    summary: formatter.formatRowCount(rowCount),
    details: method,
  };
}
