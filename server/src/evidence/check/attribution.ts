import type { Quote } from '../sentences';
import { isYear, readFigures } from '../text/figures';
import { extractNames } from '../text/names';
import type { Quantity } from '../text/numbers';
import { termsOf } from '../text/terms';
import { extractWords } from '../text/words';
import {
  isTranslated,
  readEvidence,
  type Evidence,
  type Statement,
} from './evidence';

interface NumericClause {
  quantities: Quantity[];
  /** Its terms and numeric values. */
  tokens: (string | number)[];
}

const COORDINATE_CLAUSE_BREAK =
  /; |,? (?:and|but|while|whereas|against|versus|compared (?:with|to)) /;

const MINOR_CLAUSE_BREAK = /, | (?:up|down) from /;
const ANY_CLAUSE_BREAK = new RegExp(
  `${COORDINATE_CLAUSE_BREAK.source}|${MINOR_CLAUSE_BREAK.source}`,
);

function getValue({ readings }: Quantity): number {
  return readings[0].value;
}

function getDimension(quantity: Quantity): string | undefined {
  return isYear(quantity) ? 'calendar year' : quantity.readings[0].unit;
}

function parseNumericClause({ text, language }: Statement): NumericClause {
  const { quantities } = readFigures(text, language);
  return {
    quantities,
    tokens: [...termsOf(text, language), ...quantities.map(getValue)],
  };
}

/** Splits at `separator` only where the next part repeats a dimension, as in "high 14 °C, low 7 °C". */
function splitParallelClauses(
  { text, language }: Statement,
  separator: RegExp,
): NumericClause[] {
  const clauses: NumericClause[] = [];
  for (const part of text.split(separator)) {
    const clause = parseNumericClause({ text: part, language });
    const previous = clauses.at(-1);
    const dimensions = clause.quantities.map(getDimension);
    const repeatsDimension = previous?.quantities.some(quantity =>
      dimensions.includes(getDimension(quantity)),
    );
    if (!previous || repeatsDimension) {
      clauses.push(clause);
    } else {
      previous.quantities = [...previous.quantities, ...clause.quantities];
      previous.tokens = [...previous.tokens, ...clause.tokens];
    }
  }
  return clauses;
}

/** True if `claim` takes `quantity` from `clause`, but its subject from `otherClause`. */
function isMisattributed(
  quantity: Quantity,
  claim: NumericClause,
  clause: NumericClause,
  otherClause: NumericClause,
): boolean {
  const distinctTokens = clause.tokens.filter(
    token =>
      token !== getValue(quantity) && !otherClause.tokens.includes(token),
  );
  return (
    distinctTokens.length > 0 &&
    !distinctTokens.some(token => claim.tokens.includes(token)) &&
    otherClause.tokens.some(
      token => claim.tokens.includes(token) && !clause.tokens.includes(token),
    ) &&
    otherClause.quantities.some(
      other =>
        getDimension(other) === getDimension(quantity) &&
        !claim.tokens.includes(getValue(other)),
    )
  );
}

/** False if each clause that has the value of `quantity` loses it to another clause of its group. */
function isAttributedWithinGroups(
  quantity: Quantity,
  claim: NumericClause,
  clauseGroups: NumericClause[][],
): boolean {
  const results = clauseGroups.flatMap(clauses =>
    clauses
      .filter(({ tokens }) => tokens.includes(getValue(quantity)))
      .map(
        clause =>
          !clauses.some(other =>
            isMisattributed(quantity, claim, clause, other),
          ),
      ),
  );
  return results.length === 0 || results.includes(true);
}

/** Fails for "A costs £9" against "A costs £5 and B costs £9", in one quote or in two. */
export function verifyNumberAttribution(
  statement: Statement,
  evidence: Evidence,
): boolean {
  const claimClauses = splitParallelClauses(statement, ANY_CLAUSE_BREAK).filter(
    ({ quantities }) => quantities.length > 0,
  );
  if (claimClauses.length === 0 || isTranslated(statement, evidence)) {
    return true;
  }
  const wholeQuotes = evidence.quotes.map(parseNumericClause);
  const clausesByQuote = evidence.quotes.map(({ text: quoteText, language }) =>
    quoteText
      .split(COORDINATE_CLAUSE_BREAK)
      .flatMap(text =>
        splitParallelClauses({ text, language }, MINOR_CLAUSE_BREAK),
      ),
  );
  return claimClauses.every(claim =>
    claim.quantities.every(
      quantity =>
        // A year or a bare number may correctly come from another quote, such as a dateline.
        (!quantity.readings[0].unit ||
          isAttributedWithinGroups(quantity, claim, [wholeQuotes])) &&
        isAttributedWithinGroups(quantity, claim, clausesByQuote),
    ),
  );
}

/** Fails if `quotes` give `value` for something other than `label`. */
export function verifyLabelledValue(
  label: string,
  value: string,
  quotes: Quote[],
  language: string,
): boolean {
  return verifyNumberAttribution(
    { text: `${label}: ${value}`, language },
    readEvidence(quotes),
  );
}

/** Returns each pair of consecutive names that has a content word between them. */
function extractRelations({
  text,
  language,
}: Statement): [first: string, link: string, second: string][] {
  const names = new Set(extractNames(text, language).map(({ word }) => word));
  const words = extractWords(text);
  return words.flatMap((word, index) => {
    const following = names.has(word) ? words.slice(index + 1) : [];
    const nextName = following.find(other => names.has(other));
    if (!nextName) {
      return [];
    }
    const link = following.slice(0, following.indexOf(nextName)).join(' ');
    return termsOf(link, language).length > 0 ? [[word, link, nextName]] : [];
  });
}

/** Fails for "B beat A" against "A beat B". */
export function verifyNameOrder(
  claim: Statement,
  { quotes }: Evidence,
): boolean {
  const quotedRelations = new Set(quotes.flatMap(extractRelations).map(String));
  return extractRelations(claim).every(
    relation =>
      quotedRelations.has(String(relation)) ||
      !quotedRelations.has(String(relation.toReversed())),
  );
}
