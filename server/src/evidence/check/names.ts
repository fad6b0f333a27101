import { countriesIn } from '../text/countries';
import { initialsIn, namesIn, opensSentence, type Name } from '../text/names';
import { stemOf } from '../text/terms';
import { fold, wordsOf } from '../text/words';
import { isTranslated, type Evidence, type Statement } from './evidence';
import { isPlainWord } from './plainWords';

/** Endings that leave a name the same name: Italy and Italian, Egypt and Egyptians. */
const ENDING = /(?:i?ans?|ese|ish|i?a|[eiy]|e?s|ers?|n)$/;
const BEFORE_GERMAN_NAME = /\b(?:von|laut|namens) (?:\p{Lu}\p{Ll}+ )?$/u;

function rootOf(word: string): string {
  const root = word.replace(ENDING, '');
  return root.length >= 4 ? root : word;
}

/** Tells whether a text has a name, in any case or form, or as initials. */
function finderFor(text: string): (name: Name) => boolean {
  const undotted = text.replace(/(?<=\b\p{Lu})\.(?=\p{Lu}\b)/gu, '');
  const roots = new Set(wordsOf(undotted.replace(/['’]/g, ' ')).map(rootOf));
  return ({ word, isMarked }) =>
    roots.has(rootOf(word)) ||
    (isMarked && initialsIn(text).some(run => run.includes(word)));
}

/** The words of a claim that only spell out its quotes' initials. */
function spelledOut(claim: string, evidence: Evidence): string[] {
  return namesIn(`${evidence.text}\n${evidence.headings}`, 'en')
    .filter(({ isMarked, word }) => isMarked && word.length <= 6)
    .flatMap(({ word }) => {
      const words = [...word.toUpperCase()].map(letter => `${letter}\\p{Ll}+`);
      const run = new RegExp(words.join(' (?:of |and |for |the )*'), 'u');
      return wordsOf(run.exec(claim)?.[0] ?? '');
    });
}

/** A capital at the start proves nothing, so there a word is a name unless it is plainly not. */
function claimedNames({ text, language }: Statement): Name[] {
  return namesIn(text, language).filter(
    name =>
      name.isMarked ||
      !opensSentence(name) ||
      !(isPlainWord(name.word) || /.{4}(ly|ing|ed|tion)$/.test(name.word)),
  );
}

function ownNamesHold(claim: Statement, evidence: Evidence): boolean {
  const previous = evidence.quotes.map(quote => quote.previous ?? '');
  const isQuoted = finderFor(evidence.text);
  const isNearby = finderFor([evidence.headings, ...previous].join('\n'));
  const isClaimed = finderFor(claim.text);
  const stems = new Set(wordsOf(evidence.text).map(stemOf));
  const expansions = spelledOut(claim.text, evidence);
  const unquoted = claimedNames(claim).filter(
    name =>
      !isQuoted(name) &&
      !expansions.includes(name.word) &&
      !(opensSentence(name) && stems.has(stemOf(name.word))),
  );
  // Under "Lisbon or Porto", a sentence on Lisbon says nothing of Porto.
  const dropped = namesIn(evidence.text, claim.language).filter(
    name => !isClaimed(name),
  );
  const takesPlace = (name: Name): boolean =>
    dropped.some(other => standAlike(name, claim.text, other, evidence.text));
  return unquoted.every(name => isNearby(name) && !takesPlace(name));
}

/** Two names play the same part when they stand between the same words. */
function standAlike(
  name: Name,
  text: string,
  other: Name,
  otherText: string,
): boolean {
  const wordAfter = ({ word }: Name, whole: string): string | undefined => {
    const words = wordsOf(whole);
    return words[words.indexOf(word) + 1];
  };
  const wordBefore = ({ before }: Name): string | undefined =>
    wordsOf(before).at(-1);
  return (
    wordAfter(name, text) === wordAfter(other, otherText) &&
    wordBefore(name) === wordBefore(other)
  );
}

/** German gives every noun a capital, so only two together after "von" or the like count. */
function isGermanName(name: Name, text: string): boolean {
  const pairs = text.match(/\p{Lu}\p{Ll}+ \p{Lu}\p{Ll}+/gu) ?? [];
  return (
    BEFORE_GERMAN_NAME.test(name.before) &&
    pairs.some(pair => wordsOf(pair).includes(name.word))
  );
}

function translatedNamesHold(claim: Statement, evidence: Evidence): boolean {
  const surroundings = evidence.quotes.map(quote => ({
    text: [quote.text, quote.previous, evidence.headings].join('\n'),
    language: quote.language,
  }));
  const quoted = surroundings.flatMap(({ text, language }) => [
    ...countriesIn(text, language).keys(),
  ]);
  const claimed = [...countriesIn(claim.text, claim.language)];
  const upheld = claimed.flatMap(([code, name]) =>
    quoted.includes(code) ? name : [],
  );
  if (quoted.length > 0 && claimed.some(([, name]) => !upheld.includes(name))) {
    return false;
  }
  const all = surroundings.map(({ text }) => text).join('\n');
  const words = wordsOf(`${all.replace(/\./g, '')} ${upheld.join(' ')}`);
  const isPresent = finderFor(all);
  const isLatin = (text: string): boolean => /[a-z]{2}/.test(fold(text));
  // Lisbon is Lisbonne, Lisboa and Lissabon.
  const hasCognate = ({ word, isMarked }: Name): boolean =>
    isMarked
      ? word === 'usa' && quoted.includes('US')
      : words.some(other => other.slice(0, 3) === word.slice(0, 3));
  const isSureName = (name: Name): boolean =>
    claim.language === 'de'
      ? isGermanName(name, claim.text)
      : !opensSentence(name);
  return namesIn(claim.text, claim.language)
    .filter(name => isLatin(name.word) === isLatin(evidence.text))
    .filter(name => name.isMarked || isSureName(name))
    .every(name => isPresent(name) || hasCognate(name));
}

export function namesHold(claim: Statement, evidence: Evidence): boolean {
  return isTranslated(claim, evidence)
    ? translatedNamesHold(claim, evidence)
    : ownNamesHold(claim, evidence);
}
