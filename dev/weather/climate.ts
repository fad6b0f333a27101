import { DAY_MS } from '@binnacle/protocol';
import { drift } from './noise';

/** One hour's weather in metric units, under Open-Meteo's names. */
export interface Hour {
  temperature_2m: number;
  precipitation: number;
  precipitation_probability: number;
  wind_speed_10m: number;
  weather_code: number;
}

const RAIN_CLOUD = 0.72;

function wave(turns: number): number {
  return Math.cos(turns * 2 * Math.PI);
}

function weatherCode(cloud: number, temperature: number): number {
  if (cloud <= RAIN_CLOUD) {
    return Math.max(0, Math.ceil((cloud - 0.36) / 0.125));
  }
  const light = temperature < 0.5 ? 71 : 61;
  return cloud > 0.9 ? light + 2 : light;
}

/** Invented weather that suits the latitude, season and hour. Time is the local clock's, in milliseconds. */
export function climateAt(
  latitude: number,
  longitude: number,
): (localTime: number) => Hour {
  const warmth = drift(`warmth ${latitude} ${longitude}`);
  const clouds = drift(`clouds ${latitude} ${longitude}`);
  const winds = drift(`winds ${latitude} ${longitude}`);
  return localTime => {
    const day = localTime / DAY_MS;
    const season = -wave((day - 20) / 365.25) * latitude * 0.16;
    const daylight = 3.5 * wave(day - 15 / 24);
    const mean = 27 - latitude ** 2 / 175;
    const temperature = mean + season + daylight + 8 * (warmth(day / 2) - 0.5);
    const cloud = clouds(day);
    return {
      temperature_2m: temperature,
      precipitation: cloud > RAIN_CLOUD ? 0.1 + (cloud - RAIN_CLOUD) * 4 : 0,
      precipitation_probability: Math.round(100 * Math.max(0, cloud * 2 - 1)),
      wind_speed_10m: 4 + 14 * winds(day * 2) + 12 * cloud,
      weather_code: weatherCode(cloud, temperature),
    };
  };
}
