import type { Quote } from '../sentences';
import { readFigures } from '../text/figures';
import { guessLanguage } from '../text/language';
import { stemWord } from '../text/terms';
import { foldText, extractWords } from '../text/words';
import { verifyNameOrder, verifyNumberAttribution } from './attribution';
import { verifyCertainty } from './certainty';
import { verifyComparison } from './comparison';
import { verifyDates } from './dates';
import {
  isTranslated,
  readEvidence,
  type Evidence,
  type Statement,
} from './evidence';
import { verifyNames } from './names';
import { verifyNegation } from './negation';
import { verifyNumbers } from './numbers';
import { verifyDirection } from './opposites';
import { isPlainWord } from './plainWords';
import { verifyTranslatedNames } from './translatedNames';
import { verifyWording } from './wording';

/** Why something that the model wrote can't be shown. */
export type Fault =
  'uncited' | 'address' | 'number' | 'date' | 'name' | 'negation' | 'wording';

const LINK = /:\/\/|\bwww\.|\]\(|\b(?:mailto|javascript):/i;
const HOST = /(?<![\w.@-])[\w.@-]+\.[a-z]{2,}\b(?:\/[^\s,.]*)?/g;

/** Links come only from code. A bare host may be a name, if the source has it. */
function verifyAddresses({ text }: Statement, evidence: Evidence): boolean {
  const hostsIn = (all: string): string[] => foldText(all).match(HOST) ?? [];
  return (
    !LINK.test(text) &&
    hostsIn(text).every(host =>
      hostsIn(`${evidence.text}\n${evidence.headings}`).includes(host),
    )
  );
}

function findFault(
  claim: Statement,
  quotes: Quote[],
  allowedText?: string,
): Fault | undefined {
  if (quotes.length === 0) {
    return 'uncited';
  }
  const evidence = readEvidence(quotes);
  const figures = readFigures(claim.text, claim.language);
  const verifyClaimNames = isTranslated(claim, evidence)
    ? verifyTranslatedNames
    : verifyNames;
  const checks: [Fault, () => boolean][] = [
    ['address', () => verifyAddresses(claim, evidence)],
    ['date', () => verifyDates(figures, evidence)],
    ['number', () => verifyNumbers(claim, figures, evidence)],
    ['number', () => verifyNumberAttribution(claim, evidence)],
    ['name', () => verifyClaimNames(claim, evidence)],
    ['name', () => verifyNameOrder(claim, evidence)],
    ['negation', () => verifyNegation(claim, evidence)],
    ['negation', () => verifyDirection(claim, evidence)],
    ['negation', () => verifyComparison(claim, evidence)],
    ['wording', () => /[\p{L}\p{N}]/u.test(claim.text)],
    ['wording', () => verifyWording(claim, evidence, allowedText)],
    ['wording', () => verifyCertainty(claim, evidence)],
  ];
  return checks.find(([, runCheck]) => !runCheck())?.[0];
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
    : findFault(statementOf(text, quotes, language), quotes);
}

/**
 * Checks a title, column header or label. It may equal a source heading or use
 * words from `question`, which are not treated as names when capitalised.
 */
export function checkLabel(
  text: string,
  quotes: Quote[],
  { language, question }: { language: string; question: string },
): Fault | undefined {
  if (text && quotes.some(({ headings }) => headings?.includes(text))) {
    return undefined;
  }
  const questionWords = new Set(extractWords(question));
  const lowerCaseStems = new Set(
    quotes
      .flatMap(quote => extractWords(quote.text.replace(/\p{Lu}\p{L}*/gu, '')))
      .map(stemWord),
  );
  const isCommonWord = (word: string): boolean =>
    questionWords.has(word) ||
    isPlainWord(word) ||
    lowerCaseStems.has(stemWord(word));
  // Undoes title case.
  const normalisedText = text.replace(/\p{L}+/gu, word =>
    isCommonWord(foldText(word)) ? word.toLowerCase() : word,
  );
  return findFault(
    statementOf(normalisedText, quotes, language),
    quotes,
    question,
  );
}
