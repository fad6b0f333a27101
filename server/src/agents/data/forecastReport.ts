import type { Forecast, ForecastPoint } from '../../forecast/forecastValues';
import type { ResolvedHorizon } from '../../forecast/horizon';
import type { TimeSeries } from '../../forecast/timeSeries';
import type { History } from './forecastHistory';
import type { ForecastLabels } from './forecastLabels';
import type { Formatter } from './formatter';
import type { PeriodFormatter } from './periodFormatter';

export interface FuturePeriod extends ForecastPoint {
  index: number;
}

/** Everything that the tiles of one forecast are built from. */
export interface ForecastReport {
  history: History;
  series: TimeSeries;
  horizon: ResolvedHorizon;
  method: Forecast['method'];
  future: FuturePeriod[];
  formatter: Formatter & PeriodFormatter;
  getLabel: ForecastLabels;
}

const SIGNIFICANT_DIGITS = 3;

/** Rounds an estimate to whole numbers, or to 3 significant digits of the series' largest value if that is finer. */
export function roundEstimate(value: number, { periods }: TimeSeries): number {
  const magnitude =
    Math.max(...periods.map(period => Math.abs(period.value))) || 1;
  const scale =
    10 **
    Math.max(0, SIGNIFICANT_DIGITS - 1 - Math.floor(Math.log10(magnitude)));
  // Adding zero converts -0 to 0.
  return Math.round(value * scale) / scale + 0;
}

export function listFuturePeriods(
  { points }: Forecast,
  series: TimeSeries,
): FuturePeriod[] {
  const lastIndex = series.periods.at(-1)?.index ?? 0;
  return points.map(({ value, low, high }, step) => ({
    index: lastIndex + step + 1,
    value: roundEstimate(value, series),
    low: roundEstimate(low, series),
    high: roundEstimate(high, series),
  }));
}
