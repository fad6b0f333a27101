import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { daysAgo } from '../sampleWeb/calendar';
import type { SampleWebOptions } from '../sampleWeb/routes';
import { searchSampleWeb } from './searchSampleWeb';

const DAYS_IN = { day: 1, week: 7, month: 31, year: 365 };

const searchSchema = z.object({
  q: z.string().min(1),
  format: z.string().optional(),
  categories: z.string().default('general'),
  time_range: z.enum(['day', 'week', 'month', 'year']).optional(),
});

/** SearXNG's JSON interface, over the sample web. */
export async function searchStandIn(
  api: FastifyInstance,
  { webUrl }: SampleWebOptions,
): Promise<void> {
  api.get('/search', async (request, reply) => {
    const { data: search } = searchSchema.safeParse(request.query);
    if (!search) {
      return reply.code(400).send({ error: 'Invalid parameters' });
    }
    if (search.format !== 'json') {
      return reply.code(403).type('text/html').send('<h1>Forbidden</h1>');
    }
    const oldest = search.time_range ? DAYS_IN[search.time_range] : Infinity;
    const pages = searchSampleWeb(search.q).filter(
      page => page.daysOld <= oldest,
    );
    return {
      query: search.q,
      results: pages.map((page, rank) => ({
        url: `${webUrl}/${page.path}`,
        title: page.title,
        content: page.lead,
        publishedDate: daysAgo(page.daysOld).toISOString(),
        engine: 'sample web',
        engines: ['sample web'],
        score: 1 / (rank + 1),
        category: search.categories.split(',')[0],
      })),
      answers: [],
      corrections: [],
      infoboxes: [],
      suggestions: [],
      unresponsive_engines: [],
    };
  });
}
