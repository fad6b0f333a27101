import type { Source } from '../../evidence/source';
import type { SearchResult } from './searchReply';

/** The attempt to read one result. While it lasts, it has neither page nor failure. */
export interface Visit {
  result: SearchResult;
  page?: Source;
  failure?: string;
}

/** What there is to cite so far. Results that led to the same page count once. */
export function sourcesOf(visits: Visit[]): Source[] {
  const sources = visits.flatMap(sourceOf);
  return sources.filter(
    (source, index) =>
      sources.findIndex(({ url }) => url === source.url) === index,
  );
}

function sourceOf({ result, page, failure }: Visit): Source[] {
  const { snippet, ...identity } = result;
  if (page) {
    const title = page.title === page.source ? result.title : page.title;
    return [
      { ...page, title, publishedAt: page.publishedAt ?? result.publishedAt },
    ];
  }
  if (!failure) {
    return [{ ...identity, parts: [] }];
  }
  return snippet
    ? [{ ...identity, parts: [{ text: snippet }], snippetOnly: true }]
    : [];
}
