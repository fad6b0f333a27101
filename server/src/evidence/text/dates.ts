import { anyOf, LETTER, wordList } from './words';

/** As much of a date as its text gives. A year alone is read as a number. */
export interface PartialDate {
  year?: number;
  month?: number;
  day?: number;
}

/** Every way to read one written date: 03/04/2027 has two. */
export type DateReadings = PartialDate[];

const MONTH_NAMES = [
  'january januar jänner janvier enero gennaio janeiro januari января',
  'february februar février febrero febbraio fevereiro februari февраля',
  'march märz marzo março maart марта',
  'april avril abril aprile апреля',
  'mai maggio maio мая',
  'june juni juin junio giugno junho июня',
  'july juli juillet julio luglio julho июля',
  'august augusti août agosto августа',
  'september septembre septiembre settembre setembro сентября',
  'october oktober octobre octubre ottobre outubro октября',
  'november novembre noviembre novembro ноября',
  'december dezember décembre diciembre dicembre dezembro desember декабря',
].map(wordList);

/** These are other words too, so they are months only beside a day or year. */
const DOUBTFUL_NAMES =
  'jan,feb,mar mars,apr,may mayo mei maj,jun,jul,aug augustus,sep sept,oct okt,nov,dec dez'
    .split(',')
    .map(wordList);

const MONTHS = new Map(
  [MONTH_NAMES, DOUBTFUL_NAMES].flatMap(names =>
    names.flatMap((words, index) => words.map(word => [word, index + 1])),
  ),
);

const month = (names: Iterable<string>): string =>
  `(?<!${LETTER})(?<month>${anyOf(names)})(?!${LETTER})`;
const day = (name: string): string =>
  `(?<${name}>[12]\\d|3[01]|0?[1-9])(?:st|nd|rd|th|er)?(?![.,:]?\\d|${LETTER}|%)`;
const MONTH = month(MONTHS.keys());
const DAYS = `${day('day')}(?:\\.? ?(?:[-–]|to|and|bis) ?${day('lastDay')})?`;
const YEAR = '(?<year>[12]\\d{3})(?![.,]?\\d)';
const START = '(?<![\\d$£€]|\\d[.,:])';

/** The most specific first, because each takes its matches out of the text. */
const PATTERNS = [
  `${START}(?<year>\\d{4})[-/.](?<month>\\d\\d?)[-/.](?<day>\\d\\d?)(?!\\d)`,
  `${START}(?<day>\\d\\d?)(?<mark>[-/.])(?<month>\\d\\d?)\\k<mark>${YEAR}`,
  `${START}(?:(?<year>\\d{4})[年년] ?)?(?<month>\\d\\d?)[月월](?: ?(?<day>\\d\\d?)[日일])?`,
  `${START}${DAYS}\\.?[ -](?:of |de )?${MONTH}(?:\\.?,?[ -](?:de )?${YEAR})?`,
  `${MONTH}\\.? (?:the )?${DAYS}(?:,? ${YEAR})?`,
  `${MONTH}\\.?,? (?:of |de )?${YEAR}`,
  `(?<=\\b(?:in|from|until|since|by|last|next|of|early|late) )${month(['may'])}`,
  month(MONTH_NAMES.flat()),
].map(pattern => new RegExp(pattern, 'gu'));

function exists({
  year = 2000,
  month: number = 1,
  day: date = 1,
}: PartialDate): boolean {
  return (
    new Date(Date.UTC(year, number - 1, date)).getUTCMonth() === number - 1
  );
}

function datesOf(groups: Record<string, string | undefined>): DateReadings[] {
  const days = groups.lastDay ? [groups.day, groups.lastDay] : [groups.day];
  return days
    .map(written => {
      const date = {
        year: groups.year ? Number(groups.year) : undefined,
        month: MONTHS.get(groups.month ?? '') ?? Number(groups.month),
        day: written ? Number(written) : undefined,
      };
      const eitherWay = groups.mark === '/' || groups.mark === '-';
      const swapped = { ...date, month: date.day, day: date.month };
      return (eitherWay ? [date, swapped] : [date]).filter(exists);
    })
    .filter(readings => readings.length > 0);
}

/**
 * Reads text that has been through `foldText` and `withDigits`. The dates come in
 * the text's order, and `rest` is the text with them blanked out.
 */
export function readDates(text: string): {
  dates: DateReadings[];
  rest: string;
} {
  const found: { at: number; dates: DateReadings[] }[] = [];
  const rest = PATTERNS.reduce(
    (remaining, pattern) =>
      remaining.replace(pattern, (written: string, ...details) => {
        const dates = datesOf(details.at(-1));
        found.push({ at: details.at(-3), dates });
        return dates.length > 0 ? '_'.repeat(written.length) : written;
      }),
    text,
  );
  found.sort((a, b) => a.at - b.at);
  return { dates: found.flatMap(({ dates }) => dates), rest };
}

/** Writes 2027, 2027-01 or 2027-01-07. */
export function toWallDate(date: PartialDate): string {
  return [date.year, date.month, date.day]
    .filter(part => part !== undefined)
    .map((part, index) => String(part).padStart(index === 0 ? 4 : 2, '0'))
    .join('-');
}
