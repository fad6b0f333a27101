import { computeBm25Scores, type Bm25Document } from './bm25';
import { distinctBy } from './lists';
import { extractSentences, type Sentence } from './sentences';
import type { Source } from './source';
import { createKeywordFinder, extractKeywords } from './text/terms';

/** A few neighbouring sentences of one source: what is ranked, and shown to the model. */
export interface Passage {
  /** Its place among the passages of all the sources. */
  position: number;
  source: Source;
  sentences: [Sentence, ...Sentence[]];
  /** Its sentences, joined by spaces. */
  text: string;
}

const MIN_LENGTH = 200;
const MAX_LENGTH = 500;
/** Each further passage of a source counts for less, so that others are heard. */
const SAME_SOURCE_DISCOUNT = 0.9;
const SNIPPET_DISCOUNT = 0.7;
const HEADING_WEIGHT = 0.4;

/** Sources are ranked again as each page arrives. */
const sentenceCache = new WeakMap<Source, Sentence[]>();

function getSentences(source: Source, language: string): Sentence[] {
  const sentences =
    sentenceCache.get(source) ?? extractSentences(source, language);
  sentenceCache.set(source, sentences);
  return sentences;
}

function canAppend(passage: Passage, sentence: Sentence): boolean {
  const last = passage.sentences.at(-1);
  const limit = last?.line === sentence.line ? MAX_LENGTH : MIN_LENGTH;
  return (
    last?.source === sentence.source &&
    last.heading === sentence.heading &&
    passage.text.length < limit
  );
}

export function buildPassages(sources: Source[], language: string): Passage[] {
  const passages: Passage[] = [];
  for (const sentence of sources.flatMap(source =>
    getSentences(source, language),
  )) {
    const lastPassage = passages.at(-1);
    if (lastPassage && canAppend(lastPassage, sentence)) {
      lastPassage.sentences.push(sentence);
      lastPassage.text += ` ${sentence.text}`;
    } else {
      const { source, text } = sentence;
      passages.push({
        position: passages.length,
        source,
        sentences: [sentence],
        text,
      });
    }
  }
  return passages;
}

/** Returns each passage's BM25 score, multiplied by the number of query keywords that it has. */
function scorePassages(
  passages: Passage[],
  query: string,
  language: string,
): number[] {
  const findKeywords = createKeywordFinder(extractKeywords(query, language));
  // Many passages share their headings.
  const documentsByText = new Map<string, Bm25Document>();
  function getDocument(text: string, textLanguage: string): Bm25Document {
    const document = documentsByText.get(text) ?? {
      matches: findKeywords(text, textLanguage),
      length: text.length,
    };
    documentsByText.set(text, document);
    return document;
  }

  const fields = passages.map(({ text, sentences: [first] }) => ({
    body: getDocument(text, first.language),
    headings: getDocument(first.headings?.join(' ') ?? '', first.language),
  }));
  const bodyScores = computeBm25Scores(fields.map(({ body }) => body));
  const headingScores = computeBm25Scores(
    fields.map(({ headings }) => headings),
  );
  return fields.map(({ body, headings }, index) => {
    const keywordCount = new Set([...body.matches, ...headings.matches]).size;
    return (
      keywordCount *
      ((bodyScores[index] ?? 0) + HEADING_WEIGHT * (headingScores[index] ?? 0))
    );
  });
}

/** The best first, without repeats. Those that don't match follow, each source's opening first. */
export function rankPassages(
  passages: Passage[],
  query: string,
  language: string,
): Passage[] {
  const distinct = distinctBy(passages, ({ text }) => text);
  const scores = scorePassages(distinct, query, language);
  const countsBySource = new Map<Source, number>();
  return distinct
    .map((passage, index) => ({ passage, score: scores[index] ?? 0 }))
    .sort((a, b) => b.score - a.score)
    .map(({ passage, score }) => {
      const rank = countsBySource.get(passage.source) ?? 0;
      countsBySource.set(passage.source, rank + 1);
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
