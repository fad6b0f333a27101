import { quantileSorted, sum } from 'simple-statistics';
import {
  detectCalendarSpacing,
  detectOrdinalSpacing,
  getSortedGaps,
} from './detectSpacing';
import { parsePeriodLabels, type Calendar } from './periodLabels';
import {
  getPeriodIndex,
  getPeriodStart,
  type PeriodUnit,
  type Spacing,
} from './spacing';

/** The `count` non-null values that share a period label. */
export interface Observation {
  label: string;
  sum: number;
  count: number;
}

export type Aggregation = 'sum' | 'average';

export interface Period {
  index: number;
  value: number;
  /** Zero for a period without rows, whose value was filled in. */
  rowCount: number;
}

export interface TimeSeries {
  calendar: Calendar;
  spacing: Spacing;
  aggregation: Aggregation;
  /** Consecutive, oldest first. */
  periods: Period[];
  fillMethod: 'zero' | 'interpolation';
  /** The indexes of the first or last period, if it was excluded as incomplete. */
  incompleteIndexes: number[];
  unparsedRowCount: number;
  /** Whether periods before the latest `MAX_PERIODS` were excluded. */
  isTruncated: boolean;
}

export const MIN_PERIODS = 3;
const MAX_PERIODS = 1000;
const TYPICAL_GAP_QUANTILE = 0.95;

/** An edge period is incomplete if its uncovered part exceeds the usual gap between `times`. */
function findIncompleteIndexes(times: number[], spacing: Spacing): number[] {
  const [first = 0, last = 0] = [times[0], times.at(-1)];
  const firstIndex = getPeriodIndex(first, spacing);
  const lastIndex = getPeriodIndex(last, spacing);
  if (times.length < 2 * (lastIndex - firstIndex + 1)) {
    return [];
  }
  const gap = quantileSorted(getSortedGaps(times), TYPICAL_GAP_QUANTILE);
  return [
    ...(first - getPeriodStart(firstIndex, spacing) >= gap ? [firstIndex] : []),
    ...(getPeriodStart(lastIndex + 1, spacing) - last > gap ? [lastIndex] : []),
  ];
}

function fillMissingPeriods(
  observed: Period[],
  fillMethod: TimeSeries['fillMethod'],
): Period[] {
  return observed.flatMap((period, position) => {
    const next = observed[position + 1];
    if (!next) {
      return period;
    }
    const distance = next.index - period.index;
    const slope = (next.value - period.value) / distance;
    const missing = Array.from({ length: distance - 1 }, (_, offset) => ({
      index: period.index + offset + 1,
      value: fillMethod === 'zero' ? 0 : period.value + slope * (offset + 1),
      rowCount: 0,
    }));
    return [period, ...missing];
  });
}

/** Converts unsorted, repeated or incomplete `observations` to an equally spaced series. */
export function buildTimeSeries(
  observations: Observation[],
  aggregation: Aggregation,
  requestedUnit?: PeriodUnit,
): TimeSeries {
  const { calendar, times } = parsePeriodLabels(
    observations.map(({ label }) => label),
  );
  const distinctTimes = [...new Set(times)]
    .filter(time => time !== undefined)
    .sort((a, b) => a - b);
  const spacing =
    calendar === 'ordinal'
      ? detectOrdinalSpacing(distinctTimes)
      : detectCalendarSpacing(distinctTimes, requestedUnit);

  const totals = new Map<number, Period>();
  observations.forEach((observation, position) => {
    const time = times[position];
    if (time !== undefined) {
      const index = getPeriodIndex(time, spacing);
      const { value = 0, rowCount = 0 } = totals.get(index) ?? {};
      totals.set(index, {
        index,
        value: value + observation.sum,
        rowCount: rowCount + observation.count,
      });
    }
  });

  const isSum = aggregation === 'sum';
  const incompleteIndexes = isSum
    ? findIncompleteIndexes(distinctTimes, spacing)
    : [];
  const complete = [...totals.values()]
    .filter(({ index }) => !incompleteIndexes.includes(index))
    .map(period =>
      isSum ? period : { ...period, value: period.value / period.rowCount },
    )
    .sort((a, b) => a.index - b.index);
  const lastIndex = complete.at(-1)?.index ?? 0;
  const recent = complete.filter(
    ({ index }) => lastIndex - index < MAX_PERIODS,
  );

  // In a log of events, an hour, day or week without rows is one without events.
  const isEventLog =
    isSum && new Set(recent.map(({ rowCount }) => rowCount)).size > 2;
  const fillMethod =
    isEventLog && spacing.base !== 'month' ? 'zero' : 'interpolation';
  return {
    calendar,
    spacing,
    aggregation,
    periods: fillMissingPeriods(recent, fillMethod),
    fillMethod,
    incompleteIndexes,
    unparsedRowCount: sum(
      observations.map(({ count }, position) =>
        times[position] === undefined ? count : 0,
      ),
    ),
    isTruncated: recent.length < complete.length,
  };
}
