import * as z from 'zod';
import { bestPassage } from '../../evidence/bestPassage';
import { ANSWER_SLOT } from '../../evidence/view';
import { writeAnswer } from '../../evidence/writeAnswer';
import type { PageReader } from '../../pages/pageReader';
import type { Tool } from '../tool';
import { MAX_SOURCES } from './chooseResults';
import { findResults } from './findResults';
import { noSources, withOlderNote } from './notes';
import { describeQueries, buildReadingProgress } from './progress';
import { plainQueries } from './queries';
import { readResults } from './readResults';
import { TIME_RANGES, type SearchClient } from './searchClient';
import { listSources } from './visits';

const argumentsSchema = z.object({
  queries: z.array(z.string().min(1).max(200)).min(1).max(3),
  recent: z.enum(['no', ...TIME_RANGES]),
});

export function createResearchWeb(
  search: SearchClient,
  pages: PageReader,
): Tool<z.infer<typeof argumentsSchema>> {
  return {
    id: 'research.web',
    agent: 'research',
    name: 'Web research',
    purpose:
      'Searches the web and reads the results, to answer with cited sources.',
    activity: 'Researching',
    usage:
      'Facts or news on one topic. queries: one short keyword search, or one for each thing compared. recent: how new the news must be, or "no" if it is not news.',
    arguments: argumentsSchema,
    derivesArguments: true,
    slots: () => [ANSWER_SLOT],
    intent({ queries }) {
      const outgoing = plainQueries(queries);
      return { outgoing, details: describeQueries(outgoing) };
    },

    async run(args, step) {
      const queries = plainQueries(args.queries);
      const topic = queries.join('; ');
      const timeRange = args.recent === 'no' ? undefined : args.recent;

      pages.warm(MAX_SOURCES);
      const found = await findResults(search, { queries, timeRange }, step);
      const visits = await readResults(
        pages,
        found.results,
        step.signal,
        soFar => {
          step.show(bestPassage({ topic, sources: listSources(soFar) }, step));
          step.report(buildReadingProgress(queries, found, soFar));
        },
      );

      const sources = listSources(visits);
      const progress = buildReadingProgress(queries, found, visits);
      if (sources.length === 0) {
        return { ...(await noSources(topic, visits, step)), ...progress };
      }
      step.report(progress);
      const answer = await writeAnswer({ topic, sources }, step);
      const tiles =
        found.scope.timeRange === timeRange
          ? answer.tiles
          : await withOlderNote(answer.tiles, step);
      return { ...answer, tiles, ...progress };
    },
  };
}
