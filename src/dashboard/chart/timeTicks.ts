import { formatWallTime } from '../../format';
import type { Tick } from './numberTicks';
import type { Interval } from './scale';

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const MONTH = 30.4375 * DAY;
const YEAR = 12 * MONTH;
const A_MONDAY = 4 * DAY;

/** `precision` is the length of the shortest wall date that has this unit. */
const UNITS = [
  { unit: SECOND, precision: 19, counts: [1, 5, 15, 30] },
  { unit: MINUTE, precision: 16, counts: [1, 5, 15, 30] },
  { unit: HOUR, precision: 16, counts: [1, 2, 3, 6, 12] },
  { unit: DAY, precision: 10, counts: [1, 2, 3, 7, 14] },
  { unit: MONTH, precision: 7, counts: [1, 2, 3, 6] },
  { unit: YEAR, precision: 4, counts: [1, 2, 5, 10, 20, 50, 100, 500, 2000] },
];

function monthNumber(time: number): number {
  const date = new Date(time);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

function monthStart(month: number): number {
  return new Date(0).setUTCFullYear(0, month);
}

function roundTimes([from, to]: Interval, step: number): number[] {
  const months = Math.floor(step / MONTH);
  // Days count from the first one shown, weeks from a Monday.
  const origin =
    step > DAY && step < 7 * DAY ? Math.ceil(from / DAY) * DAY : A_MONDAY;
  const first = months
    ? Math.floor(monthNumber(from) / months)
    : Math.floor((from - origin) / step);
  return Array.from({ length: Math.ceil((to - from) / step) + 2 }, (_, n) =>
    months ? monthStart((first + n) * months) : origin + (first + n) * step,
  ).filter(time => time >= from && time <= to);
}

/** Each label says only what changes, and the larger unit where that turns. */
function fieldsFor(
  time: number,
  step: number,
  isFirst: boolean,
): Intl.DateTimeFormatOptions {
  if (step >= YEAR) {
    return { year: 'numeric' };
  }
  if (step >= MONTH) {
    const opensYear = isFirst || monthNumber(time) % 12 === 0;
    return { month: 'short', year: opensYear ? 'numeric' : undefined };
  }
  if (time % DAY === 0) {
    return { day: 'numeric', month: 'short' };
  }
  const second = step < MINUTE ? '2-digit' : undefined;
  return { hour: '2-digit', minute: '2-digit', second };
}

/** Sets of at most about `most` ticks on calendar boundaries, densest first. */
export function* timeTickChoices(
  extent: Interval,
  dataPrecision: number,
  most: number,
): Generator<Tick[]> {
  const steps = UNITS.filter(({ precision }) => precision <= dataPrecision)
    .flatMap(({ unit, counts }) => counts.map(count => count * unit))
    .filter(step => (extent[1] - extent[0]) / step <= most);
  for (const step of steps) {
    yield roundTimes(extent, step).map((at, index) => ({
      at,
      text: formatWallTime(at, fieldsFor(at, step, index === 0)),
    }));
  }
}
