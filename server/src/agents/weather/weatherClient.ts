import * as z from 'zod';
import { createHttpClient } from '../../http/httpClient';
import { readText } from '../../http/responseBody';
import { Problem } from '../../problem';
import { FORECAST_VARIABLES, forecastSchema, type Forecast } from './forecast';
import type { Units } from './units';

const placeSchema = z.object({
  name: z.string(),
  // The geocoder leaves out whatever is empty or zero.
  latitude: z.number().default(0),
  longitude: z.number().default(0),
  population: z.number().default(0),
  timezone: z.string().optional(),
  admin1: z.string().optional(),
  admin2: z.string().optional(),
  admin3: z.string().optional(),
  country: z.string().optional(),
  country_code: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .optional()
    .catch(undefined),
});
export type Place = z.infer<typeof placeSchema>;

const placesSchema = z
  .object({ results: z.array(placeSchema).default([]) })
  .transform(({ results }) => results);

export interface WeatherClient {
  /** The likeliest first. */
  places(name: string, language: string, signal: AbortSignal): Promise<Place[]>;
  forecast(place: Place, units: Units, signal: AbortSignal): Promise<Forecast>;
}

interface WeatherServers {
  forecastUrl?: string;
  geocoderUrl?: string;
  apiKey?: string;
}

interface Endpoint<Reply> {
  server: 'forecastUrl' | 'geocoderUrl';
  path: string;
  label: string;
  setting: string;
  schema: z.ZodType<Reply>;
}

const GEOCODER: Endpoint<Place[]> = {
  server: 'geocoderUrl',
  path: '/v1/search',
  label: 'The place-name server',
  setting: 'GEOCODER_URL',
  schema: placesSchema,
};
const FORECASTER: Endpoint<Forecast> = {
  server: 'forecastUrl',
  path: '/v1/forecast',
  label: 'The weather server',
  setting: 'WEATHER_URL',
  schema: forecastSchema,
};

const TIMEOUT_MS = 15_000;

/** Without a status, there was no reply. */
function createWeatherProblem(
  { label, setting }: Endpoint<unknown>,
  status?: number,
): Problem {
  const advice = `Whoever runs this Binnacle should check ${setting}.`;
  switch (status) {
    case undefined:
      return new Problem(
        'weather_down',
        `${label} didn't answer. ${advice}`,
        502,
      );
    case 200:
      return new Problem(
        'weather_unreadable',
        `${label} sent a reply that couldn't be read. ${advice}`,
        502,
      );
    case 401:
    case 403:
      return new Problem(
        'weather_refused',
        `${label} refused access. Whoever runs this Binnacle should check WEATHER_API_KEY.`,
        502,
      );
    case 429:
      return new Problem(
        'weather_busy',
        `${label} has had too many requests. Try again in a few minutes.`,
        502,
      );
    default:
      return new Problem(
        'weather_failed',
        `${label} answered with error ${status}. ${advice}`,
        502,
      );
  }
}

export function createWeatherClient(servers: WeatherServers): WeatherClient {
  const sendRequest = createHttpClient();

  async function fetchReply<Reply>(
    endpoint: Endpoint<Reply>,
    parameters: Record<string, string>,
    signal: AbortSignal,
  ): Promise<Reply> {
    const base = servers[endpoint.server];
    if (!base) {
      throw new Problem(
        'weather_not_set_up',
        "Weather isn't set up. Whoever runs this Binnacle must set WEATHER_URL and GEOCODER_URL to Open-Meteo servers.",
        503,
      );
    }
    const query = new URLSearchParams(parameters);
    if (servers.apiKey) {
      query.set('apikey', servers.apiKey);
    }
    const timeout = AbortSignal.timeout(TIMEOUT_MS);
    const url = new URL(`${base}${endpoint.path}?${query}`);
    const response = await sendRequest(url, {
      signal: AbortSignal.any([signal, timeout]),
    }).catch(() => undefined);
    const body: unknown =
      response &&
      (await readText(response.body)
        .then(JSON.parse)
        .catch(() => undefined));
    signal.throwIfAborted();
    const reply = endpoint.schema.safeParse(body);
    if (response?.status !== 200 || !reply.success) {
      throw createWeatherProblem(
        endpoint,
        timeout.aborted ? undefined : response?.status,
      );
    }
    return reply.data;
  }

  return {
    places: (name, language, signal) =>
      fetchReply(GEOCODER, { name, language, count: '100' }, signal),

    forecast: (place, units, signal) =>
      fetchReply(
        FORECASTER,
        {
          ...FORECAST_VARIABLES,
          latitude: String(place.latitude),
          longitude: String(place.longitude),
          timezone: place.timezone ?? 'auto',
          forecast_days: '16',
          temperature_unit:
            units.temperature === '°F' ? 'fahrenheit' : 'celsius',
          wind_speed_unit: units.wind === 'mph' ? 'mph' : 'kmh',
          precipitation_unit: units.precipitation === 'in' ? 'inch' : 'mm',
        },
        signal,
      ),
  };
}
