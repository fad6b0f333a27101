import { isYear, type Figures } from '../text/figures';
import { isStopWord } from '../text/language';
import type { Amount, Quantity } from '../text/numbers';
import { stemWord } from '../text/terms';
import { UNITS } from '../text/units';
import { anyOf, foldText, LETTER, phrasePattern } from '../text/words';
import { supportsDate } from './dates';
import type { Evidence, Statement } from './evidence';

const PROPORTION_PATTERNS = [
  'double, doubles, doubled, doubling, twice, doppelt, verdoppelt',
  'triple, triples, tripled, trebled, three times, verdreifacht',
  'a quarter, one quarter, one-quarter, 25%, ein viertel',
  'halved, halves, half, 50%, hälfte, halbiert',
].map(synonyms => phrasePattern(synonyms));

const OPPOSITE_PREPOSITION = new Map([
  ['from', 'to'],
  ['to', 'from'],
]);

/** A unit without an adjacent number, as in the table header "Price (£)". */
const STANDALONE_UNIT = new RegExp(
  `(?<!${LETTER}|\\d[ -]?)${anyOf(UNITS.keys())}(?!${LETTER}| ?\\d)`,
  'gu',
);

function impliesUnit({ text, headings }: Evidence, unit: string): boolean {
  const foldedText = foldText(`${headings}\n${text}`).replace(
    /\baged?\b/g,
    'years,',
  );
  return [...foldedText.matchAll(STANDALONE_UNIT)].some(([spelling]) =>
    UNITS.get(spelling)?.includes(unit),
  );
}

/** Returns the first reading on whose value and unit `claimed` and `quoted` agree. */
export function matchAmount(
  claimed: Quantity,
  quoted: Quantity,
  evidence: Evidence,
): Amount | undefined {
  for (const { value, unit } of claimed.readings) {
    const match = quoted.readings.find(
      reading =>
        reading.value === value &&
        (!unit ||
          (reading.unit ? reading.unit === unit : impliesUnit(evidence, unit))),
    );
    if (match) {
      return { value, unit: match.unit ?? unit };
    }
  }
  return undefined;
}

/** A number from a heading is accepted only as part of a name, such as "Apollo 11". */
function isPartOfHeadingName(
  claimed: Quantity,
  evidence: Evidence,
  language: string,
): boolean {
  return evidence
    .getHeadingFigures()
    .quantities.some(
      quoted =>
        quoted.before !== '' &&
        quoted.before === claimed.before &&
        !isStopWord(quoted.before, language) &&
        !quoted.readings[0].unit &&
        matchAmount(claimed, quoted, evidence),
    );
}

/** Distinguishes "rose by 2%" from "rose to 2%", and "£870 a year" from "£870 a month". */
function hasSameMeaning(claimed: Quantity, quoted: Quantity): boolean {
  const swapsByAndTo =
    !isYear(claimed) &&
    [claimed.before, quoted.before].sort().join() === 'by,to';
  const changesPeriod =
    claimed.period && quoted.period && claimed.period !== quoted.period;
  return !swapsByAndTo && !changesPeriod;
}

function verifyQuantity(
  claimed: Quantity,
  { text, language }: Statement,
  evidence: Evidence,
): boolean {
  const [{ value, unit }] = claimed.readings;
  const { quantities } = evidence.figures;
  const matches = quantities.filter(
    quoted =>
      matchAmount(claimed, quoted, evidence) && hasSameMeaning(claimed, quoted),
  );
  const swapsFromAndTo =
    matches.length > 0 &&
    matches.every(
      ({ before }) => before === OPPOSITE_PREPOSITION.get(claimed.before),
    ) &&
    quantities.some(({ before }) => before === claimed.before);
  if (swapsFromAndTo) {
    return false;
  }
  if (isYear(claimed)) {
    return matches.length > 0 || supportsDate(evidence, { year: value });
  }
  // "12 dead and 40 injured" contains 40, but does not support "40 dead".
  const hasCountedNoun = ({ after }: Quantity): boolean =>
    after.length > 2 && !isStopWord(after, language);
  const sameNounQuantities = quantities.filter(
    ({ after }) => stemWord(after) === stemWord(claimed.after),
  );
  if (
    hasCountedNoun(claimed) &&
    sameNounQuantities.length > 0 &&
    matches.every(hasCountedNoun)
  ) {
    return sameNounQuantities.some(quoted => matches.includes(quoted));
  }
  // The words "one" and "first" may paraphrase "a" and "debut".
  const isSpelledOne = value === 1 && !unit && !/(?<!\d)1(?!\d)/.test(text);
  return (
    matches.length > 0 ||
    isSpelledOne ||
    isPartOfHeadingName(claimed, evidence, language)
  );
}

export function verifyNumbers(
  claim: Statement,
  claimedFigures: Figures,
  evidence: Evidence,
): boolean {
  const claimText = foldText(claim.text).replace(/\bhalf a [mb]illion/g, '');
  return (
    PROPORTION_PATTERNS.every(
      pattern =>
        !pattern.test(claimText) || pattern.test(foldText(evidence.text)),
    ) &&
    claimedFigures.quantities.every(quantity =>
      verifyQuantity(quantity, claim, evidence),
    )
  );
}
