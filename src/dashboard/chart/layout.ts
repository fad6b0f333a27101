import type { ChartPayload } from '@binnacle/protocol';
import { widestOf } from '../textWidth';
import { rangeOf, type ChartData } from './chartData';
import {
  firstThatFits,
  footLabels,
  LABEL_GAP,
  sideLabels,
  thinned,
  type Frame,
  type Label,
} from './labels';
import { valueTicks, type Tick } from './numberTicks';
import {
  clamp,
  drawable,
  extentOf,
  linearScale,
  type Interval,
  type Scale,
} from './scale';
import { stopLabels, wholeCategoryLabels } from './stopLabels';

export type ChartKind = ChartPayload['kind'];

export interface ChartLayout {
  kind: ChartKind;
  width: number;
  height: number;
  /** Sideways bars may need more height than they were offered. */
  leastHeight?: number;
  /** Bars lie on their side when their names don't fit beneath them. */
  sideways: boolean;
  /** From a stop's `at` to pixels along the stops' axis. */
  place: Scale;
  placeRange: Interval;
  /** Pixels between the two closest stops. */
  pitch: number;
  /** From a value to pixels along the other axis. */
  level: Scale;
  levelRange: Interval;
  gridValues: number[];
  labels: Label[];
}

/** Room for the dot on a line's first and last point. */
const DOT_ROOM = 6;
const MOST_SIDEWAYS_STOPS = 30;
const THINNEST_SIDEWAYS_BAR = 10;
const MOST_SIDE_SHARE = 0.42;

function ticksFor(data: ChartData, kind: ChartKind, count: number): Tick[] {
  const values: number[] = [];
  for (const { points } of data.stops) {
    for (const { index } of data.series) {
      const point = points[index];
      if (point && point.y !== null) {
        values.push(point.y, ...(rangeOf(point) ?? []));
      }
    }
  }
  const whole = values.every(Number.isInteger);
  const fromZero = kind === 'bar';
  return valueTicks(extentOf(values), { count, fromZero, whole });
}

function levelAxis(
  ticks: Tick[],
  levelRange: Interval,
): Pick<ChartLayout, 'level' | 'levelRange' | 'gridValues'> {
  const gridValues = ticks.map(({ at }) => at);
  const level = linearScale(extentOf(gridValues), levelRange);
  return { level, levelRange, gridValues };
}

function placeAxis(
  { axis, stops }: ChartData,
  kind: ChartKind,
  placeRange: Interval,
): Pick<ChartLayout, 'place' | 'placeRange' | 'pitch'> {
  const ats = stops.map(({ at }) => drawable(at));
  const [min, max] = extentOf(ats);
  const gaps = ats.map((at, index) => at - (ats[index - 1] ?? at));
  const closest = extentOf(gaps.filter(gap => gap > 0))[0] || 1;
  const [from, to] = placeRange;
  const place =
    kind === 'bar' || axis === 'category'
      ? linearScale([min - closest / 2, max + closest / 2], placeRange)
      : linearScale([min, max], [from + DOT_ROOM, to - DOT_ROOM]);
  const pitch = ((to - from) * closest) / (max - min + closest);
  return { place, placeRange, pitch };
}

function sidewaysLayout(data: ChartData, given: Frame): ChartLayout {
  const { width, fontSize, lineHeight } = given;
  const names = data.stops.map(({ x, at }) => ({ at, text: String(x) }));
  const texts = names.map(({ text }) => text);
  const side = Math.min(widestOf(texts, fontSize), width * MOST_SIDE_SHARE);
  const bars = data.series.length * THINNEST_SIDEWAYS_BAR;
  const row = Math.max(lineHeight, bars) + LABEL_GAP;
  const foot = lineHeight + LABEL_GAP;
  const leastHeight = names.length * row + foot;
  const height = Math.max(given.height, leastHeight);
  const frame = { ...given, height };

  const ticks = ticksFor(data, 'bar', 5);
  const levels = levelAxis(ticks, [side + LABEL_GAP, width - DOT_ROOM]);
  const places = placeAxis(data, 'bar', [0, height - foot]);
  const named =
    firstThatFits(thinned(ticks, ticks.length), levels.level, frame) ??
    ticks.slice(-1);
  const labels = [
    ...sideLabels(names, places.place, { width: side, lineHeight }),
    ...footLabels(named, levels.level, frame),
  ];
  const size = { width, height, leastHeight };
  return { kind: 'bar', ...size, sideways: true, ...places, ...levels, labels };
}

/** Where everything in a chart goes. It makes room only for `data.series`. */
export function layoutChart(
  data: ChartData,
  kind: ChartKind,
  frame: Frame,
): ChartLayout {
  const { width, height, fontSize, lineHeight } = frame;
  const count = clamp(Math.floor(height / (2.5 * lineHeight)), 2, 8);
  const ticks = ticksFor(data, kind, count);
  const texts = ticks.map(({ text }) => text);
  const side = Math.min(widestOf(texts, fontSize), width * 0.7);
  const places = placeAxis(data, kind, [side + LABEL_GAP, width]);
  if (
    kind === 'bar' &&
    data.axis === 'category' &&
    data.stops.length <= MOST_SIDEWAYS_STOPS &&
    !wholeCategoryLabels(data.stops, places.place, frame)
  ) {
    return sidewaysLayout(data, frame);
  }

  const foot = stopLabels(data, places.place, frame);
  const bottom = (foot[0]?.top ?? height) - lineHeight / 2;
  const levels = levelAxis(ticks, [bottom, lineHeight / 2]);
  const labels = [
    ...sideLabels(ticks, levels.level, { width: side, lineHeight }),
    ...foot,
  ];
  return { kind, width, height, sideways: false, ...places, ...levels, labels };
}

/** The index of the stop closest to a pixel along the stops' axis. */
export function nearestStop(
  { stops }: ChartData,
  { place }: ChartLayout,
  pixel: number,
): number {
  const pixelOf = (index: number): number => place(stops[index]?.at ?? 0);
  let low = 0;
  let high = stops.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (pixel > (pixelOf(middle) + pixelOf(middle + 1)) / 2) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
