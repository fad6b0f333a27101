import {
  createNameMatcher,
  extractCapitalisedPhrases,
  extractNames,
  opensSentence,
  type Name,
} from '../text/names';
import { stemWord } from '../text/terms';
import { extractWords } from '../text/words';
import type { Evidence, Statement } from './evidence';
import { isPlainWord } from './plainWords';

const NAME_LIST =
  /\p{Lu}\p{L}+(?:(?:,|,? (?:and|or|vs\.?|versus)) (?:the )?\p{Lu}\p{L}+)+/gu;
const ADVERB_OR_PARTICIPLE = /.{3}(?:ly|ing|ed)$/;
const LEADING_FUNCTION_WORD =
  /^(?:,? (?:the|an?|it|its|they)| in| on| at| by| to| with| for| from| as) /;
const PLURAL_AGENT_NOUN = /.{4}(?:er|or|ant|ent|ee)s$/;
const LEADING_PLURAL_VERB = /^ (?:can|must|should|are|were|have|need|who) /;
const COMMON_NOUN = /.{4}(?:tion|ment|ness|ism|ist)s?$/;

/** A sentence-initial word is treated as a name unless its form shows it is a common word. */
function isCapitalisedByPosition(name: Name): boolean {
  const { word, after, hasInnerCapital } = name;
  const isModifier =
    ADVERB_OR_PARTICIPLE.test(word) && LEADING_FUNCTION_WORD.test(after);
  const isPluralSubject =
    PLURAL_AGENT_NOUN.test(word) && LEADING_PLURAL_VERB.test(after);
  return (
    opensSentence(name) &&
    !hasInnerCapital &&
    (isModifier ||
      isPluralSubject ||
      isPlainWord(word) ||
      COMMON_NOUN.test(word))
  );
}

/** Returns the words of `claim` that expand an acronym in `evidence`. */
function findAcronymExpansions(claim: Statement, evidence: Evidence): string[] {
  const acronyms = extractNames(
    `${evidence.text}\n${evidence.headings}`,
    claim.language,
  )
    .filter(({ hasInnerCapital }) => hasInnerCapital)
    .map(({ word }) => word);
  return extractCapitalisedPhrases(claim.text.replace(/^The /, ''))
    .filter(({ acronym }) => acronyms.includes(acronym))
    .flatMap(({ text }) => extractWords(text));
}

function getAdjacentWords({ before, after }: Name): string {
  return `${extractWords(before).at(-1)} ${extractWords(after)[0]}`;
}

/** True if both names have the same adjacent words, or share a list such as "Lisbon or Porto". */
function areAlternativeNames(a: Name, b: Name, context: string): boolean {
  const nameLists = (context.match(NAME_LIST) ?? []).map(extractWords);
  return (
    getAdjacentWords(a) === getAdjacentWords(b) ||
    nameLists.some(list => list.includes(a.word) && list.includes(b.word))
  );
}

/** Each name must be in the quotes, or in `evidence.context` without replacing a quoted name. */
export function verifyNames(claim: Statement, evidence: Evidence): boolean {
  const isInQuotes = createNameMatcher(evidence.text);
  const unquotedNames = extractNames(claim.text, claim.language).filter(
    name => !isCapitalisedByPosition(name) && !isInQuotes(name),
  );
  if (unquotedNames.length === 0) {
    return true;
  }
  const quotedStems = extractWords(evidence.text).map(stemWord);
  const expansions = findAcronymExpansions(claim, evidence);
  const isInContext = createNameMatcher(evidence.context);
  const isInClaim = createNameMatcher(claim.text);
  const omittedNames = extractNames(evidence.text, claim.language).filter(
    name => !isInClaim(name),
  );
  const isInflectedWord = (name: Name): boolean =>
    opensSentence(name) && quotedStems.includes(stemWord(name.word));
  const replacesQuotedName = (name: Name): boolean =>
    omittedNames.some(omitted =>
      areAlternativeNames(name, omitted, evidence.context),
    );
  return unquotedNames.every(
    name =>
      expansions.includes(name.word) ||
      ((isInContext(name) || isInflectedWord(name)) &&
        !replacesQuotedName(name)),
  );
}
