import { termsOf } from '../text/terms';
import {
  selectParaphrasedQuotes,
  type Evidence,
  type Statement,
} from './evidence';

/** Case-sensitive, so that the month May does not match. */
const HEDGE = /\b(?:may|might|could|allegedly|reportedly) /g;
const HEDGE_OR_PARAPHRASE =
  /\b(?:(?:may|might|could|can|able|would)\b|alleg|report|accus|possib|potential|likely|perhaps|expect|risk|suggest)/;
const PARTIAL_QUANTIFIER = /\b(?:some|most|many|several|few) /gi;
const UNIVERSAL_QUANTIFIER = /\b(?:all|every) /gi;

/** Returns the first term after each match of `modifier`. */
function findModifiedTerms(text: string, modifier: RegExp): string[] {
  return text
    .split(modifier)
    .slice(1)
    .flatMap(remainder => termsOf(remainder, 'en').slice(0, 1));
}

/** Fails if an English `claim` turns "may cause" into "causes", or "some homes" into "all homes". */
export function verifyCertainty(claim: Statement, evidence: Evidence): boolean {
  if (claim.language !== 'en') {
    return true;
  }
  const quotedText = selectParaphrasedQuotes(claim, evidence)
    .map(({ text }) => text)
    .join('\n');
  const unhedgedTerms = HEDGE_OR_PARAPHRASE.test(claim.text)
    ? []
    : termsOf(claim.text, 'en');
  const universalTerms = findModifiedTerms(claim.text, UNIVERSAL_QUANTIFIER);
  const overstatedTerms = [
    ...findModifiedTerms(quotedText, HEDGE).filter(term =>
      unhedgedTerms.includes(term),
    ),
    ...findModifiedTerms(quotedText, PARTIAL_QUANTIFIER).filter(term =>
      universalTerms.includes(term),
    ),
  ];
  // A second occurrence in the quotes may be the unqualified one.
  return overstatedTerms.every(
    term =>
      termsOf(quotedText, 'en').filter(other => other === term).length > 1,
  );
}
