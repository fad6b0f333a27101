import { CURRENCY_SIGNS, UNITS } from './units';
import { anyOf, LETTER, wordList } from './words';

export interface Amount {
  value: number;
  unit?: string;
}

/** A number as it stands in a text. */
export interface Quantity {
  /** The literal reading first: "3.5m" is 3.5 m or 3.5 million. */
  readings: [Amount, ...Amount[]];
  /** The words on either side, if nothing but a space or hyphen lies between. */
  before: string;
  after: string;
  /** True for both numbers of "10–20 km", "£10 to £20" and "between 10 and 20". */
  isRangeBound: boolean;
  /** The denominator of a rate: "year" for "£870 a year". */
  period?: string;
}

const SCALES = new Map(
  Object.entries({
    'k thousand tausend tsd mil тыс тысяч 千': 1e3,
    '万 萬 만': 1e4,
    lakh: 1e5,
    'mn million millions millionen mio millón millones milioni milhões miljoen millioner млн миллиона миллионов': 1e6,
    crore: 1e7,
    '億 亿 억': 1e8,
    'bn billion billions milliarde milliarden mrd milliard milliards miliardi miljard milliarder млрд': 1e9,
    'tn trillion billionen 兆': 1e12,
  }).flatMap(([words, scale]) => wordList(words).map(word => [word, scale])),
);

const DIGITS = [
  '\\d+⁄[1-9]\\d*',
  "\\d{1,3}(?:[ ']\\d{3}(?!\\d))+(?:[.,]\\d+)?",
  '\\d+(?:[.,]\\d+)*',
  '(?<=^|\\s)\\.\\d+',
].join('|');

const QUANTITY = new RegExp(
  `(?<minus>(?<=^|[^\\d\\s] |\\()[-−]|\\bminus )?` +
    `(?:(?<![a-z])(?<sign>${anyOf(CURRENCY_SIGNS)}) ?)?(?<digits>${DIGITS})` +
    `(?:[ -]?(?<scale>${anyOf(SCALES.keys())})(?!${LETTER})(?:(?<=mio|mrd|tsd)\\.)?(?: de| d')?)?` +
    `(?:[ -]?(?<unit>${anyOf(UNITS.keys())})(?!${LETTER}|\\d))?`,
  'gu',
);

const RANGE_LINK = /^ ?(?:[-–—]|to|and|or|bis|und|a|et|y) ?$/;

const DIMENSION_WORD = /^(?:long|high|tall|wide|deep|thick|away|above|below)$/;

const RATE_SUFFIX =
  /^(?: (?:an?|per|each|every) |\/)(hour|day|night|week|month|year)\b(?! (?:ago|earlier|later|before|after))/;

const decimalMarks = new Map<string, string>();

function decimalMark(language: string): string {
  const mark =
    decimalMarks.get(language) ??
    ((1.5).toLocaleString(language).includes(',') ? ',' : '.');
  decimalMarks.set(language, mark);
  return mark;
}

/** One value, or several for a list or a version such as 1.2.10. */
function valuesOf(digits: string, language: string): number[] {
  const [top, bottom] = digits.split('⁄');
  if (bottom) {
    return [Number(top) / Number(bottom)];
  }
  const plain = digits.replace(/[ ']/g, '');
  const grouped =
    /^([1-9]\d{0,2}([.,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/.exec(plain);
  const marks = plain.match(/[.,]/g) ?? [];
  // Only the language can tell whether 1,200 is over a thousand or just over one.
  const isDecimal = marks.length === 1 && marks[0] === decimalMark(language);
  if (grouped && !isDecimal) {
    return [Number(`${grouped[1]?.replace(/\D/g, '')}.${grouped[3] ?? 0}`)];
  }
  return marks.length > 1
    ? plain.split(/[.,]/).map(Number)
    : [Number(plain.replace(',', '.'))];
}

type Spelling = Partial<Record<'sign' | 'scale' | 'unit', string>>;

function scaled(value: number, scale: number): number {
  return Number((value * scale).toPrecision(15));
}

function getReadings(
  value: number,
  { sign, scale = '', unit }: Spelling,
  mayBeMillions: boolean,
): Quantity['readings'] {
  const [primaryUnit, ...otherUnits] = UNITS.get(sign ?? unit ?? '') ?? [];
  if (unit === 'm' && !scale && sign) {
    return [{ value: scaled(value, 1e6), unit: primaryUnit }];
  }
  const amount = scaled(value, SCALES.get(scale) ?? 1);
  return [
    { value: amount, unit: primaryUnit },
    ...otherUnits.map(otherUnit => ({ value: amount, unit: otherUnit })),
    ...(mayBeMillions ? [{ value: scaled(value, 1e6) }] : []),
  ];
}

/** In "£3 to 5 million" each end lends the other what it lacks. */
function shareAcrossRanges(text: string, matches: RegExpExecArray[]): void {
  matches.forEach((end, index) => {
    const start = matches[index - 1];
    const [low, high] = [start?.groups, end.groups];
    if (!start || !low || !high || low.unit || low.scale) {
      return;
    }
    const link = text.slice(start.index + start[0].length, end.index);
    if (!RANGE_LINK.test(link) || /^(1[89]|20)\d\d$/.test(start[0])) {
      return;
    }
    const rises =
      !/\d[., ]\d{3}/.test(start[0]) &&
      parseInt(low.digits ?? '', 10) <= parseInt(high.digits ?? '', 10);
    Object.assign(low, { unit: high.unit }, rises && { scale: high.scale });
    Object.assign(high, !high.unit && { sign: high.sign ?? low.sign });
  });
}

function formsRange(
  text: string,
  start?: RegExpExecArray,
  end?: RegExpExecArray,
): boolean {
  if (!start || !end) {
    return false;
  }
  const separator = text.slice(start.index + start[0].length, end.index).trim();
  const prefix = text.slice(Math.max(0, start.index - 10), start.index);
  return (
    start.groups?.sign === end.groups?.sign &&
    start.groups?.unit === end.groups?.unit &&
    (/^(?:[-–—]|to|bis)$/.test(separator) ||
      (/^[au]nd$/.test(separator) && /(?:between|zwischen) $/.test(prefix)))
  );
}

/** `text` must be normalised by `foldText` and `withDigits`. */
export function readQuantities(text: string, language: string): Quantity[] {
  const matches = [...text.matchAll(QUANTITY)];
  shareAcrossRanges(text, matches);
  return matches.flatMap((match, matchIndex) => {
    const { 0: token, index, groups = {} } = match;
    const endIndex = index + token.length;
    const suffix = text.slice(endIndex, endIndex + 30);
    const before =
      /(\p{L}+)[ -]?$/u.exec(text.slice(Math.max(0, index - 30), index))?.[1] ??
      '';
    const after = /^[ -](\p{L}+)/u.exec(suffix)?.[1] ?? '';
    const mayBeMillions = /\dm$/.test(token) && !DIMENSION_WORD.test(after);
    const isRangeBound =
      formsRange(text, matches[matchIndex - 1], match) ||
      formsRange(text, match, matches[matchIndex + 1]);
    return valuesOf(groups.digits ?? '', language).map(value => ({
      readings: getReadings(
        groups.minus ? -value : value,
        groups,
        mayBeMillions,
      ),
      before,
      after,
      isRangeBound,
      period: RATE_SUFFIX.exec(suffix)?.[1],
    }));
  });
}
