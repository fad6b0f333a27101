import { LRUCache } from 'lru-cache';
import robotsParser from 'robots-parser';
import { readText } from '../http/responseBody';
import { ROBOT_NAME, type RequestScope } from './guardedRequest';
import { pageProblem, statusProblem } from './problems';
import { requestPage } from './request';

type Rules = ReturnType<typeof robotsParser>;

const MAX_BYTES = 500 * 1024;
const CACHE = { max: 1000, maxSize: 4 * MAX_BYTES, ttl: 60 * 60_000 };

/** Rejects for a page that its site's robots.txt forbids, following RFC 9309. */
export function createRobotsCheck(): (
  url: URL,
  scope: RequestScope,
) => Promise<void> {
  const rulesByOrigin = new LRUCache<string, Rules>(CACHE);

  async function fetchRules(
    origin: string,
    scope: RequestScope,
  ): Promise<Rules> {
    const url = new URL('/robots.txt', origin);
    const response = await requestPage(url, scope);
    if (response.status >= 500) {
      throw statusProblem(response.status);
    }
    const body = await readText(response.body, MAX_BYTES);
    const text = response.status < 300 ? body : '';
    const rules = robotsParser(url.href, text);
    rulesByOrigin.set(origin, rules, { size: text.length + 1 });
    return rules;
  }

  return async (url, scope) => {
    const rules =
      rulesByOrigin.get(url.origin) ?? (await fetchRules(url.origin, scope));
    if (!rules.isAllowed(url.href, ROBOT_NAME)) {
      throw pageProblem('page_robots');
    }
  };
}
