import { stemmer } from 'stemmer';
import { isStopWord } from './language';
import { wordsOf } from './words';

/** Cutting a word short stands in for a stemmer where the language has none. */
const STEM_LENGTH = 6;

export function stemOf(word: string): string {
  return stemmer(word).slice(0, STEM_LENGTH);
}

/** The stems of the words that carry meaning, in order. */
export function termsOf(text: string, language: string): string[] {
  return wordsOf(text)
    .filter(word => !/^[a-z]$/.test(word) && !isStopWord(word, language))
    .map(stemOf);
}

/** Its terms, and the digits and lone capitals that tell "Plan B" from "Plan 9". */
export function keywordsOf(text: string, language: string): string[] {
  const marks = text.match(/\d+|(?<=\p{L} )\p{Lu}(?![\p{L}'’])/gu) ?? [];
  return [...termsOf(text, language), ...marks];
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
