import { localeSchema } from '@binnacle/protocol';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Clock } from '../../server/src/clock';
import { searchGazetteer } from './gazetteer';
import { forecastQuerySchema, sampleForecast } from './sampleForecast';

const searchQuerySchema = z.object({
  name: z.string().trim(),
  count: z.coerce.number().int().min(1).max(100).default(10),
  language: localeSchema.default('en'),
});

function serve<Query>(
  server: FastifyInstance,
  path: string,
  schema: z.ZodType<Query>,
  answer: (query: Query) => object,
): void {
  server.get(path, async (request, reply) => {
    const query = schema.safeParse(request.query);
    return query.success
      ? answer(query.data)
      : reply
          .code(400)
          .send({ error: true, reason: z.prettifyError(query.error) });
  });
}

export async function weatherStandIn(
  server: FastifyInstance,
  { clock }: { clock: Clock },
): Promise<void> {
  serve(server, '/v1/forecast', forecastQuerySchema, query =>
    sampleForecast(query, clock.now()),
  );
}

export async function geocoderStandIn(server: FastifyInstance): Promise<void> {
  serve(
    server,
    '/v1/search',
    searchQuerySchema,
    ({ name, count, language }) => {
      const results = searchGazetteer(name, language).slice(0, count);
      return { ...(results.length > 0 && { results }), generationtime_ms: 0.4 };
    },
  );
}
