import { parseMonthName } from '../formats/table/monthNames';

/** `yearless` labels name a month or quarter only; `ordinal` labels are sequence numbers. */
export type Calendar = 'dated' | 'yearless' | 'ordinal';

export interface ParsedLabels {
  calendar: Calendar;
  /** One per label; undefined where the label is not a period of that calendar. */
  times: (number | undefined)[];
}

/** The year assigned to the first period of a yearless series. */
export const PLACEHOLDER_YEAR = 2001;

const ISO_DATE = /^\d{4}-\d\d(-\d\d([T ]\d\d:\d\d(:[\d.]+)?)?)?$/;
const YEAR = /(?<![\d.])(1[5-9]|2[01])\d\d(\.0)?(?![\d.])/;
const MAX_FORWARD_MONTHS = 3;

/** Returns 0 to 11 for a month name, or the first month of "Q1" to "Q4". */
export function parseMonthIndex(label: string): number | undefined {
  const quarter = /^q([1-4])$/i.exec(label.trim())?.[1];
  const month = quarter ? Number(quarter) * 3 - 2 : parseMonthName(label);
  return month && month - 1;
}

/** Parses an ISO date, a year, or a year with a month name or quarter. */
export function parseDatedLabel(label: string): number | undefined {
  if (ISO_DATE.test(label)) {
    const time = Date.parse(label.replace(/[T ](.+)/, 'T$1Z'));
    return Number.isNaN(time) ? undefined : time;
  }
  const year = YEAR.exec(label)?.[0];
  const remainder = label.replace(YEAR, '').replace(/^[\s,/-]+|[\s,/-]+$/g, '');
  const monthIndex = remainder === '' ? 0 : parseMonthIndex(remainder);
  return year && monthIndex !== undefined
    ? Date.UTC(Number(year), monthIndex)
    : undefined;
}

/** Labels in chronological order wrap into the next year; any other order is one calendar year. */
function parseYearlessLabels(labels: string[]): ParsedLabels['times'] {
  const monthIndexes = labels.map(parseMonthIndex);
  const sequence = monthIndexes.filter(monthIndex => monthIndex !== undefined);
  const isChronological = sequence.every(
    (monthIndex, index) =>
      (monthIndex - (sequence[index - 1] ?? monthIndex) + 12) % 12 <=
      MAX_FORWARD_MONTHS,
  );
  let year = PLACEHOLDER_YEAR;
  let previousMonthIndex = 0;
  return monthIndexes.map(monthIndex => {
    if (monthIndex === undefined) {
      return undefined;
    }
    if (isChronological && monthIndex < previousMonthIndex) {
      year += 1;
    }
    previousMonthIndex = monthIndex;
    return Date.UTC(year, monthIndex);
  });
}

/** Parses "3", "3.0" or "Week 3". */
function parseOrdinalLabel(label: string): number | undefined {
  const digits = /^\p{L}* ?(\d{1,6})(\.0)?$/u.exec(label)?.[1];
  return digits === undefined ? undefined : Number(digits);
}

function countParsed({ times }: ParsedLabels): number {
  return times.filter(time => time !== undefined).length;
}

/** Parses all `labels` in the calendar that fits most of them. */
export function parsePeriodLabels(labels: string[]): ParsedLabels {
  const candidates: ParsedLabels[] = [
    { calendar: 'dated', times: labels.map(parseDatedLabel) },
    { calendar: 'yearless', times: parseYearlessLabels(labels) },
    { calendar: 'ordinal', times: labels.map(parseOrdinalLabel) },
  ];
  return candidates.reduce((best, candidate) =>
    countParsed(candidate) > countParsed(best) ? candidate : best,
  );
}
