import type { Source } from '../../evidence/source';
import type { SearchResult } from './searchReply';

/** The attempt to read one result. While it lasts, it has neither page nor failure. */
export interface Visit {
  result: SearchResult;
  page?: Source;
  failure?: string;
}

/** What there is to cite so far. Results that led to the same page count once. */
export function listSources(visits: Visit[]): Source[] {
  const sources = visits.flatMap(listVisitSources);
  return sources.filter(
    (source, index) =>
      sources.findIndex(({ url }) => url === source.url) === index,
  );
}

/** Keeps each page's Source identical between calls, because the evidence module caches by identity. */
const sourcesByPage = new WeakMap<Source, Source>();

function getPageSource(page: Source, result: SearchResult): Source {
  const source = sourcesByPage.get(page) ?? {
    ...page,
    title: page.title === page.source ? result.title : page.title,
    publishedAt: page.publishedAt ?? result.publishedAt,
  };
  sourcesByPage.set(page, source);
  return source;
}

function listVisitSources({ result, page, failure }: Visit): Source[] {
  const { snippet, ...identity } = result;
  if (page) {
    return [getPageSource(page, result)];
  }
  if (!failure) {
    return [{ ...identity, parts: [] }];
  }
  return snippet
    ? [{ ...identity, parts: [{ text: snippet }], snippetOnly: true }]
    : [];
}
