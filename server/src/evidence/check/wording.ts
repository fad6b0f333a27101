import { withDigits } from '../text/numberWords';
import { shareFound, stemWord, termsOf } from '../text/terms';
import { UNITS } from '../text/units';
import { foldText, extractWords } from '../text/words';
import { isTranslated, type Evidence, type Statement } from './evidence';
import { parseClauses } from './negation';
import { isPlainWord } from './plainWords';

const MIN_GROUNDED_SHARE = 0.5;
/** A clause with this many terms, all of them new, is a fact of the model's own. */
const NEW_CLAUSE_TERMS = 3;
const MAX_TRANSLATION_GROWTH = 3;

/** The terms of `allowedText`, such as the user's question, also count as grounded. */
export function verifyWording(
  claim: Statement,
  evidence: Evidence,
  allowedText: string = '',
): boolean {
  const { language } = claim;
  if (isTranslated(claim, evidence)) {
    const maxByteLength =
      Buffer.byteLength(evidence.text) * MAX_TRANSLATION_GROWTH;
    return Buffer.byteLength(claim.text) <= maxByteLength;
  }
  const sourceText = [evidence.text, evidence.context, allowedText].join('\n');
  const sourceTerms = new Set(termsOf(sourceText, language));
  const text = withDigits(foldText(claim.text), language);
  const exemptTerms = extractWords(text)
    .filter(word => isPlainWord(word) || UNITS.has(word))
    .map(stemWord);
  const clauses = parseClauses({ text, language }).map(({ terms }) =>
    terms.filter(term => sourceTerms.has(term) || !exemptTerms.includes(term)),
  );
  return (
    shareFound(clauses.flat(), sourceTerms) >= MIN_GROUNDED_SHARE &&
    clauses.every(
      terms =>
        terms.length < NEW_CLAUSE_TERMS || shareFound(terms, sourceTerms) > 0,
    )
  );
}
