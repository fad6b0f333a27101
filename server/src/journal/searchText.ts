import type { JournalContent } from '@binnacle/protocol';
import { isStopWord } from '../evidence/text/language';
import { stemWord } from '../evidence/text/terms';
import { extractWords } from '../evidence/text/words';

const MAX_KEYWORD_COUNT = 12;

/** The distinct words and numbers of `text`, without case or accents. */
export function tokenizeText(text: string): string[] {
  return [...new Set([...extractWords(text), ...(text.match(/\d+/g) ?? [])])];
}

/** Each token follows a space, so `LIKE '% prefix%'` matches the start of a word. */
export function buildSearchText({ title, body, tags }: JournalContent): string {
  return ` ${tokenizeText([title, body, ...tags].join(' ')).join(' ')}`;
}

/** The part of `word` that its inflections share: "happy" stems to "happi", giving "happ". */
function getStemPrefix(word: string): string {
  let prefix = stemWord(word).replace(/(?<=.{3})e$/, '');
  while (!word.startsWith(prefix)) {
    prefix = prefix.slice(0, -1);
  }
  return prefix;
}

/** Prefixes that match any inflection of the words in `query`, stop words excluded. */
export function extractKeywordPrefixes(
  query: string,
  language: string,
): string[] {
  const prefixes = tokenizeText(query)
    .filter(word => !isStopWord(word, language))
    .map(getStemPrefix);
  return [...new Set(prefixes)].slice(0, MAX_KEYWORD_COUNT);
}
