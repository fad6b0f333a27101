import { createHttpClient } from '../../http/httpClient';
import { readText } from '../../http/responseBody';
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

const TIMEOUT_MS = 15_000;

/** Creates a client for the SearXNG server at `url`. */
export function createSearchClient({
  url,
  apiKey,
}: {
  url?: string;
  apiKey?: string;
}): SearchClient {
  const runRateLimited = createPacing();
  const sendRequest = createHttpClient();

  async function fetchReply(
    searchUrl: URL,
    signal: AbortSignal,
  ): Promise<string> {
    const timeout = AbortSignal.timeout(TIMEOUT_MS);
    try {
      const response = await sendRequest(searchUrl, {
        headers: apiKey ? { authorization: `Bearer ${apiKey}` } : {},
        signal: AbortSignal.any([signal, timeout]),
      });
      if (response.status !== 200) {
        response.body.destroy();
        throw searchRefused(response.status);
      }
      return await readText(response.body);
    } catch (error) {
      signal.throwIfAborted();
      throw error instanceof Problem
        ? error
        : searchProblem(timeout.aborted ? 'search_slow' : 'search_down');
    }
  }

  return {
    async search(search, userId, signal) {
      if (!url) {
        throw searchProblem('search_unset');
      }
      const searchUrl = buildSearchUrl(url, search);
      return parseReply(
        await runRateLimited(userId, signal, () =>
          fetchReply(searchUrl, signal),
        ),
      );
    },
  };
}

function buildSearchUrl(base: string, search: Search): URL {
  const url = new URL(`${base}/search`);
  url.search = new URLSearchParams({
    q: search.query,
    format: 'json',
    categories: search.categories,
    language: search.language,
    ...(search.timeRange && { time_range: search.timeRange }),
  }).toString();
  return url;
}

function parseReply(json: string): SearchReply {
  try {
    return searchReplySchema.parse(JSON.parse(json));
  } catch {
    throw searchProblem('search_reply');
  }
}
