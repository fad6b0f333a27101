import { withDigits } from '../evidence/text/numberWords';
import { parseDatedLabel, parseMonthIndex } from './periodLabels';
import {
  CALENDAR_SPACINGS,
  getDuration,
  getPeriodIndex,
  getPeriodStart,
  getPeriodUnit,
  PERIOD_UNITS,
  type PeriodUnit,
} from './spacing';
import type { TimeSeries } from './timeSeries';

/** A `duration` without a unit counts the series' own periods. */
export type Horizon =
  | { kind: 'duration'; count: number; unit?: PeriodUnit }
  | { kind: 'date'; time: number; unit: PeriodUnit }
  | { kind: 'month'; monthIndex: number; unit: PeriodUnit };

export interface ResolvedHorizon {
  /** The request, or an empty string for the default. */
  text: string;
  periodCount: number;
  /** Whether `text` names the last period, as "2030" does for a yearly series. */
  hasTargetPeriod?: boolean;
  /** Why `periodCount` differs from the request. */
  adjustment?: 'capped' | 'unreachable';
}

const MAX_HORIZON = 366;

const DEFAULT_HORIZONS = {
  hour: 24,
  day: 14,
  week: 8,
  month: 6,
  quarter: 4,
  year: 3,
};
const DURATION = new RegExp(
  `(?:(\\d+(?:\\.\\d+)?)[ -]?(?:more )?|\\b)(${PERIOD_UNITS.join('|')}|period|value)s?\\b|^(\\d{1,3})$`,
);
const DATE_PREFIX = /^((up|to|until|through|by|in|for|the|end|of|next) )+/;

function inferDateUnit(label: string): PeriodUnit {
  if (/^\d{4}$/.test(label)) {
    return 'year';
  }
  if (/^\d{4}-\d\d-\d\d/.test(label)) {
    return 'day';
  }
  return /q[1-4]/.test(label) ? 'quarter' : 'month';
}

/** Parses English text such as "6 months", "next year", "to 2030" or "March". */
export function parseHorizon(text: string): Horizon | undefined {
  const normalized = withDigits(
    text
      .trim()
      .toLowerCase()
      .replace(/half a year/, '6 months'),
    'en',
  );
  const duration = DURATION.exec(normalized);
  const count = Number(duration?.[1] ?? duration?.[3] ?? 1);
  const label = normalized
    .replace(DATE_PREFIX, '')
    .replace(/^year (?=\d{4})/, '');
  const time = parseDatedLabel(label);
  const monthIndex = parseMonthIndex(label);
  if (time !== undefined) {
    return { kind: 'date', time, unit: inferDateUnit(label) };
  }
  if (monthIndex !== undefined) {
    return { kind: 'month', monthIndex, unit: inferDateUnit(label) };
  }
  if (/\b(end|rest) of (the |this )?year\b/.test(normalized)) {
    return { kind: 'month', monthIndex: 11, unit: 'month' };
  }
  return duration && count > 0
    ? {
        kind: 'duration',
        count,
        unit: PERIOD_UNITS.find(unit => unit === duration[2]),
      }
    : undefined;
}

function countRequestedPeriods(
  horizon: Horizon,
  { calendar, spacing, periods }: TimeSeries,
): number {
  if (horizon.kind === 'duration') {
    const unitSpacing =
      horizon.unit && calendar !== 'ordinal'
        ? CALENDAR_SPACINGS[horizon.unit]
        : spacing;
    return Math.max(
      1,
      Math.round(
        (horizon.count * getDuration(unitSpacing)) / getDuration(spacing),
      ),
    );
  }
  if (
    calendar === 'ordinal' ||
    (calendar === 'yearless' && horizon.kind === 'date')
  ) {
    return 0;
  }
  const lastIndex = periods.at(-1)?.index ?? 0;
  const unitSpacing = CALENDAR_SPACINGS[horizon.unit];
  const countPeriodsThrough = (time: number): number => {
    const end = getPeriodStart(
      getPeriodIndex(time, unitSpacing) + 1,
      unitSpacing,
    );
    return getPeriodIndex(end - 1, spacing) - lastIndex;
  };
  if (horizon.kind === 'date') {
    return countPeriodsThrough(horizon.time);
  }
  const lastYear = new Date(
    getPeriodStart(lastIndex, spacing),
  ).getUTCFullYear();
  const sameYearCount = countPeriodsThrough(
    Date.UTC(lastYear, horizon.monthIndex),
  );
  return sameYearCount > 0
    ? sameYearCount
    : countPeriodsThrough(Date.UTC(lastYear + 1, horizon.monthIndex));
}

/** Counts the periods to forecast after the end of `series`. The default never exceeds the history. */
export function resolveHorizon(
  text: string,
  series: TimeSeries,
): ResolvedHorizon {
  const unit = getPeriodUnit(series.spacing);
  const defaultCount = Math.min(
    DEFAULT_HORIZONS[unit ?? 'year'],
    series.periods.length,
  );
  const horizon = parseHorizon(text);
  const periodCount = horizon ? countRequestedPeriods(horizon, series) : 0;
  if (!horizon || periodCount < 1) {
    return {
      text,
      periodCount: defaultCount,
      adjustment: text ? 'unreachable' : undefined,
    };
  }
  return periodCount > MAX_HORIZON
    ? { text, periodCount: MAX_HORIZON, adjustment: 'capped' }
    : {
        text,
        periodCount,
        hasTargetPeriod: horizon.kind !== 'duration' && horizon.unit === unit,
      };
}
