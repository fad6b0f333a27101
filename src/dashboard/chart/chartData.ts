import {
  FORECAST_SERIES,
  type ChartPayload,
  type ChartPoint,
} from '@binnacle/protocol';
import { formatNumber, formatWallDate, parseWallTime } from '../../format';
import { couldBeYear } from '../quantities';

type X = ChartPoint['x'];
export type Axis = 'time' | 'number' | 'year' | 'category';

/** One place along the axis, with each series' point there, if it has one. */
export interface Stop {
  x: X;
  at: number;
  points: (ChartPoint | undefined)[];
}

export interface Series {
  index: number;
  name: string;
  isForecast: boolean;
  hasRange: boolean;
}

export interface ChartData {
  axis: Axis;
  /** In axis order. */
  stops: Stop[];
  series: Series[];
}

/** A declared axis holds only if every x fits it, so that no point is lost. */
function axisOf({ axis, series }: ChartPayload): Axis {
  const xs = series.flatMap(({ points }) => points.map(({ x }) => x));
  const isNumber = (x: X): boolean =>
    typeof x === 'number' ||
    (axis === 'number' && x.trim() !== '' && Number.isFinite(Number(x)));
  if (axis === 'category') {
    return axis;
  }
  if (xs.every(isNumber)) {
    return xs.every(x => couldBeYear(Number(x))) ? 'year' : 'number';
  }
  return xs.some(x => Number.isNaN(parseWallTime(String(x))))
    ? 'category'
    : 'time';
}

function stopsOf(chart: ChartPayload, axis: Axis): Stop[] {
  const stops: Stop[] = [];
  const stopsByX = new Map<string, Stop[]>();
  const position = (x: X): number => {
    if (axis === 'category') {
      return stops.length;
    }
    return axis === 'time' ? parseWallTime(String(x)) : Number(x);
  };
  chart.series.forEach(({ points }, index) => {
    // An x that a series repeats gets a stop each time.
    const repeats = new Map<string, number>();
    for (const point of points) {
      const key = String(point.x);
      const repeat = repeats.get(key) ?? 0;
      const shared = stopsByX.get(key) ?? [];
      let stop = shared[repeat];
      if (!stop) {
        stop = { x: point.x, at: position(point.x), points: [] };
        shared.push(stop);
        stops.push(stop);
      }
      stop.points[index] = point;
      stopsByX.set(key, shared);
      repeats.set(key, repeat + 1);
    }
  });
  return stops.sort((a, b) => a.at - b.at);
}

export function rangeOf(point?: ChartPoint): [number, number] | undefined {
  return point?.low === undefined || point.high === undefined
    ? undefined
    : [point.low, point.high];
}

export function readChart(chart: ChartPayload): ChartData {
  const axis = axisOf(chart);
  return {
    axis,
    stops: stopsOf(chart, axis),
    series: chart.series.map(({ name, points }, index) => ({
      index,
      name: name || `Series ${index + 1}`,
      isForecast: name === FORECAST_SERIES,
      hasRange: points.some(point => rangeOf(point)),
    })),
  };
}

export function stopLabel({ x, at }: Stop, axis: Axis): string {
  if (axis === 'time') {
    return formatWallDate(String(x));
  }
  return axis === 'number' ? formatNumber(at) : String(x);
}
