import type { ServiceName } from '@binnacle/protocol';
import * as z from 'zod';
import { enginesBlocked } from '../agents/research/searchProblems';
import { createServiceClients } from '../agents/serviceClients';
import { unitsFor } from '../agents/weather/units';
import type { Services } from '../context';
import { Problem } from '../problem';

/**
 * Sends one constant request through the production client, so it contains no
 * user data. Rejects with the Problem that a run would report.
 */
type HealthCheck = (
  services: Services,
  userId: string,
  signal: AbortSignal,
) => Promise<void>;

const TEST_QUERY = 'London';

// A completion, because llama.cpp serves GET /v1/models without checking the API key.
const checkModel: HealthCheck = async ({ model }, userId, signal) => {
  await model.for(userId, signal).ask({
    name: 'health_check',
    instructions: 'This is a connection test.',
    input: 'Set status to "ok".',
    schema: z.object({ status: z.enum(['ok']) }),
    maxTokens: 40,
  });
};

const checkSearch: HealthCheck = async ({ settings }, userId, signal) => {
  const client = createServiceClients(settings).search;
  const { results, silentEngines } = await client.search(
    { query: TEST_QUERY, language: 'en', categories: 'general' },
    userId,
    signal,
  );
  // SearXNG returns status 200 even when every engine fails.
  if (results.length === 0 && silentEngines.length > 0) {
    throw enginesBlocked(silentEngines);
  }
};

const checkWeather: HealthCheck = async ({ settings }, _userId, signal) => {
  const client = createServiceClients(settings).weather;
  const [location] = await client.places(TEST_QUERY, 'en', signal);
  if (!location) {
    throw new Problem(
      'geocoder_empty',
      `The place-name server doesn't know ${TEST_QUERY}. Check GEOCODER_URL, and that its list of places has been imported.`,
    );
  }
  await client.forecast(location, unitsFor('celsius', 'en'), signal);
};

export const HEALTH_CHECKS: Record<ServiceName, HealthCheck> = {
  model: checkModel,
  search: checkSearch,
  weather: checkWeather,
};
