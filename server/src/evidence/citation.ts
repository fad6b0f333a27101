import { sourceKey, type Citation } from '@binnacle/protocol';
import { hash } from 'node:crypto';
import { distinctBy } from './lists';
import type { Sentence } from './sentences';
import type { Source } from './source';

type Identity = Omit<Source, 'parts'>;

/** A long quote is found by its first and last words, so the middle may differ. */
const FRAGMENT_WORDS = 5;

function textDirective(quote: string): string {
  // A browser matches no text across table cells, but a range may span them.
  const cells = quote.split(' | ');
  const first = cells[0]?.split(' ') ?? [];
  const last = cells.at(-1)?.split(' ') ?? [];
  const isRange = cells.length > 1 || first.length > 2 * FRAGMENT_WORDS;
  const ends = isRange
    ? [first.slice(0, FRAGMENT_WORDS), last.slice(-FRAGMENT_WORDS)]
    : [first];
  const encoded = ends.map(words =>
    encodeURIComponent(words.join(' ')).replace(/-/g, '%2D'),
  );
  return `text=${encoded.join(',')}`;
}

function addressOf(url: string, quotes: string[], page?: number): string {
  if (quotes.length === 0) {
    return url;
  }
  const place = page ? `page=${page}` : '';
  return `${url.split('#')[0]}#${place}:~:${quotes.map(textDirective).join('&')}`;
}

function createCitation(
  source: Identity,
  quotes: string[],
  page?: number,
): Citation {
  const key = JSON.stringify([sourceKey(source), page, quotes]);
  const id = hash('sha256', key).slice(0, 10);
  return {
    id,
    title: source.title,
    source: source.source,
    publishedAt: source.publishedAt,
    quotes,
    url: source.url && addressOf(source.url, quotes, page),
    attachmentId: source.attachmentId,
    journalEntryId: source.journalEntryId,
    page,
    snippetOnly: source.snippetOnly,
  };
}

/** Lists a source that no claim rests on. */
export function citeSource(source: Identity): Citation {
  return createCitation(source, []);
}

/** One citation for each source and page that the sentences come from. */
export function citeSentences(sentences: Sentence[]): Citation[] {
  return distinctCitations(
    sentences.map(({ source, page }) => {
      const quotes = sentences
        .filter(other => other.source === source && other.page === page)
        .map(({ text }) => text);
      return createCitation(source, [...new Set(quotes)], page);
    }),
  );
}

export function distinctCitations(citations: Citation[]): Citation[] {
  return distinctBy(citations, ({ id }) => id);
}

export function idsOf(citations: Citation[]): string[] {
  return [...new Set(citations.map(({ id }) => id))];
}

/** The citations, and after them each source that none of them is from. */
export function withUncited(
  citations: Citation[],
  sources: Identity[],
): Citation[] {
  const cited = new Set(citations.map(sourceKey));
  const others = sources.filter(source => !cited.has(sourceKey(source)));
  return distinctCitations([...citations, ...others.map(citeSource)]);
}
