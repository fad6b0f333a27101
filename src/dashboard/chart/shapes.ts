import { rangeOf, type ChartData, type Series } from './chartData';
import { keepPeaks, type Spot } from './keepPeaks';
import type { ChartLayout } from './layout';
import { clamp } from './scale';

interface RangedSpot extends Spot {
  low: number;
  high: number;
}

const WIDEST_BAR = 48;
const BAR_SHARE = 0.72;
const BAR_RADIUS = 3;
/** With this few points, each gets a dot. */
const FEW_POINTS = 8;

/** SVG coordinates for a spot. */
function xy(layout: ChartLayout, place: number, level: number): string {
  const [x, y] = layout.sideways ? [level, place] : [place, level];
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** A path of no length, which a round line cap turns into a dot. */
function dot(layout: ChartLayout, { place, level }: Spot): string {
  return `M${xy(layout, place, level)}h0.01`;
}

export function gridLine(layout: ChartLayout, value: number): string {
  // On the middle of a pixel, a thin line stays sharp.
  const level = Math.floor(layout.level(value)) + 0.5;
  const [from, to] = layout.placeRange;
  return `M${xy(layout, from, level)}L${xy(layout, to, level)}`;
}

/** A series' unbroken stretches: a null value ends one. */
function stretchesOf(
  { stops }: ChartData,
  { index }: Series,
  { place, level }: ChartLayout,
): RangedSpot[][] {
  const stretches: RangedSpot[][] = [[]];
  for (const { at, points } of stops) {
    const point = points[index];
    if (point?.y === null) {
      stretches.push([]);
    } else if (point) {
      const [low, high] = rangeOf(point) ?? [point.y, point.y];
      stretches.at(-1)?.push({
        place: place(at),
        level: level(point.y),
        low: level(low),
        high: level(high),
      });
    }
  }
  return stretches.filter(stretch => stretch.length > 0);
}

/** SVG paths for a series drawn as a line. */
export function lineShapes(
  data: ChartData,
  series: Series,
  layout: ChartLayout,
): { line: string; band: string; dots: string } {
  const stretches = stretchesOf(data, series, layout);
  const dotted = stretches
    .filter(({ length }) => length === 1 || data.stops.length <= FEW_POINTS)
    .flat();

  // A forecast carries on from where the series before it ends.
  const history = data.series.find(({ index }) => index === series.index - 1);
  const [opening] = stretches;
  if (series.isForecast && history && opening?.[0]) {
    const latest = stretchesOf(data, history, layout).at(-1)?.at(-1);
    if (latest && latest.place < opening[0].place) {
      opening.unshift(latest);
    }
  }

  const through = (spots: Spot[]): string =>
    spots.map(({ place, level }) => xy(layout, place, level)).join('L');
  const edge = (spots: RangedSpot[], side: 'low' | 'high'): Spot[] =>
    keepPeaks(spots.map(spot => ({ place: spot.place, level: spot[side] })));
  const outline = (spots: RangedSpot[]): string =>
    `M${through([...edge(spots, 'high'), ...edge(spots, 'low').reverse()])}Z`;
  return {
    line: stretches.map(spots => `M${through(keepPeaks(spots))}`).join(''),
    band: series.hasRange ? stretches.map(outline).join('') : '',
    dots: keepPeaks(dotted)
      .map(spot => dot(layout, spot))
      .join(''),
  };
}

/** A bar from zero, rounded at its far end. Even a zero leaves a sliver. */
function bar(layout: ChartLayout, spot: Spot, breadth: number): string {
  const base = layout.level(0);
  const outwards = Math.sign(spot.level - base) || (layout.sideways ? 1 : -1);
  const length = Math.max(1, Math.abs(spot.level - base));
  const radius = Math.min(BAR_RADIUS, breadth / 3, length);
  const tip = base + outwards * length;
  const shoulder = tip - outwards * radius;
  const from = spot.place - breadth / 2;
  const to = from + breadth;
  const at = (place: number, level: number): string => xy(layout, place, level);
  return (
    `M${at(from, base)}L${at(from, shoulder)}` +
    `Q${at(from, tip)} ${at(from + radius, tip)}L${at(to - radius, tip)}` +
    `Q${at(to, tip)} ${at(to, shoulder)}L${at(to, base)}Z`
  );
}

/** SVG paths for a series drawn as bars, with whiskers for its range. */
export function barShapes(
  data: ChartData,
  series: Series,
  layout: ChartLayout,
): { bars: string; whiskers: string } {
  // Series that never meet, as a history and its forecast, share one lane.
  const meet = data.stops.some(
    ({ points }) => data.series.filter(({ index }) => points[index]).length > 1,
  );
  const lanes = meet ? data.series.length : 1;
  const lane = clamp((layout.pitch * BAR_SHARE) / lanes, 1, WIDEST_BAR);
  const shift = meet ? data.series.indexOf(series) - (lanes - 1) / 2 : 0;
  const breadth = meet && lane > 4 ? lane - 1.5 : lane;
  const spots = keepPeaks(stretchesOf(data, series, layout).flat()).map(
    spot => ({ ...spot, place: spot.place + shift * lane }),
  );
  const whisker = ({ place, low, high }: RangedSpot): string =>
    low === high ? '' : `M${xy(layout, place, low)}L${xy(layout, place, high)}`;
  return {
    bars: spots.map(spot => bar(layout, spot, breadth)).join(''),
    whiskers: spots.map(whisker).join(''),
  };
}
