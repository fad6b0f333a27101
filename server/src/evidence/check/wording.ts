import { withDigits } from '../text/numberWords';
import { shareFound, stemOf, termsOf } from '../text/terms';
import { UNITS } from '../text/units';
import { fold, wordsOf } from '../text/words';
import { isTranslated, type Evidence, type Statement } from './evidence';
import { clausesOf } from './negation';
import { isPlainWord } from './plainWords';

const MIN_GROUNDED_SHARE = 0.5;
/** A clause with this many terms, all of them new, is a fact of the model's own. */
const NEW_CLAUSE_TERMS = 3;
const MAX_TRANSLATION_GROWTH = 3;

/** `given` is further text whose words may be used, such as the user's question. */
export function wordingHolds(
  claim: Statement,
  evidence: Evidence,
  given: string = '',
): boolean {
  const { language } = claim;
  if (isTranslated(claim, evidence)) {
    const limit = Buffer.byteLength(evidence.text) * MAX_TRANSLATION_GROWTH;
    return Buffer.byteLength(claim.text) <= limit;
  }
  const previous = evidence.quotes.map(quote => quote.previous ?? '');
  const all = [evidence.text, evidence.headings, ...previous, given].join('\n');
  const known = new Set(termsOf(all, language));
  const text = withDigits(fold(claim.text), language);
  const exempt = wordsOf(text)
    .filter(word => isPlainWord(word) || UNITS.has(word))
    .map(stemOf);
  const clauses = clausesOf({ text, language }).map(({ terms }) =>
    terms.filter(term => known.has(term) || !exempt.includes(term)),
  );
  return (
    shareFound(clauses.flat(), known) >= MIN_GROUNDED_SHARE &&
    clauses.every(
      terms => terms.length < NEW_CLAUSE_TERMS || shareFound(terms, known) > 0,
    )
  );
}
