import type { PartialDate } from '../text/dates';
import { isYear, yearsOf, type Figures } from '../text/figures';
import { isStopWord } from '../text/language';
import type { Amount, Quantity } from '../text/numbers';
import { relativeDates } from '../text/relativeDates';
import { stemOf } from '../text/terms';
import { UNITS } from '../text/units';
import { anyOf, fold, LETTER } from '../text/words';
import type { Evidence } from './evidence';

const HALF_A_YEAR_MS = 183 * 24 * 60 * 60 * 1000;

/** A unit that belongs to no number, as in the table heading "Price (£)". */
const LONE_UNIT = new RegExp(
  `(?<!${LETTER}|\\d[ -]?)${anyOf(UNITS.keys())}(?!${LETTER}| ?\\d)`,
  'gu',
);

function impliesUnit({ text, headings }: Evidence, unit: string): boolean {
  const all = fold(`${headings}\n${text}`).replace(/\baged?\b/g, 'years,');
  return [...all.matchAll(LONE_UNIT)].some(([spelling]) =>
    UNITS.get(spelling)?.includes(unit),
  );
}

/** The amount as the quote states it, if it is the one that was claimed. */
export function statedAmount(
  claimed: Quantity,
  stated: Quantity,
  evidence: Evidence,
): Amount | undefined {
  const agreed = claimed.readings.flatMap(({ value, unit }) =>
    stated.readings
      .filter(other => other.value === value)
      .filter(other =>
        unit && !other.unit
          ? impliesUnit(evidence, unit)
          : !unit || unit === other.unit,
      )
      .map(other => ({ value, unit: other.unit ?? unit })),
  );
  return agreed[0];
}

function timeOf({ year = NaN, month = 1, day = 15 }: PartialDate): number {
  return Date.UTC(year, month - 1, day);
}

/** A date without a year takes a quoted one, or the one that puts it near a known date. */
function impliesYear(evidence: Evidence, date: PartialDate): boolean {
  const { quotes, figures, headingFigures } = evidence;
  const knownTimes = [
    ...quotes.map(({ publishedAt }) => Date.parse(publishedAt ?? '')),
    ...figures.dates.flat().map(timeOf),
  ];
  return (
    [figures, headingFigures].flatMap(yearsOf).includes(date.year ?? NaN) ||
    knownTimes.some(time => Math.abs(time - timeOf(date)) < HALF_A_YEAR_MS)
  );
}

export function statesDate(evidence: Evidence, claimed: PartialDate): boolean {
  const { year, month, day } = claimed;
  const quoted = yearsOf(evidence.figures);
  const years = quoted.length > 0 ? quoted : yearsOf(evidence.headingFigures);
  if (!month && years.includes(year ?? 0)) {
    return true;
  }
  const relative = evidence.quotes.flatMap(({ text, publishedAt }) =>
    publishedAt ? relativeDates(text, publishedAt) : [],
  );
  return [...evidence.figures.dates, ...relative].flat().some(stated => {
    const yearAgrees = stated.year
      ? stated.year === year
      : impliesYear(evidence, { ...stated, year });
    return (
      (!month || month === stated.month) &&
      (!day || day === stated.day) &&
      (!year || yearAgrees)
    );
  });
}

export function datesHold(claimed: Figures, evidence: Evidence): boolean {
  return (
    claimed.times.every(time => evidence.figures.times.includes(time)) &&
    claimed.dates.every(readings =>
      readings.some(date => statesDate(evidence, date)),
    )
  );
}

function quantityHolds(
  claimed: Quantity,
  evidence: Evidence,
  language: string,
): boolean {
  const agrees = (stated: Quantity): boolean =>
    statedAmount(claimed, stated, evidence) !== undefined;
  const counts = ({ after }: Quantity): boolean =>
    after.length > 2 && !isStopWord(after, language);
  const { quantities } = evidence.figures;
  const matches = quantities.filter(agrees);
  if (isYear(claimed)) {
    const year = claimed.readings[0].value;
    return matches.length > 0 || statesDate(evidence, { year });
  }
  // "12 dead and 40 injured" has a 40, but not 40 dead.
  const alike = quantities.filter(
    ({ after }) => stemOf(after) === stemOf(claimed.after),
  );
  if (counts(claimed) && alike.length > 0 && matches.every(counts)) {
    return alike.some(agrees);
  }
  // A heading's number holds only as part of a name, such as "Apollo 11".
  const namesIt = (stated: Quantity): boolean =>
    stated.before !== '' &&
    stated.before === claimed.before &&
    !isStopWord(stated.before, language) &&
    !stated.readings[0].unit &&
    agrees(stated);
  return matches.length > 0 || evidence.headingFigures.quantities.some(namesIt);
}

export function numbersHold(
  claimed: Figures,
  evidence: Evidence,
  language: string,
): boolean {
  return claimed.quantities.every(quantity =>
    quantityHolds(quantity, evidence, language),
  );
}
