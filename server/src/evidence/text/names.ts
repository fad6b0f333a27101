import { readDates } from './dates';
import { isStopWord } from './language';
import { withDigits } from './numberWords';
import { UNITS } from './units';
import { fold, LETTER } from './words';

/** A capitalised word that may be a name, or a part of one. */
export interface Name {
  /** Folded. */
  word: string;
  /** Its capitals go beyond the first letter, as in NASA and iPhone. */
  isMarked: boolean;
  /** The text that leads up to it. */
  before: string;
}

const WORD = new RegExp(`(?:\\p{Lu}\\.)+\\p{Lu}(?!\\p{L})|${LETTER}+`, 'gu');

const FORMS_OF_ADDRESS = /^(mr|mrs|ms|dr|sir|st|jr|sr)$/;

function isOrdinary(word: string, language: string): boolean {
  return (
    isStopWord(word, language) ||
    FORMS_OF_ADDRESS.test(word) ||
    withDigits(word, language) !== word ||
    readDates(word).dates.length > 0
  );
}

export function namesIn(text: string, language: string): Name[] {
  return [...text.matchAll(WORD)].flatMap(({ 0: written, index }) => {
    if (written.length < 2 || !/\p{Lu}/u.test(written)) {
      return [];
    }
    const word = fold(written).replace(/\./g, '');
    const isMarked = /.\p{Lu}/u.test(written);
    const before = text.slice(Math.max(0, index - 30), index);
    return UNITS.has(word) || (!isMarked && isOrdinary(word, language))
      ? []
      : { word, isMarked, before };
  });
}

export function opensSentence({ before }: Name): boolean {
  return /(^|[:!?] |\p{Ll}{3}\. )["“„'‘(]?$/u.test(before);
}

/** The initials of each run of capitalised words: "World Health Organization" has "who". */
export function initialsIn(text: string): string[] {
  const runs = text.match(
    /\p{Lu}\p{Ll}+(?: (?:of |and |for |the )*\p{Lu}\p{Ll}+)+/gu,
  );
  return (runs ?? []).map(run => fold(run.replace(/\P{Lu}/gu, '')));
}
