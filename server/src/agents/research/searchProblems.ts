import { Problem } from '../../problem';

const MESSAGES = {
  search_unset:
    "Web search isn't set up. The server's owner must set SEARCH_URL to a SearXNG server.",
  search_down:
    "The search server is down or can't be reached. Its owner should check SEARCH_URL.",
  search_slow: 'The search server took too long to answer. Try again.',
  search_reply:
    "The search server's reply isn't SearXNG's JSON. Its owner should check SEARCH_URL.",
};

const REFUSALS: Record<number, string> = {
  401: 'The search server refused the key (error 401). Its owner should check SEARCH_API_KEY.',
  403: "The search server has JSON switched off (error 403). Its owner must add json to search.formats in SearXNG's settings.yml.",
  429: "The search server refused because of too many requests (error 429). Try again later, or have its owner exempt Binnacle from SearXNG's rate limiter.",
};

export function searchProblem(code: keyof typeof MESSAGES): Problem {
  return new Problem(code, MESSAGES[code]);
}

export function searchRefused(status: number): Problem {
  const otherwise =
    status >= 500
      ? `The search server is down or has a fault (error ${status}). Try again.`
      : `The search server didn't take the search (status ${status}). Its owner should check SEARCH_URL.`;
  return new Problem('search_refused', REFUSALS[status] ?? otherwise);
}

export function enginesBlocked(engines: string[]): Problem {
  return new Problem(
    'search_blocked',
    `The search found nothing, and these engines are blocked or not answering: ${engines.join(', ')}. Try again in a few minutes, or with other words.`,
  );
}
