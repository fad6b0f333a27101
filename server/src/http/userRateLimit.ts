import type { RateLimitOptions } from '@fastify/rate-limit';
import { Problem } from '../problem';

/**
 * Returns a `config.rateLimit` for an authenticated route, counted per user and process.
 * `pluralNoun` names the limited requests in the 429 message, e.g. "messages".
 */
export function createUserRateLimit(
  maxPerMinute: number,
  pluralNoun: string,
): RateLimitOptions {
  return {
    max: maxPerMinute,
    timeWindow: '1 minute',
    keyGenerator: request => request.caller.userId,
    errorResponseBuilder: (_request, { after }) =>
      new Problem(
        'too_many',
        `That's more than ${maxPerMinute} ${pluralNoun} in a minute. Try again in ${after}.`,
        429,
      ),
  };
}
