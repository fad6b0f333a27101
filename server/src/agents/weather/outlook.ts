import type { Forecast, Reading } from './forecast';
import type { Period } from './period';
import type { Place } from './weatherClient';

/** The part of one place's forecast that was asked for. */
export interface Outlook {
  place: Place;
  /** Short, yet different from the other places in the answer. */
  name: string;
  timezone: string;
  /** Cut to what the forecast covers. */
  period: Period;
  current: Reading;
  hours: Reading[];
  days: Reading[];
  /** The period's extremes, worst conditions and total precipitation. */
  overall: Reading;
}

const DAYS_BESIDE_NOW = 7;

function sum(...values: number[]): number {
  return Number(values.reduce((total, value) => total + value).toFixed(3));
}

function combine(at: string, readings: Reading[]): Reading {
  const over = (
    field: Exclude<keyof Reading, 'at'>,
    merge: (...values: number[]) => number,
  ): number | null => {
    const known = readings.flatMap(reading => reading[field] ?? []);
    return known.length > 0 ? merge(...known) : null;
  };
  return {
    at,
    code: over('code', Math.max),
    high: over('high', Math.max),
    low: over('low', Math.min),
    precipitation: over('precipitation', sum),
    chance: over('chance', Math.max),
    wind: over('wind', Math.max),
  };
}

/** Undefined when the forecast covers none of the period. */
export function outlookFor(
  place: Place,
  forecast: Forecast,
  { kind, from, to }: Period,
): Outlook | undefined {
  const during = (at: string): boolean => at >= from && at <= to;
  const days = forecast.days.filter(({ at }) => during(`${at}T00:00`));
  const hours = forecast.hours.filter(({ at }) =>
    kind === 'days' ? days.some(day => at.startsWith(day.at)) : during(at),
  );
  const [first, last] = [hours[0], hours.at(-1)];
  if (!first || !last) {
    return undefined;
  }
  return {
    place,
    name: place.name,
    timezone: forecast.timezone,
    period: { kind, from: first.at, to: last.at },
    current: forecast.current,
    hours,
    days: kind === 'now' ? forecast.days.slice(0, DAYS_BESIDE_NOW) : days,
    overall: combine(first.at, kind === 'days' ? days : hours),
  };
}
