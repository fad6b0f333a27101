import { formatFixed, formatNumber, needsExponent } from '../../format';
import type { Interval } from './scale';

export interface Tick {
  at: number;
  text: string;
}

// Hermes on iOS has no compact notation.
const SHORT_FORMS = [
  { from: 1e12, unit: 1e12, suffix: 'T' },
  { from: 1e9, unit: 1e9, suffix: 'B' },
  { from: 1e6, unit: 1e6, suffix: 'M' },
  { from: 1e4, unit: 1e3, suffix: 'k' },
];
const ROUNDING_ERROR = 1e-9;
const SMALLEST_DRAWN = 1e-300;

/** The least of 1, 2, 5, 10, 20, 50… that is no smaller than `rough`. */
export function roundStep(rough: number): number {
  const power = 10 ** Math.floor(Math.log10(rough));
  const factor = rough / power - ROUNDING_ERROR;
  return ([1, 2, 5].find(round => round >= factor) ?? 10) * power;
}

function decimalsOf(step: number): number {
  return Math.max(0, -Math.floor(Math.log10(step) + ROUNDING_ERROR));
}

function tickText(value: number, step: number, largest: number): string {
  if (value === 0 || needsExponent(largest)) {
    return formatNumber(value);
  }
  const form = SHORT_FORMS.find(({ from }) => largest >= from);
  return form && decimalsOf(step / form.unit) <= 2
    ? formatNumber(value / form.unit) + form.suffix
    : formatFixed(value, decimalsOf(step));
}

/** The multiples of a step from the `first`th to the `last`th. */
export function multiples(step: number, first: number, last: number): Tick[] {
  const largest = Math.max(Math.abs(first), Math.abs(last)) * step;
  return Array.from({ length: last - first + 1 }, (_, index) => {
    const at = Number(((first + index) * step).toPrecision(15));
    return { at, text: tickText(at, step, largest) };
  });
}

/** Too narrow for ticks that read differently from one another. */
export function isFlat([min, max]: Interval): boolean {
  const size = Math.max(Math.abs(min), Math.abs(max));
  const resolution = needsExponent(size)
    ? size * 0.02
    : Math.max(size * 1e-12, 1e-18);
  return max - min <= Math.max(resolution, SMALLEST_DRAWN);
}

function widened(extent: Interval, fromZero: boolean): Interval {
  const [min, max] = extent;
  const withZero: Interval = [Math.min(min, 0), Math.max(max, 0)];
  if (isFlat(withZero)) {
    return [0, 1];
  }
  // A line starts at zero too, unless that would flatten it.
  const fillsHalf = max - min >= (withZero[1] - withZero[0]) / 2;
  return fromZero || fillsHalf || isFlat(extent) ? withZero : extent;
}

/** Round ticks that enclose an extent in about `count` steps. */
export function valueTicks(
  extent: Interval,
  options: { count: number; fromZero: boolean; whole: boolean },
): Tick[] {
  const [min, max] = widened(extent, options.fromZero);
  const rough = (max - min) / options.count;
  const step = roundStep(options.whole ? Math.max(1, rough) : rough);
  return multiples(
    step,
    Math.floor(min / step + ROUNDING_ERROR),
    Math.ceil(max / step - ROUNDING_ERROR),
  );
}
