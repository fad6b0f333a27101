import { DAY_MS } from '@binnacle/protocol';
import type { DateReadings, PartialDate } from './dates';
import { foldText, phrasePattern } from './words';

const WEEKDAYS = [
  'sunday, sonntag',
  'monday, montag',
  'tuesday, dienstag',
  'wednesday, mittwoch',
  'thursday, donnerstag',
  'friday, freitag',
  'saturday, samstag',
].map(names => phrasePattern(names));

type Precision = keyof PartialDate;

const OFFSETS = (
  [
    ['yesterday, last night, gestern', 'day', -1],
    ['today, tonight, this morning, heute', 'day', 0],
    ['tomorrow', 'day', 1],
    ['last month, letzten monat', 'month', -1],
    ['this week, this month, diese woche, diesen monat', 'month', 0],
    ['next month, nächsten monat', 'month', 1],
    ['last year, letztes jahr, vergangenen jahr', 'year', -1],
    ['this year, dieses jahr, diesem jahr', 'year', 0],
    ['next year, nächstes jahr, kommenden jahr', 'year', 1],
  ] as const
).map(([phrases, precision, offset]) => ({
  pattern: phrasePattern(phrases),
  precision,
  offset,
}));

function shifted(
  from: Date,
  precision: Precision,
  offset: number,
): PartialDate {
  if (precision === 'year') {
    return { year: from.getUTCFullYear() + offset };
  }
  const date = new Date(
    precision === 'day'
      ? from.getTime() + offset * DAY_MS
      : Date.UTC(from.getUTCFullYear(), from.getUTCMonth() + offset),
  );
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: precision === 'day' ? date.getUTCDate() : undefined,
  };
}

/** What "yesterday" or "on Friday" meant when the text was published. A weekday may be past or to come. */
export function relativeDates(
  text: string,
  publishedAt: string,
): DateReadings[] {
  const folded = foldText(text);
  const from = new Date(publishedAt.slice(0, 10));
  const weekdays = WEEKDAYS.flatMap((pattern, weekday) => {
    const ahead = (weekday - from.getUTCDay() + 7) % 7;
    return pattern.test(folded)
      ? [[(ahead - 7) % 7, ahead].map(offset => shifted(from, 'day', offset))]
      : [];
  });
  const others = OFFSETS.filter(({ pattern }) => pattern.test(folded)).map(
    ({ precision, offset }) => [shifted(from, precision, offset)],
  );
  return [...weekdays, ...others];
}
