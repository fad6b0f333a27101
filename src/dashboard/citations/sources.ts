import { sourceKey, type Citation } from '@binnacle/protocol';
import { formatWallDate } from '../../format';
import type { Slot } from '../grid/slots';

/** A numbered page, file or journal entry, with some or all of its citations. */
export interface Source {
  number: number;
  citations: [Citation, ...Citation[]];
}

export interface SourceIndex {
  /** Each source once, cited ones first. */
  sources: Source[];
  /** The sources behind these citations, each with just those citations. */
  cited(ids: readonly string[]): Source[];
}

export function citationsIn(slots: Slot[]): Citation[] {
  return slots.flatMap(({ content }) =>
    content?.type === 'citations' ? content.payload : [],
  );
}

export function indexSources(citations: Citation[]): SourceIndex {
  const byId = new Map(citations.map(citation => [citation.id, citation]));
  const numbers = new Map<string, number>();

  function group(chosen: Citation[]): Source[] {
    const sources = new Map<number, Source>();
    for (const citation of chosen) {
      const key = sourceKey(citation);
      const number = numbers.get(key) ?? numbers.size + 1;
      numbers.set(key, number);
      const source = sources.get(number);
      if (source) {
        source.citations.push(citation);
      } else {
        sources.set(number, { number, citations: [citation] });
      }
    }
    return [...sources.values()].sort((a, b) => a.number - b.number);
  }

  return {
    sources: group([
      ...citations.filter(({ quotes }) => quotes.length > 0),
      ...citations.filter(({ quotes }) => quotes.length === 0),
    ]),
    cited: ids => group([...new Set(ids)].flatMap(id => byId.get(id) ?? [])),
  };
}

export function countSources(citations: Citation[]): number {
  return new Set(citations.map(sourceKey)).size;
}

export function quotesOf({ citations }: Source): string[] {
  return [...new Set(citations.flatMap(({ quotes }) => quotes))];
}

/** "example.org · 4 Jan 2027" or "lease.pdf · pages 2, 7". */
export function formatSourceLine({ citations }: Source): string {
  const [{ title, source, publishedAt, attachmentId }] = citations;
  const pages = [...new Set(citations.flatMap(({ page }) => page ?? []))];
  const pageList = pages.sort((a, b) => a - b).join(', ');
  return [
    attachmentId && source === title ? 'Attached file' : source,
    publishedAt && formatWallDate(publishedAt.replace(/T\d.*/, '')),
    pageList && `${pages.length > 1 ? 'pages' : 'page'} ${pageList}`,
    citations.some(({ snippetOnly }) => snippetOnly) &&
      'only a snippet was read',
  ]
    .filter(Boolean)
    .join(' · ');
}
