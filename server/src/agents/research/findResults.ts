import { problemOf } from '../../evidence/problemOf';
import type { Problem } from '../../problem';
import type { StepContext } from '../tool';
import { chooseResults } from './chooseResults';
import { searchLanguage } from './queries';
import type { SearchClient, SearchScope, TimeRange } from './searchClient';
import { enginesBlocked } from './searchProblems';
import type { SearchResult } from './searchReply';

export interface Found {
  results: SearchResult[];
  scope: SearchScope;
  /** Queries that failed while others found something. */
  failures: { query: string; problem: Problem }[];
  silentEngines: string[];
}

/** Rejects when finding nothing is the search server's fault. */
export async function findResults(
  client: SearchClient,
  { queries, timeRange }: { queries: string[]; timeRange?: TimeRange },
  step: StepContext,
): Promise<Found> {
  const categories = timeRange ? 'news' : 'general';
  let found = await searchAll(client, queries, { categories, timeRange }, step);
  if (timeRange && found.results.length + found.failures.length === 0) {
    // A time range also shuts out every engine that doesn't support one.
    found = await searchAll(
      client,
      queries,
      { categories: 'general,news' },
      step,
    );
  }
  if (found.results.length > 0) {
    return found;
  }
  if (found.failures[0]) {
    throw found.failures[0].problem;
  }
  if (found.silentEngines.length > 0) {
    throw enginesBlocked(found.silentEngines);
  }
  return found;
}

async function searchAll(
  client: SearchClient,
  queries: string[],
  scope: SearchScope,
  { task, language, signal }: StepContext,
): Promise<Found> {
  const terms = { ...scope, language: searchLanguage(language, task.locale) };
  const failures: Found['failures'] = [];
  const replies = await Promise.all(
    queries.map(query =>
      client.search({ ...terms, query }, task.userId, signal).catch(error => {
        failures.push({ query, problem: problemOf(error) });
        return { results: [], silentEngines: [] };
      }),
    ),
  );
  return {
    results: chooseResults(replies.map(reply => reply.results)),
    scope,
    failures,
    silentEngines: [...new Set(replies.flatMap(reply => reply.silentEngines))],
  };
}
