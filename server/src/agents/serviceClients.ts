import type { Settings } from '../settings';
import { createSearchClient, type SearchClient } from './research/searchClient';
import {
  createWeatherClient,
  type WeatherClient,
} from './weather/weatherClient';

interface ServiceClients {
  search: SearchClient;
  weather: WeatherClient;
}

/** Each client receives only its own addresses and key from `settings`. */
export function createServiceClients(settings: Settings): ServiceClients {
  return {
    search: createSearchClient({
      url: settings.SEARCH_URL,
      apiKey: settings.SEARCH_API_KEY,
    }),
    weather: createWeatherClient({
      forecastUrl: settings.WEATHER_URL,
      geocoderUrl: settings.GEOCODER_URL,
      apiKey: settings.WEATHER_API_KEY,
    }),
  };
}
