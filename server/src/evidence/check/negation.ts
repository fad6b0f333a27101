import { shareFound, termsOf } from '../text/terms';
import { foldText, phrasePattern } from '../text/words';
import {
  isTranslated,
  selectParaphrasedQuotes,
  type Evidence,
  type Statement,
} from './evidence';

const NEGATORS = new Map(
  Object.entries({
    en: `not, no, never, none, nobody, nothing, neither, nor, cannot, without, unable,
      unlikely, deny, denies, denied, refuse, refuses, refused, declined to, turned down,
      rejected, rejects, fail to, fails to, failed to, ruled out, lack, lacks, lacked,
      excludes, excluding, except, yet to`,
    de: 'nicht, nichts, kein, keine, keinen, keinem, keiner, keines, nie, niemals, niemand, ohne, weder, verboten',
    fr: 'pas, jamais, aucun, aucune, sans, ni, rien',
    es: 'no, nunca, ningún, ninguna, sin, ni, nadie, tampoco',
    it: 'non, mai, nessun, nessuno, nessuna, senza',
    pt: 'não, nunca, nenhum, nenhuma, sem, nem',
    nl: 'niet, geen, nooit, zonder, niemand',
    sv: 'inte, ingen, inget, inga, aldrig, utan',
    da: 'ikke, ingen, intet, aldrig, uden',
    nb: 'ikke, ingen, aldri, uten',
    no: 'ikke, ingen, aldri, uten',
    pl: 'nie, nigdy, bez, żaden',
    ru: 'не, нет, никогда, без, ни',
  }).map(([language, words]) => [language, phrasePattern(words)]),
);

/** These hold a negator, yet deny nothing. */
const IDIOMS = phrasePattern(
  `not only, not just, no more than, no less than, no fewer than, no later than,
   not until, no doubt, or not, nicht nur`,
  'g',
);

/** These deny what stands before them: "dogs are banned". */
const PROHIBITIONS = phrasePattern(
  'banned, forbidden, prohibited, excluded, ineligible, unavailable',
  'g',
);

const CLAUSE_BREAK =
  /[,;:.](?!\d)|[()—–|]| (?:but|and|while|whereas|although|though|because|which|who|as|so|aber|und|sondern) /;

interface Clause {
  terms: string[];
  /** The terms after its negator, if it has one. */
  denied?: string[];
}

export function parseClauses({ text, language }: Statement): Clause[] {
  const negator = NEGATORS.get(language);
  let previousTerms: string[] = [];
  return foldText(text)
    .replace(/\b(?:ca|wo)n't\b|n't\b/g, ' not')
    .replace(/\bno\.? ?(?=\d)/g, '')
    .replace(IDIOMS, '')
    .replace(PROHIBITIONS, 'not $&')
    .replace(/\bnot not\b/g, '')
    .split(CLAUSE_BREAK)
    .filter(clause => clause.trim())
    .map(clause => {
      const [affirmed = [], ...negatedParts] = (
        negator ? clause.split(negator) : [clause]
      ).map(part => termsOf(part, language));
      if (negatedParts.length === 0) {
        previousTerms = affirmed;
        return { terms: affirmed };
      }
      // Ellipsis: "Landlords qualify, but tenants do not" negates the previous predicate.
      const negatedTerms = negatedParts.flat();
      const denied =
        negatedTerms.length > 0 ? negatedTerms : previousTerms.slice(1);
      return { terms: [...affirmed, ...denied], denied };
    });
}

/** The clauses that share the most terms with `clause`, and at least half of the shorter's. */
function counterparts(clause: Clause, others: Clause[]): Clause[] {
  const shares = others.map(other =>
    shareFound(clause.terms, new Set(other.terms)),
  );
  const most = Math.max(...shares);
  return others.filter(
    (other, index) =>
      most > 0 &&
      shares[index] === most &&
      Math.max(most, shareFound(other.terms, new Set(clause.terms))) >= 0.5,
  );
}

function reversesPolarity(claimed: Clause, quoted: Clause): boolean {
  if (claimed.denied) {
    return !quoted.denied;
  }
  if (!quoted.denied) {
    return false;
  }
  // A claim may omit a negated phrase entirely, as "it opened" from "it opened without fuss".
  const affirmed = quoted.terms.slice(
    0,
    quoted.terms.length - quoted.denied.length,
  );
  const extraTerms = claimed.terms.filter(term => !affirmed.includes(term));
  const leadingDeniedTerms = new Set(quoted.denied.slice(0, 3));
  const containsAffirmedTerms =
    affirmed.length > 0 && shareFound(affirmed, new Set(claimed.terms)) === 1;
  const isInNegationScope =
    shareFound(claimed.terms, new Set(quoted.denied)) > 0.5;
  return extraTerms.some(
    term =>
      leadingDeniedTerms.has(term) ||
      containsAffirmedTerms ||
      isInNegationScope,
  );
}

/** Across languages all that can be compared is whether each side denies anything. */
function translationKeepsNegation(
  claim: Statement,
  { quotes }: Evidence,
): boolean {
  if (![claim, ...quotes].every(({ language }) => NEGATORS.has(language))) {
    return true;
  }
  const quoted = quotes.map(parseClauses);
  if (parseClauses(claim).some(({ denied }) => denied)) {
    return quoted.flat().some(({ denied }) => denied);
  }
  const longest = (clauses: Clause[]): Clause | undefined =>
    clauses.toSorted((a, b) => b.terms.length - a.terms.length)[0];
  return quoted.some(clauses => !longest(clauses)?.denied);
}

/** Returns the terms that occur once in `clauses`, directly after a negator. */
function findNegatedOnlyTerms(clauses: Clause[]): string[] {
  const allTerms = clauses.flatMap(({ terms }) => terms);
  return clauses
    .flatMap(({ denied = [] }) => denied.slice(0, 1))
    .filter(term => allTerms.indexOf(term) === allTerms.lastIndexOf(term));
}

export function verifyNegation(claim: Statement, evidence: Evidence): boolean {
  if (isTranslated(claim, evidence)) {
    return translationKeepsNegation(claim, evidence);
  }
  const quotedClauses = evidence.quotes.flatMap(parseClauses);
  const claimClauses = parseClauses(claim).filter(
    ({ terms }) => terms.length > 0,
  );
  const hasNegation = (clauses: Clause[]): boolean =>
    clauses.some(({ denied }) => denied);
  const paraphrasedClauses = selectParaphrasedQuotes(claim, evidence).flatMap(
    parseClauses,
  );
  const claimTerms = claimClauses.flatMap(({ terms }) => terms);
  if (
    !hasNegation(claimClauses) &&
    findNegatedOnlyTerms(paraphrasedClauses).some(term =>
      claimTerms.includes(term),
    )
  ) {
    return false;
  }
  return claimClauses.every(clause => {
    const matches = counterparts(clause, quotedClauses);
    return matches.length > 0
      ? matches.some(match => !reversesPolarity(clause, match))
      : !clause.denied || hasNegation(quotedClauses);
  });
}
