import {
  BASE_DURATIONS,
  CALENDAR_SPACINGS,
  getDuration,
  getPeriodIndex,
  type PeriodUnit,
  type Spacing,
} from './spacing';

/** Allows for short months, and for readings taken a few days early. */
const MIN_GAP_RATIO = 0.85;
const MIN_COVERAGE = 0.6;
const MIN_REQUESTED_PERIODS = 6;
const MIN_DEFAULT_MONTHS = 12;
const MIN_COARSE_PERIODS = 4;

/** The differences between consecutive `sortedValues`, in ascending order. */
export function getSortedGaps(sortedValues: number[]): number[] {
  return sortedValues
    .slice(1)
    .map((value, index) => value - (sortedValues[index] ?? value))
    .sort((a, b) => a - b);
}

function getGreatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : getGreatestCommonDivisor(b, a % b);
}

/** The longest spacing that gives each of `times` its own period, down to one hour. */
function detectNativeSpacing(
  times: number[],
  bases: Spacing['base'][],
): Spacing {
  const gaps = getSortedGaps(times);
  const medianGap = gaps[Math.floor((gaps.length - 1) / 2)] ?? Infinity;
  for (const base of bases) {
    const indexes = times.map(time =>
      getPeriodIndex(time, { base, size: 1, origin: 0 }),
    );
    const indexGaps = getSortedGaps(indexes);
    if (
      medianGap >= MIN_GAP_RATIO * BASE_DURATIONS[base] &&
      !indexGaps.includes(0)
    ) {
      const size = indexGaps.reduce(getGreatestCommonDivisor, 0) || 1;
      return { base, size, origin: indexes[0] ?? 0 };
    }
  }
  return CALENDAR_SPACINGS.hour;
}

function countPeriods(times: number[], spacing: Spacing): number {
  return new Set(times.map(time => getPeriodIndex(time, spacing))).size;
}

function isDense(times: number[], spacing: Spacing): boolean {
  const span =
    getPeriodIndex(times.at(-1) ?? 0, spacing) -
    getPeriodIndex(times[0] ?? 0, spacing) +
    1;
  return countPeriods(times, spacing) >= MIN_COVERAGE * span;
}

/** `ordinals` must be distinct and ascending. */
export function detectOrdinalSpacing(ordinals: number[]): Spacing {
  return detectNativeSpacing(ordinals, ['step']);
}

/**
 * Selects the spacing for distinct, ascending `times`: `requestedUnit` (by default
 * months) if the history is finer and long enough, otherwise the finest dense spacing.
 */
export function detectCalendarSpacing(
  times: number[],
  requestedUnit?: PeriodUnit,
): Spacing {
  const native = detectNativeSpacing(times, ['month', 'day', 'hour']);
  const coarser = Object.values(CALENDAR_SPACINGS).filter(
    spacing =>
      getDuration(spacing) > getDuration(native) &&
      countPeriods(times, spacing) >= MIN_COARSE_PERIODS,
  );
  // Summing sparse monthly values into quarters would understate every incomplete quarter.
  if (native.base === 'month') {
    return native;
  }
  const dense =
    [native, ...coarser].find(spacing => isDense(times, spacing)) ?? native;
  const requested = CALENDAR_SPACINGS[requestedUnit ?? 'month'];
  const preferred =
    requested.base === 'month' ? CALENDAR_SPACINGS.month : requested;
  const minPeriods = requestedUnit ? MIN_REQUESTED_PERIODS : MIN_DEFAULT_MONTHS;
  return getDuration(preferred) > getDuration(dense) &&
    native.size === 1 &&
    countPeriods(times, preferred) >= minPeriods
    ? preferred
    : dense;
}
