import { readDates } from './dates';
import { isStopWord } from './language';
import { withDigits } from './numberWords';
import { UNITS } from './units';
import { foldText, LETTER, wordList, extractWords } from './words';

/** A capitalised word that may be a proper name, or a part of one. */
export interface Name {
  /** Case-folded. */
  word: string;
  /** True for NASA and iPhone. */
  hasInnerCapital: boolean;
  /** Up to CONTEXT_LENGTH characters on either side of the word. */
  before: string;
  after: string;
}

interface CapitalisedPhrase {
  text: string;
  /** Case-folded: "who" for "World Health Organization". */
  acronym: string;
}

const CONTEXT_LENGTH = 30;
const WORD = new RegExp(`(?:\\p{Lu}\\.)+\\p{Lu}(?!\\p{L})|${LETTER}+`, 'gu');
const FORMS_OF_ADDRESS = /^(mr|mrs|ms|dr|sir|st|jr|sr)$/;
const CAPITALISED_PHRASE =
  /\p{Lu}\p{Ll}+(?: (?:of |and |for |the )*\p{Lu}\p{Ll}+)+/gu;

/** Suffixes of demonyms and plurals, as in Italian and Egyptians. */
const DERIVATION_SUFFIX = /(?<=.{4})(?:i?ans?|ese|ish|i|e?s|er)$/;
/** What may follow the shared root in the base name, as in Ital-y and Chin-a. */
const BASE_NAME_SUFFIX = /^(?:i?an?|[eoy])?$/;
const IRREGULAR_BASE_NAMES = new Map(
  wordList(`british:britain danish:denmark dutch:netherlands english:england finnish:finland
    french:france german:germany greek:greece irish:ireland norwegian:norway polish:poland
    portuguese:portugal scottish:scotland spanish:spain swiss:switzerland turkish:turkey
    welsh:wales indian:india usa:us`).map(
    pair => pair.split(':') as [string, string],
  ),
);

function isCommonWord(
  { word, before, after }: Name,
  language: string,
): boolean {
  if (word.length === 1) {
    // A single letter is a name in "Model S", but not as a pronoun, initial or prefix.
    return (
      word === 'i' ||
      !/\p{L} $/u.test(before) ||
      /^(?:\. \p{Lu}|[$'’-])/u.test(after)
    );
  }
  return (
    isStopWord(word, language) ||
    FORMS_OF_ADDRESS.test(word) ||
    withDigits(word, language) !== word ||
    readDates(word).dates.length > 0
  );
}

export function extractNames(text: string, language: string): Name[] {
  return [...text.matchAll(WORD)]
    .filter(([token]) => /\p{Lu}/u.test(token))
    .map(({ 0: token, index }) => {
      const endIndex = index + token.length;
      return {
        word: foldText(token).replace(/\./g, ''),
        hasInnerCapital: /.\p{Lu}/u.test(token),
        before: text.slice(Math.max(0, index - CONTEXT_LENGTH), index),
        after: text.slice(endIndex, endIndex + CONTEXT_LENGTH),
      };
    })
    .filter(name => !UNITS.has(name.word))
    .filter(name => name.hasInnerCapital || !isCommonWord(name, language));
}

export function opensSentence({ before }: Name): boolean {
  return /(^|[:!?] |\p{Ll}{3}\. )["“„'‘(]?$/u.test(before);
}

export function extractCapitalisedPhrases(text: string): CapitalisedPhrase[] {
  return (text.match(CAPITALISED_PHRASE) ?? []).map(phrase => ({
    text: phrase,
    acronym: foldText(phrase.replace(/\P{Lu}/gu, '')),
  }));
}

function isDerivedName(word: string, baseName: string): boolean {
  const root = word.replace(DERIVATION_SUFFIX, '');
  return (
    IRREGULAR_BASE_NAMES.get(word) === baseName ||
    (root !== word &&
      baseName.startsWith(root) &&
      BASE_NAME_SUFFIX.test(baseName.slice(root.length)))
  );
}

/** The matcher accepts a name that `text` has verbatim, as a derived form, or as an expanded acronym. */
export function createNameMatcher(text: string): (name: Name) => boolean {
  const undottedText = text.replace(/(?<=\b\p{Lu})\.(?=\p{Lu}\b)/gu, '');
  const words = extractWords(undottedText.replace(/['’]/g, ' '));
  return ({ word, hasInnerCapital }) =>
    words.includes(word) ||
    words.some(
      other => isDerivedName(word, other) || isDerivedName(other, word),
    ) ||
    (hasInnerCapital &&
      extractCapitalisedPhrases(text).some(({ acronym }) =>
        acronym.includes(IRREGULAR_BASE_NAMES.get(word) ?? word),
      ));
}
