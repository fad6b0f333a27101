import type { SearchResult } from './searchReply';

export const MAX_SOURCES = 6;
const PER_SITE = 2;
/** Small, so that each query's best result outranks one that several put low. */
const RANK_OFFSET = 2;
const TRACKING = /^(utm_.*|fbclid|gclid|msclkid|mc_[ce]id|ref|amp)$/i;

interface Candidate {
  result: SearchResult;
  score: number;
}

/** Merges each query's results, and picks the best from a spread of sites. */
export function chooseResults(lists: SearchResult[][]): SearchResult[] {
  const seen = new Map<string, number>();
  const first: SearchResult[] = [];
  const spare: SearchResult[] = [];
  for (const { result } of merge(lists).sort((a, b) => b.score - a.score)) {
    const site = mainSite(result);
    const count = seen.get(site) ?? 0;
    seen.set(site, count + 1);
    (count < PER_SITE ? first : spare).push(result);
  }
  return [...first, ...spare].slice(0, MAX_SOURCES);
}

/** Reciprocal rank fusion: a page scores for its place in every list that has it. */
function merge(lists: SearchResult[][]): Candidate[] {
  const candidates = new Map<string, Candidate>();
  for (const [rank, result] of lists.flatMap(list => [...list.entries()])) {
    const keys = identities(result);
    const known = keys.map(key => candidates.get(key)).find(Boolean);
    const candidate = known ?? { result: { ...result }, score: 0 };
    candidate.score += 1 / (rank + RANK_OFFSET);
    candidate.result.snippet ||= result.snippet;
    candidate.result.publishedAt ??= result.publishedAt;
    keys
      .filter(key => !candidates.has(key))
      .forEach(key => candidates.set(key, candidate));
  }
  return [...new Set(candidates.values())];
}

/** One page has many addresses, and one agency's story runs on many sites. */
function identities(result: SearchResult): string[] {
  const { port, pathname, searchParams } = new URL(result.url);
  const query = [...searchParams].filter(([name]) => !TRACKING.test(name));
  const path = pathname.replace(/\/(amp\/?|index\.html?)?$/, '');
  const address = JSON.stringify([mainSite(result), port, path, query.sort()]);
  return result.snippet
    ? [address, `${result.title}\n${result.snippet}`]
    : [address];
}

function mainSite({ source }: SearchResult): string {
  return source.replace(/(?<=^|\.)(m|amp)\.(?=.+\.)/, '');
}
