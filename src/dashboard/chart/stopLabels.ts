import { textWidth } from '../textWidth';
import { stopLabel, type ChartData, type Stop } from './chartData';
import {
  firstThatFits,
  footLabels,
  thinned,
  type Frame,
  type Label,
} from './labels';
import { isFlat, multiples, roundStep, type Tick } from './numberTicks';
import { extentOf, type Scale } from './scale';
import { timeTickChoices } from './timeTicks';

/** In ems: ticks any closer look crowded even when their labels fit. */
const TICK_SPACING = 3.5;
const CATEGORY_GAP = 2;
const SHORTENED_LENGTH = 14;

function shortened(text: string): string {
  const characters = [...text];
  return characters.length > SHORTENED_LENGTH
    ? `${characters.slice(0, SHORTENED_LENGTH - 1).join('')}…`
    : text;
}

/** Infinite when even one of its words is too long. */
function linesNeeded(text: string, width: number, fontSize: number): number {
  let lines = 1;
  let line = '';
  for (const word of text.split(' ')) {
    if (textWidth(word, fontSize) > width) {
      return Infinity;
    }
    line = line ? `${line} ${word}` : word;
    if (textWidth(line, fontSize) > width) {
      lines += 1;
      line = word;
    }
  }
  return lines;
}

/** Every category's whole name, on two lines at most, if there is room. */
export function wholeCategoryLabels(
  stops: Stop[],
  place: Scale,
  frame: Frame,
): Label[] | undefined {
  const width = place(1) - place(0) - CATEGORY_GAP;
  let lines = 1;
  for (const { x } of stops) {
    lines = Math.max(lines, linesNeeded(String(x), width, frame.fontSize));
    if (lines > 2) {
      return undefined;
    }
  }
  const top = frame.height - lines * frame.lineHeight;
  return stops.map(({ x, at }) => {
    const left = place(at) - width / 2;
    return { text: String(x), left, top, width, lines, align: 'center' };
  });
}

function* tickChoices(
  { axis, stops }: ChartData,
  most: number,
): Generator<Tick[]> {
  const extent = extentOf(stops.map(({ at }) => at));
  const [min, max] = extent;
  if (axis === 'category') {
    const ticks = stops.map(({ x, at }) => ({ at, text: shortened(`${x}`) }));
    yield* thinned(ticks, most);
  } else if (axis === 'time') {
    const [, precision] = extentOf(stops.map(({ x }) => String(x).length));
    yield* timeTickChoices(extent, precision, most);
  } else if (!isFlat(extent)) {
    const least = stops.every(({ at }) => Number.isInteger(at)) ? 1 : 0;
    for (let count = most; count >= 1; count -= 1) {
      const step = roundStep(Math.max(least, (max - min) / count));
      yield multiples(step, Math.ceil(min / step), Math.floor(max / step)).map(
        tick => (axis === 'year' ? { ...tick, text: String(tick.at) } : tick),
      );
    }
  }
}

/** The labels under an upright chart. They never touch, nor leave the frame. */
export function stopLabels(
  data: ChartData,
  place: Scale,
  frame: Frame,
): Label[] {
  const { axis, stops } = data;
  const whole = axis === 'category' && wholeCategoryLabels(stops, place, frame);
  if (whole) {
    return whole;
  }
  const room = Math.ceil(frame.width / (TICK_SPACING * frame.fontSize));
  const ends = stops
    .filter((_, index) => index === 0 || index === stops.length - 1)
    .map(stop => ({ at: stop.at, text: stopLabel(stop, axis) }));
  const ticks =
    firstThatFits(tickChoices(data, Math.min(room, 12)), place, frame) ??
    firstThatFits([ends], place, frame) ??
    ends.slice(0, 1);
  return footLabels(ticks, place, frame);
}
