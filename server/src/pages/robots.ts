import { LRUCache } from 'lru-cache';
import robotsParser from 'robots-parser';
import type { Agent } from 'undici';
import { pageProblem, statusProblem } from './problems';
import { readBody, request, ROBOT_NAME } from './request';

type Rules = ReturnType<typeof robotsParser>;

const MAX_BYTES = 500 * 1024;
const CACHE = { max: 1000, maxSize: 4 * MAX_BYTES, ttl: 60 * 60_000 };

/** Rejects for a page that its site's robots.txt forbids, following RFC 9309. */
export function createRobotsCheck(): (url: URL, agent: Agent) => Promise<void> {
  const known = new LRUCache<string, Rules>(CACHE);

  async function fetchRules(origin: string, agent: Agent): Promise<Rules> {
    const url = new URL('/robots.txt', origin);
    const response = await request(url, agent);
    if (response.status >= 500) {
      throw statusProblem(response.status);
    }
    const { bytes } = await readBody(response, MAX_BYTES);
    const text = response.ok ? bytes.toString() : '';
    const rules = robotsParser(url.href, text);
    known.set(origin, rules, { size: text.length + 1 });
    return rules;
  }

  return async (url, agent) => {
    const rules =
      known.get(url.origin) ?? (await fetchRules(url.origin, agent));
    if (!rules.isAllowed(url.href, ROBOT_NAME)) {
      throw pageProblem('page_robots');
    }
  };
}
