import { Problem } from '../../problem';
import { createPacing } from './pacing';
import { searchProblem, searchRefused } from './searchProblems';
import { searchReplySchema, type SearchReply } from './searchReply';

export const TIME_RANGES = ['day', 'week', 'month', 'year'] as const;
export type TimeRange = (typeof TIME_RANGES)[number];

export interface SearchScope {
  categories: 'general' | 'news' | 'general,news';
  timeRange?: TimeRange;
}

export interface Search extends SearchScope {
  query: string;
  language: string;
}

export interface SearchClient {
  /** Rejects with a Problem that names the cause. */
  search(
    search: Search,
    userId: string,
    signal: AbortSignal,
  ): Promise<SearchReply>;
}

const DEADLINE_MS = 15_000;

/** Speaks to a SearXNG server. */
export function createSearchClient({
  url,
  apiKey,
}: {
  url?: string;
  apiKey?: string;
}): SearchClient {
  const paced = createPacing();

  async function send(address: URL, signal: AbortSignal): Promise<SearchReply> {
    const deadline = AbortSignal.timeout(DEADLINE_MS);
    try {
      const response = await fetch(address, {
        headers: apiKey ? { authorization: `Bearer ${apiKey}` } : {},
        redirect: 'manual',
        signal: AbortSignal.any([signal, deadline]),
      });
      if (!response.ok) {
        await response.body?.cancel();
        throw searchRefused(response.status);
      }
      return searchReplySchema.parse(await response.json());
    } catch (error) {
      signal.throwIfAborted();
      throw deadline.aborted ? searchProblem('search_slow') : explain(error);
    }
  }

  return {
    async search(search, userId, signal) {
      if (!url) {
        throw searchProblem('search_unset');
      }
      return paced(userId, signal, () => send(addressOf(url, search), signal));
    },
  };
}

function addressOf(base: string, search: Search): URL {
  const address = new URL(`${base.replace(/\/$/, '')}/search`);
  address.search = new URLSearchParams({
    q: search.query,
    format: 'json',
    categories: search.categories,
    language: search.language,
    ...(search.timeRange && { time_range: search.timeRange }),
  }).toString();
  return address;
}

function explain(error: unknown): Problem {
  if (error instanceof Problem) {
    return error;
  }
  // fetch reports every network failure as a TypeError.
  return searchProblem(
    error instanceof TypeError ? 'search_down' : 'search_reply',
  );
}
