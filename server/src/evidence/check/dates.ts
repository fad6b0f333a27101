import { DAY_MS } from '@binnacle/protocol';
import type { PartialDate } from '../text/dates';
import { yearsOf, type Figures } from '../text/figures';
import { relativeDates } from '../text/relativeDates';
import { figuresOf, type Evidence } from './evidence';

const HALF_YEAR_MS = 183 * DAY_MS;

function getTimestamp({
  year = NaN,
  month = 1,
  day = 15,
}: PartialDate): number {
  return Date.UTC(year, month - 1, day);
}

/** `date.year` must be in `evidence`, or put `date` within half a year of a known date. */
function impliesYear(evidence: Evidence, date: PartialDate): boolean {
  const { quotes, figures } = evidence;
  const knownYears = [figures, evidence.getHeadingFigures()].flatMap(yearsOf);
  const knownTimestamps = [
    ...quotes.map(({ publishedAt }) => Date.parse(publishedAt ?? '')),
    ...figures.dates.flat().map(getTimestamp),
  ];
  return (
    knownYears.includes(date.year ?? NaN) ||
    knownTimestamps.some(
      timestamp => Math.abs(timestamp - getTimestamp(date)) < HALF_YEAR_MS,
    )
  );
}

/** Resolves words such as "yesterday" against `publishedAt`, in quotes without an explicit date. */
function resolveRelativeDates({ quotes }: Evidence): PartialDate[] {
  return quotes
    .filter(quote => figuresOf(quote).dates.length === 0)
    .flatMap(({ text, publishedAt }) =>
      publishedAt ? relativeDates(text, publishedAt).flat() : [],
    );
}

export function supportsDate(
  evidence: Evidence,
  claimed: PartialDate,
): boolean {
  const { year, month, day } = claimed;
  const quotedYears = yearsOf(evidence.figures);
  const knownYears =
    quotedYears.length > 0
      ? quotedYears
      : yearsOf(evidence.getHeadingFigures());
  if (!month && knownYears.includes(year ?? NaN)) {
    return true;
  }
  const quotedDates = [
    ...evidence.figures.dates.flat(),
    ...resolveRelativeDates(evidence),
  ];
  return quotedDates.some(quoted => {
    const yearMatches = quoted.year
      ? quoted.year === year
      : impliesYear(evidence, { ...quoted, year });
    return (
      (!month || month === quoted.month) &&
      (!day || day === quoted.day) &&
      (!year || yearMatches)
    );
  });
}

export function verifyDates(claimed: Figures, evidence: Evidence): boolean {
  return (
    claimed.times.every(time => evidence.figures.times.includes(time)) &&
    claimed.dates.every(readings =>
      readings.some(date => supportsDate(evidence, date)),
    )
  );
}
