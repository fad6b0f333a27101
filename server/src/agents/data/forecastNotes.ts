import { getSeasonLength } from '../../forecast/spacing';
import type { ForecastReport, FuturePeriod } from './forecastReport';

export function describeExpectation(
  { index, value, low, high }: FuturePeriod,
  report: ForecastReport,
): string {
  const { formatNumber, formatPeriod } = report.formatter;
  const { unit } = report.history;
  return report.getLabel(low === high ? 'exactExpectation' : 'expectation', {
    period: formatPeriod(index),
    value: formatNumber(value, unit),
    low: formatNumber(low, unit),
    high: formatNumber(high, unit),
  });
}

export function describeMethod({
  series,
  method,
  formatter,
  getLabel,
}: ForecastReport): string {
  const count = series.periods.length;
  const seasonalCount = 2 * getSeasonLength(series.spacing);
  const description = getLabel(method, {
    count: formatter.formatNumber(count),
  });
  return count < seasonalCount
    ? `${description} ${getLabel('tooShortForSeasons', { count: seasonalCount })}`
    : description;
}

/** Lists every row or period that was merged, filled in or excluded, and any change to the horizon. */
export function listForecastNotes({
  history,
  series,
  horizon,
  formatter,
  getLabel,
}: ForecastReport): string[] {
  const { formatList, formatPeriod, formatRowCount } = formatter;
  const { periods, incompleteIndexes, unparsedRowCount } = series;
  const missing = periods
    .filter(({ rowCount }) => rowCount === 0)
    .map(({ index }) => formatPeriod(index));
  return [
    horizon.adjustment &&
      getLabel(horizon.adjustment, {
        horizon: horizon.text,
        count: horizon.periodCount,
        period: formatPeriod(periods.at(-1)?.index ?? 0),
      }),
    periods.some(({ rowCount }) => rowCount > 1) &&
      getLabel(series.aggregation === 'sum' ? 'summed' : 'averaged'),
    missing.length > 0 &&
      getLabel(series.fillMethod, { list: formatList(missing) }),
    incompleteIndexes.length > 0 &&
      getLabel('incomplete', {
        list: formatList(incompleteIndexes.map(formatPeriod)),
      }),
    history.emptyRowCount > 0 &&
      getLabel('emptyRows', { rows: formatRowCount(history.emptyRowCount) }),
    unparsedRowCount > 0 &&
      getLabel('unparsedRows', { rows: formatRowCount(unparsedRowCount) }),
    series.isTruncated &&
      getLabel('truncated', { count: formatter.formatNumber(periods.length) }),
    series.calendar === 'yearless' && getLabel('yearless'),
    ...history.source.notes,
  ].filter(note => typeof note === 'string');
}
