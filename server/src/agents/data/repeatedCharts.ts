import { isDeepStrictEqual } from 'node:util';
import {
  FORECAST_SERIES,
  type ChartPayload,
  type DashboardComponent,
} from '@binnacle/protocol';

/** Returns the sorted values of the series other than the forecast. A forecast may reorder its history. */
function listActualValues({ series }: ChartPayload): number[] {
  return series
    .filter(({ name }) => name !== FORECAST_SERIES)
    .flatMap(({ points }) => points.flatMap(({ y }) => y ?? []))
    .sort((left, right) => left - right);
}

function hasForecast({ series }: ChartPayload): boolean {
  return series.some(({ name }) => name === FORECAST_SERIES);
}

/** Removes each chart that shows only the history of a forecast chart in `components`. */
export function removeRepeatedCharts(
  components: DashboardComponent[],
): DashboardComponent[] {
  const getChart = ({ type, payload }: DashboardComponent): ChartPayload[] =>
    type === 'chart' ? [payload as ChartPayload] : [];
  const histories = components
    .flatMap(getChart)
    .filter(hasForecast)
    .map(listActualValues);
  const isRepeated = (chart: ChartPayload): boolean =>
    !hasForecast(chart) &&
    histories.some(history =>
      isDeepStrictEqual(history, listActualValues(chart)),
    );
  return components.filter(component => !getChart(component).some(isRepeated));
}
