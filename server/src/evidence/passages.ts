import MiniSearch from 'minisearch';
import { distinctBy } from './lists';
import { extractSentences, type Sentence } from './sentences';
import type { Source } from './source';
import { keywordsOf } from './text/terms';

/** A few neighbouring sentences of one source: what is ranked, and shown to the model. */
export interface Passage {
  /** Its place among the passages of all the sources. */
  position: number;
  source: Source;
  sentences: [Sentence, ...Sentence[]];
}

/** Space-separated keywords. */
interface IndexFields {
  text: string;
  headings: string;
}

const MIN_LENGTH = 200;
const MAX_LENGTH = 500;
/** Each further passage of a source counts for less, so that others are heard. */
const SAME_SOURCE_DISCOUNT = 0.9;
const SNIPPET_DISCOUNT = 0.7;

// Sources are ranked again as each page arrives, so both caches save repeated parsing.
const sentenceCache = new WeakMap<Source, Sentence[]>();
/** Keyed by a passage's first sentence. */
const indexFieldCache = new WeakMap<Sentence, IndexFields>();

function getSentences(source: Source, language: string): Sentence[] {
  const sentences =
    sentenceCache.get(source) ?? extractSentences(source, language);
  sentenceCache.set(source, sentences);
  return sentences;
}

function textOf({ sentences }: Passage): string {
  return sentences.map(({ text }) => text).join(' ');
}

function takes(passage: Passage, sentence: Sentence): boolean {
  const last = passage.sentences.at(-1);
  const limit = last?.line === sentence.line ? MAX_LENGTH : MIN_LENGTH;
  return (
    last?.source === sentence.source &&
    last.heading === sentence.heading &&
    textOf(passage).length < limit
  );
}

export function buildPassages(sources: Source[], language: string): Passage[] {
  const passages: Passage[] = [];
  for (const sentence of sources.flatMap(source =>
    getSentences(source, language),
  )) {
    const open = passages.at(-1);
    if (open && takes(open, sentence)) {
      open.sentences.push(sentence);
    } else {
      const { source } = sentence;
      passages.push({
        position: passages.length,
        source,
        sentences: [sentence],
      });
    }
  }
  return passages;
}

function joinKeywords(text: string, language: string): string {
  return keywordsOf(text, language).join(' ');
}

function getIndexFields(passage: Passage): IndexFields {
  const [first] = passage.sentences;
  const fields = indexFieldCache.get(first) ?? {
    text: joinKeywords(textOf(passage), first.language),
    headings: joinKeywords(first.headings?.join(' ') ?? '', first.language),
  };
  indexFieldCache.set(first, fields);
  return fields;
}

function scorePassages(
  passages: Passage[],
  query: string,
  language: string,
): Map<number, number> {
  const queryTerms = new Set(joinKeywords(query, language).split(' '));
  const index = new MiniSearch({
    fields: ['text', 'headings'],
    tokenize: text => text.split(' '),
    // The index serves one query, so it needs no other terms.
    processTerm: term => queryTerms.has(term) && term,
  });
  for (const passage of passages) {
    index.add({ id: passage.position, ...getIndexFields(passage) });
  }
  const results = index.search([...queryTerms].join(' '), {
    boost: { headings: 0.4 },
  });
  return new Map(results.map(({ id, score }) => [id, score]));
}

/** The best first, without repeats. Those that don't match follow, each source's opening first. */
export function rankPassages(
  passages: Passage[],
  query: string,
  language: string,
): Passage[] {
  const distinct = distinctBy(passages, textOf);
  const scores = scorePassages(distinct, query, language);
  const taken = new Map<Source, number>();
  return distinct
    .map(passage => ({ passage, score: scores.get(passage.position) ?? 0 }))
    .sort((a, b) => b.score - a.score)
    .map(({ passage, score }) => {
      const rank = taken.get(passage.source) ?? 0;
      taken.set(passage.source, rank + 1);
      const weight = passage.source.snippetOnly ? SNIPPET_DISCOUNT : 1;
      return {
        passage,
        rank,
        score: score * weight * SAME_SOURCE_DISCOUNT ** rank,
      };
    })
    .sort((a, b) => b.score - a.score || a.rank - b.rank)
    .map(({ passage }) => passage);
}
