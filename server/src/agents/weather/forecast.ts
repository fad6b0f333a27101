import { getZonedDateTime, timezoneSchema } from '@binnacle/protocol';
import * as z from 'zod';

/** The weather over one hour or one day. Any measurement may be missing. */
export interface Reading {
  /** A wall date at the place: 2027-01-07, or 2027-01-07T14:00. */
  at: string;
  /** A WMO weather code. */
  code: number | null;
  high: number | null;
  low: number | null;
  precipitation: number | null;
  /** Of precipitation, in per cent. */
  chance: number | null;
  wind: number | null;
}

export interface Forecast {
  timezone: string;
  current: Reading;
  hours: Reading[];
  days: Reading[];
}

const value = z.number().nullable().default(null);
const values = z.array(value).default([]);
const time = z.iso.datetime({ local: true });

const current = {
  weather_code: value,
  temperature_2m: value,
  precipitation: value,
  wind_speed_10m: value,
};
const hourly = {
  weather_code: values,
  temperature_2m: values,
  precipitation: values,
  precipitation_probability: values,
  wind_speed_10m: values,
};
const daily = {
  weather_code: values,
  temperature_2m_max: values,
  temperature_2m_min: values,
  precipitation_sum: values,
  precipitation_probability_max: values,
  wind_speed_10m_max: values,
};

export const FORECAST_VARIABLES = {
  current: Object.keys(current).join(),
  hourly: Object.keys(hourly).join(),
  daily: Object.keys(daily).join(),
};

const replySchema = z.object({
  timezone: timezoneSchema,
  utc_offset_seconds: z.number(),
  current: z.object({ time, ...current }),
  hourly: z.object({ time: z.array(time), ...hourly }),
  daily: z.object({ time: z.array(z.iso.date()), ...daily }),
});
type Reply = z.infer<typeof replySchema>;

function getHourlyReadings(reply: Reply): Reading[] {
  // Open-Meteo applies the current UTC offset to every hour, even after a DST transition.
  const offsetMs = reply.utc_offset_seconds * 1000;
  const columns = reply.hourly;
  return columns.time.map((at, index) => ({
    at: getZonedDateTime(
      new Date(Date.parse(`${at}Z`) - offsetMs),
      reply.timezone,
    ),
    code: columns.weather_code[index] ?? null,
    high: columns.temperature_2m[index] ?? null,
    low: columns.temperature_2m[index] ?? null,
    precipitation: columns.precipitation[index] ?? null,
    chance: columns.precipitation_probability[index] ?? null,
    wind: columns.wind_speed_10m[index] ?? null,
  }));
}

function getDailyReadings({ daily: columns }: Reply): Reading[] {
  return columns.time.map((at, index) => ({
    at,
    code: columns.weather_code[index] ?? null,
    high: columns.temperature_2m_max[index] ?? null,
    low: columns.temperature_2m_min[index] ?? null,
    precipitation: columns.precipitation_sum[index] ?? null,
    chance: columns.precipitation_probability_max[index] ?? null,
    wind: columns.wind_speed_10m_max[index] ?? null,
  }));
}

/** A model that looks less far ahead than was asked pads the rest with nulls. */
function withoutPadding(readings: Reading[]): Reading[] {
  const last = readings.findLastIndex(({ high }) => high !== null);
  return readings.slice(0, last + 1);
}

export const forecastSchema = replySchema.transform((reply): Forecast => ({
  timezone: reply.timezone,
  current: {
    at: reply.current.time,
    code: reply.current.weather_code,
    high: reply.current.temperature_2m,
    low: reply.current.temperature_2m,
    precipitation: reply.current.precipitation,
    chance: null,
    wind: reply.current.wind_speed_10m,
  },
  hours: withoutPadding(getHourlyReadings(reply)),
  days: withoutPadding(getDailyReadings(reply)),
}));
