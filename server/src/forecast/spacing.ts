import { DAY_MS } from '@binnacle/protocol';

export type PeriodUnit = 'hour' | 'day' | 'week' | 'month' | 'quarter' | 'year';

/**
 * Divides time into periods of `size` base units, one of which starts at unit
 * index `origin`. Times are UTC milliseconds, except that a `step` time is an ordinal.
 */
export interface Spacing {
  base: 'hour' | 'day' | 'month' | 'step';
  size: number;
  origin: number;
}

const HOUR_MS = DAY_MS / 24;
const FIRST_MONDAY_INDEX = 4;

/** The month's duration is the average. */
export const BASE_DURATIONS = {
  hour: HOUR_MS,
  day: DAY_MS,
  month: (365.25 / 12) * DAY_MS,
  step: 1,
};

/** From the shortest to the longest. */
export const CALENDAR_SPACINGS: Record<PeriodUnit, Spacing> = {
  hour: { base: 'hour', size: 1, origin: 0 },
  day: { base: 'day', size: 1, origin: 0 },
  week: { base: 'day', size: 7, origin: FIRST_MONDAY_INDEX },
  month: { base: 'month', size: 1, origin: 0 },
  quarter: { base: 'month', size: 3, origin: 0 },
  year: { base: 'month', size: 12, origin: 0 },
};

export const PERIOD_UNITS = Object.keys(CALENDAR_SPACINGS) as PeriodUnit[];

export function getDuration({ base, size }: Spacing): number {
  return BASE_DURATIONS[base] * size;
}

/** Undefined for a spacing without a calendar name, such as 10 years. */
export function getPeriodUnit(spacing: Spacing): PeriodUnit | undefined {
  return PERIOD_UNITS.find(unit => {
    const { base, size } = CALENDAR_SPACINGS[unit];
    return base === spacing.base && size === spacing.size;
  });
}

export function getPeriodIndex(
  time: number,
  { base, size, origin }: Spacing,
): number {
  const date = new Date(time);
  const unitIndex =
    base === 'month'
      ? date.getUTCFullYear() * 12 + date.getUTCMonth()
      : time / BASE_DURATIONS[base];
  return Math.floor((unitIndex - origin) / size);
}

export function getPeriodStart(
  index: number,
  { base, size, origin }: Spacing,
): number {
  const unitIndex = origin + index * size;
  return base === 'month'
    ? Date.UTC(Math.floor(unitIndex / 12), unitIndex % 12)
    : unitIndex * BASE_DURATIONS[base];
}

/** Periods per day, week or year, whichever is the natural cycle; 1 if there is none. */
export function getSeasonLength({ base, size }: Spacing): number {
  const cycleLengths = {
    hour: 24,
    day: size < 7 ? 7 : 364,
    month: 12,
    step: 1,
  };
  return cycleLengths[base] % size === 0 ? cycleLengths[base] / size : 1;
}
