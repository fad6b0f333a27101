import type { MetricPayload } from '@binnacle/protocol';
import { mean, sum } from 'simple-statistics';
import {
  CALENDAR_SPACINGS,
  getPeriodIndex,
  getPeriodStart,
  getSeasonLength,
} from '../../forecast/spacing';
import type { Period, TimeSeries } from '../../forecast/timeSeries';
import { roundToPrecision, SUM_DIGITS } from '../../rounding';
import {
  roundEstimate,
  type ForecastReport,
  type FuturePeriod,
} from './forecastReport';

/** The latest calendar year with a value for every month or quarter. */
function findCompleteYear({
  calendar,
  spacing,
  periods,
}: TimeSeries): { year: number; periods: Period[] } | undefined {
  const periodsPerYear = getSeasonLength(spacing);
  if (
    calendar !== 'dated' ||
    spacing.base !== 'month' ||
    periodsPerYear === 1
  ) {
    return undefined;
  }
  const getYear = (index: number): number =>
    getPeriodIndex(getPeriodStart(index, spacing), CALENDAR_SPACINGS.year);
  const lastYear = getYear(periods.at(-1)?.index ?? 0);
  return [lastYear, lastYear - 1]
    .map(year => ({
      year,
      periods: periods.filter(
        ({ index, rowCount }) => rowCount > 0 && getYear(index) === year,
      ),
    }))
    .find(candidate => candidate.periods.length === periodsPerYear);
}

function buildHistoryMetric(
  latest: Period,
  { history, series, formatter, getLabel }: ForecastReport,
): Omit<MetricPayload, 'unit'> {
  const completeYear = findCompleteYear(series);
  if (!completeYear) {
    return {
      label: getLabel('latest'),
      value: roundToPrecision(latest.value, SUM_DIGITS),
      caption: formatter.formatPeriod(latest.index),
    };
  }
  const values = completeYear.periods.map(({ value }) => value);
  const isSum = series.aggregation === 'sum';
  return {
    label: getLabel(isSum ? 'totalIn' : 'averageIn', {
      period: completeYear.year,
    }),
    value: roundToPrecision(isSum ? sum(values) : mean(values), SUM_DIGITS),
    caption: getLabel('valuesInSource', {
      count: values.length,
      total: series.periods.length,
      source: history.source.name,
    }),
  };
}

/** The next period, a figure from the history, and the total or last value of the horizon. */
export function buildForecastMetrics(report: ForecastReport): MetricPayload[] {
  const { history, series, horizon, future, formatter, getLabel } = report;
  const [latest, first, last] = [
    series.periods.at(-1),
    future[0],
    future.at(-1),
  ];
  if (!latest || !first || !last) {
    return [];
  }
  const buildPeriodMetric = ({
    index,
    value,
  }: FuturePeriod): Omit<MetricPayload, 'unit'> => ({
    label: getLabel('forecastFor', { period: formatter.formatPeriod(index) }),
    value,
    delta: roundEstimate(value - latest.value, series),
    deltaLabel: getLabel('comparedWith', {
      period: formatter.formatPeriod(latest.index),
    }),
  });
  const horizonMetric =
    series.aggregation === 'sum' && !horizon.hasTargetPeriod
      ? {
          label: getLabel('forecastTotal'),
          value: roundEstimate(sum(future.map(({ value }) => value)), series),
          caption: formatter.formatRange(first.index, last.index),
        }
      : buildPeriodMetric(last);
  return [
    buildPeriodMetric(first),
    ...(horizon.text && future.length > 1 ? [horizonMetric] : []),
    buildHistoryMetric(latest, report),
  ].map(metric => ({ ...metric, unit: history.unit ?? '' }));
}
