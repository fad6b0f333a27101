import { timezoneSchema } from '@binnacle/protocol';
import { Temporal } from 'temporal-polyfill';
import * as z from 'zod';
import { climateAt, type Hour } from './climate';
import { timezoneAt } from './gazetteer';

export const forecastQuerySchema = z.object({
  latitude: z.coerce.number().min(-90).max(90),
  longitude: z.coerce.number().min(-180).max(180),
  timezone: z.literal('auto').or(timezoneSchema).default('GMT'),
  forecast_days: z.coerce.number().int().min(1).max(16).default(7),
  temperature_unit: z.enum(['celsius', 'fahrenheit']).optional(),
  wind_speed_unit: z.enum(['kmh', 'mph']).optional(),
  precipitation_unit: z.enum(['mm', 'inch']).optional(),
});
type Query = z.infer<typeof forecastQuerySchema>;
type TimedHour = Hour & { time: string };

const HOUR_MS = 3_600_000;

function round(value: number, digits: number = 1): number {
  return Number(value.toFixed(digits));
}

function inUnits(hour: Hour, query: Query): Hour {
  const {
    temperature_2m: celsius,
    wind_speed_10m: kmh,
    precipitation: mm,
  } = hour;
  return {
    ...hour,
    temperature_2m: round(
      query.temperature_unit === 'fahrenheit' ? celsius * 1.8 + 32 : celsius,
    ),
    wind_speed_10m: round(query.wind_speed_unit === 'mph' ? kmh / 1.609 : kmh),
    precipitation:
      query.precipitation_unit === 'inch' ? round(mm / 25.4, 3) : round(mm),
  };
}

function dayOf(hours: TimedHour[]): object {
  const all = (name: keyof Hour): number[] => hours.map(hour => hour[name]);
  return {
    time: hours[0]?.time.slice(0, 10),
    weather_code: Math.max(...all('weather_code')),
    temperature_2m_max: Math.max(...all('temperature_2m')),
    temperature_2m_min: Math.min(...all('temperature_2m')),
    precipitation_sum: round(
      all('precipitation').reduce((a, b) => a + b),
      3,
    ),
    precipitation_probability_max: Math.max(
      ...all('precipitation_probability'),
    ),
    wind_speed_10m_max: Math.max(...all('wind_speed_10m')),
  };
}

function asColumns(rows: object[]): Record<string, unknown[]> {
  const columns: Record<string, unknown[]> = {};
  for (const [name, value] of rows.flatMap(Object.entries)) {
    (columns[name] ??= []).push(value);
  }
  return columns;
}

/** A reply shaped like Open-Meteo's, with every variable that it can make. */
export function sampleForecast(query: Query, now: Date): object {
  const { latitude, longitude } = query;
  const timezone =
    query.timezone === 'auto'
      ? timezoneAt(latitude, longitude)
      : query.timezone;
  const offsetMs =
    Temporal.Instant.fromEpochMilliseconds(now.getTime()).toZonedDateTimeISO(
      timezone,
    ).offsetNanoseconds / 1e6;
  const climate = climateAt(latitude, longitude);
  const hourAt = (index: number): TimedHour => ({
    time: new Date(index * HOUR_MS).toISOString().slice(0, 16),
    ...inUnits(climate(index * HOUR_MS), query),
  });
  const thisHour = Math.floor((now.getTime() + offsetMs) / HOUR_MS);
  const midnight = thisHour - (thisHour % 24);
  const days = Array.from({ length: query.forecast_days }, (_, day) =>
    Array.from({ length: 24 }, (__, hour) =>
      hourAt(midnight + day * 24 + hour),
    ),
  );
  return {
    latitude,
    longitude,
    timezone,
    utc_offset_seconds: offsetMs / 1000,
    current: { ...hourAt(thisHour), interval: 900 },
    hourly: asColumns(days.flat()),
    daily: asColumns(days.map(dayOf)),
  };
}
