import type { Quote } from '../sentences';
import { readFigures } from '../text/figures';
import { guessLanguage } from '../text/language';
import { fold, wordsOf } from '../text/words';
import { readEvidence, type Evidence, type Statement } from './evidence';
import { datesHold, numbersHold } from './figures';
import { namesHold } from './names';
import { negationHolds } from './negation';
import { directionHolds } from './opposites';
import { isPlainWord } from './plainWords';
import { wordingHolds } from './wording';

/** Why something that the model wrote can't be shown. */
export type Fault =
  'uncited' | 'address' | 'number' | 'date' | 'name' | 'negation' | 'wording';

const LINK = /:\/\/|\bwww\.|\]\(|\b(?:mailto|javascript):/i;
const HOST = /(?<![\w.@-])[\w.@-]+\.[a-z]{2,}\b(?:\/[^\s,.]*)?/g;

/** Links come only from code. A bare host may be a name, if the source has it. */
function addressesHold({ text }: Statement, evidence: Evidence): boolean {
  const hostsIn = (all: string): string[] => fold(all).match(HOST) ?? [];
  return (
    !LINK.test(text) &&
    hostsIn(text).every(host =>
      hostsIn(`${evidence.text}\n${evidence.headings}`).includes(host),
    )
  );
}

function faultOf(
  claim: Statement,
  quotes: Quote[],
  given?: string,
): Fault | undefined {
  if (quotes.length === 0) {
    return 'uncited';
  }
  const evidence = readEvidence(quotes);
  const figures = readFigures(claim.text, claim.language);
  const checks: [Fault, () => boolean][] = [
    ['address', () => addressesHold(claim, evidence)],
    ['date', () => datesHold(figures, evidence)],
    ['number', () => numbersHold(figures, evidence, claim.language)],
    ['name', () => namesHold(claim, evidence)],
    ['negation', () => negationHolds(claim, evidence)],
    ['negation', () => directionHolds(claim, evidence)],
    ['wording', () => /[\p{L}\p{N}]/u.test(claim.text)],
    ['wording', () => wordingHolds(claim, evidence, given)],
  ];
  return checks.find(([, holds]) => !holds())?.[0];
}

/** A model that was asked for one language may keep to its source's. */
function statementOf(text: string, quotes: Quote[], asked: string): Statement {
  const isForeign = quotes.some(({ language }) => language !== asked);
  const guess = isForeign ? guessLanguage(text, asked) : asked;
  const keptToSource = quotes.some(({ language }) => language === guess);
  return { text, language: keptToSource ? guess : asked };
}

/** Checks a sentence against the quotes that it cites. No fault means that it may be shown. */
export function checkClaim(
  text: string,
  quotes: Quote[],
  language: string,
): Fault | undefined {
  return quotes.some(quote => quote.text === text)
    ? undefined
    : faultOf(statementOf(text, quotes, language), quotes);
}

/**
 * Checks a title, column header or label. It may also use the words of the
 * question, and capitals don't make names of those or of plain words.
 */
export function checkLabel(
  text: string,
  quotes: Quote[],
  { language, question }: { language: string; question: string },
): Fault | undefined {
  const asked = new Set(wordsOf(question));
  const lowered = text.replace(/\p{L}+/gu, word =>
    asked.has(fold(word)) || isPlainWord(fold(word))
      ? word.toLowerCase()
      : word,
  );
  return faultOf(statementOf(lowered, quotes, language), quotes, question);
}
