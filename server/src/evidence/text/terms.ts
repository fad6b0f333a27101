import { LRUCache } from 'lru-cache';
import { stemmer } from 'stemmer';
import { isStopWord } from './language';
import { anyOf, extractWords, foldText } from './words';

/** Cutting a word short stands in for a stemmer where the language has none. */
const STEM_LENGTH = 6;

/** Sized in characters. A few thousand words make up most of any text. */
const stemCache = new LRUCache<string, string>({
  maxSize: 50_000,
  sizeCalculation: (_stem, word) => word.length + 1,
  memoMethod: word => stemmer(word).slice(0, STEM_LENGTH),
});

export function stemWord(word: string): string {
  return stemCache.memo(word);
}

/** The stems of the words that carry meaning, in order. */
export function termsOf(text: string, language: string): string[] {
  return extractWords(text)
    .filter(word => !/^[a-z]$/.test(word) && !isStopWord(word, language))
    .map(stemWord);
}

/** Returns the digits and lone capitals that tell "Plan B" from "Plan 9". */
function extractIdentifiers(text: string): string[] {
  return text.match(/\d+|\p{Lu}(?<=\p{L} .)(?![\p{L}'’])/gu) ?? [];
}

/** Returns the terms of `text`, then its identifiers. */
export function extractKeywords(text: string, language: string): string[] {
  return [...termsOf(text, language), ...extractIdentifiers(text)];
}

/** Returns a function that lists each occurrence of `keywords` in a text, without stemming its other words. */
export function createKeywordFinder(
  keywords: string[],
): (text: string, language: string) => string[] {
  const keywordSet = new Set(keywords);
  // Stemming never changes the first half of a stem.
  const prefixes = [...keywordSet].map(keyword =>
    keyword.slice(0, Math.ceil(keyword.length / 2)),
  );
  const candidatePattern = new RegExp(
    `(?<!\\S)\\S*?${anyOf(prefixes)}\\S*`,
    'g',
  );
  return (text, language) => {
    const candidates = foldText(text).match(candidatePattern) ?? [];
    return [
      ...termsOf(candidates.join(' '), language),
      ...extractIdentifiers(text),
    ].filter(keyword => keywordSet.has(keyword));
  };
}

/** The share of `terms` that `others` has too; 1 when there are no terms. */
export function shareFound(
  terms: Iterable<string>,
  others: ReadonlySet<string>,
): number {
  const distinct = [...new Set(terms)];
  return distinct.length === 0
    ? 1
    : distinct.filter(term => others.has(term)).length / distinct.length;
}

/** Returns a function that gives the share of a phrase's keywords that occur in `text`, or 0 if it has none. */
export function createOverlapScorer(
  text: string,
  language: string,
): (phrase: string) => number {
  const textKeywords = new Set(extractKeywords(text, language));
  return phrase => {
    const keywords = extractKeywords(phrase, language);
    return keywords.length > 0 ? shareFound(keywords, textKeywords) : 0;
  };
}
