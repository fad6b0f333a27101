import type { ChartPayload } from '@binnacle/protocol';
import { formatCount, formatNumber } from '../../format';
import { formatQuantity } from '../quantities';
import {
  rangeOf,
  stopLabel,
  type ChartData,
  type Series,
  type Stop,
} from './chartData';

export interface Reading {
  series: Series;
  text: string;
}

function rangeText(range?: [number, number]): string {
  if (!range) {
    return '';
  }
  // A dash beside a minus sign is hard to read.
  return ` (${range.map(formatNumber).join(range[0] < 0 ? ' to ' : '–')})`;
}

/** What each series says at one stop, such as "561 kWh (502–620)". */
export function readingsAt(
  stop: Stop,
  shown: Series[],
  unit?: string,
): Reading[] {
  return shown.flatMap(series => {
    const point = stop.points[series.index];
    if (!point) {
      return [];
    }
    const text =
      point.y === null
        ? 'No value'
        : formatQuantity(point.y, unit) + rangeText(rangeOf(point));
    return { series, text };
  });
}

export function legendText(series: Series, unit?: string): string {
  if (series.isForecast && series.hasRange) {
    return `${series.name}, 80% range`;
  }
  const words = series.name.split(/[\s,()]+/);
  return unit && !words.includes(unit)
    ? `${series.name}, ${unit}`
    : series.name;
}

function seriesSummary(data: ChartData, series: Series, unit?: string): string {
  const valueAt = (stop: Stop): number => stop.points[series.index]?.y ?? NaN;
  const say = (stop: Stop): string =>
    `${formatQuantity(valueAt(stop), unit)} (${stopLabel(stop, data.axis)})`;
  const stops = data.stops.filter(stop => !Number.isNaN(valueAt(stop)));
  const [first] = stops;
  const last = stops.at(-1);
  if (!first || !last || first === last) {
    return `${series.name}: ${first ? say(first) : 'no values'}.`;
  }
  const lowest = stops.reduce((a, b) => (valueAt(b) < valueAt(a) ? b : a));
  const highest = stops.reduce((a, b) => (valueAt(b) > valueAt(a) ? b : a));
  const opening = `${series.name}: ${formatCount(stops.length, 'value')}`;
  if (lowest === highest) {
    return `${opening}, all ${formatQuantity(valueAt(first), unit)}.`;
  }
  const course =
    data.axis === 'category' ? '' : `, from ${say(first)} to ${say(last)}`;
  return `${opening}${course}; lowest ${say(lowest)}, highest ${say(highest)}.`;
}

/** The chart in sentences, for screen readers and for copying. */
export function chartSummary(
  { kind, unit }: Pick<ChartPayload, 'kind' | 'unit'>,
  data: ChartData,
): string {
  return [
    kind === 'line' ? 'Line chart.' : 'Bar chart.',
    ...data.series.map(series => seriesSummary(data, series, unit)),
  ].join(' ');
}
