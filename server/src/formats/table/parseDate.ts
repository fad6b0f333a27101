import { convertDigits, parseInteger } from './digits';
import { memoize } from './memoize';
import { listMonthNames, parseMonthName } from './monthNames';
import { createValue, type TypedValue } from './typedValue';

export const DAY_MS = 86_400_000;
export const TWO_DIGIT_YEAR_PIVOT = 50;

const MINUTE_MS = 60_000;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

const YEAR = String.raw`(?<year>(?:1[5-9]|2\d)\d\d|9999)`;
const RECENT_YEAR = String.raw`(?<year>(?:19|20)\d\d)`;
const ANY_YEAR = String.raw`(?<year>(?:1[5-9]|2\d)?\d\d|9999)`;
const MONTH = String.raw`(?<month>\d\d?)`;
const MONTH_NAME = String.raw`(?<monthName>\p{L}{3,12})\.?`;
const DAY = String.raw`(?<day>\d\d?)(?:st|nd|rd|th|er)?`;
const WEEKDAY_PREFIX = '(?:mon|tue|wed|thu|fri|sat|sun)';
const WEEKDAY = `(?:${WEEKDAY_PREFIX}[a-z]{0,6},? )?`;
const SEPARATOR = '(?:[-/.,] ?| de | of | )';

/** The only format in which day and month can be swapped. */
const NUMERIC_FORMAT = compileFormat(
  String.raw`${WEEKDAY}${DAY}(?<separator>[-/]|\. ?)${MONTH}\k<separator>${ANY_YEAR}`,
);
const DATE_FORMATS = [
  compileFormat(`${YEAR}[-/.]${MONTH}[-/.]${DAY}`),
  NUMERIC_FORMAT,
  ...[
    `${RECENT_YEAR}(?:[-/]|-?M)${MONTH}`,
    `${MONTH}[-/]${RECENT_YEAR}`,
    `${WEEKDAY}${DAY}${SEPARATOR}?${MONTH_NAME}${SEPARATOR}?${ANY_YEAR}`,
    `${WEEKDAY}${MONTH_NAME}${SEPARATOR}${DAY}${SEPARATOR}${ANY_YEAR}`,
    `${MONTH_NAME}${SEPARATOR}?${YEAR}`,
    `${MONTH_NAME}(?:[-/]| ?['’])${ANY_YEAR}`,
    `${YEAR}${SEPARATOR}${MONTH_NAME}(?:${SEPARATOR}${DAY})?`,
    `${YEAR}[年년] ?${MONTH}[月월](?: ?${DAY}[日일])?`,
    `Q(?<quarter>[1-4])[-/ ]?${YEAR}`,
    `${YEAR}[-/ ]?Q(?<quarter>[1-4])`,
  ].map(compileFormat),
];
const MONTH_PREFIXES = new Set(listMonthNames().map(name => name.slice(0, 3)));
/** Rejects text such as "Customer 4711" without trying each format. */
const DATE_START = new RegExp(
  String.raw`^(?:q|(?:${WEEKDAY_PREFIX}|${[...MONTH_PREFIXES].join('|')})\D*)?\d`,
  'i',
);
/** Captures hour, minute, second, meridiem and UTC offset. Named groups would double the cost of a match. */
const TIME_SUFFIX =
  /(?:T|,? (?:at )?)([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))? ?([ap]m)? ?(?:Z|UTC|GMT)?([-+]\d\d:?(?:\d\d)?)?$/i;

/** Timestamps are mostly distinct, but their dates repeat. */
const parseCachedDate = memoize(parseCalendarDate);

type Fields = Partial<Record<string, string>>;

/** Parses `text` day first (`primary`) and month first (`alternate`). A month or quarter is its first day. */
export function parseDate(text: string): TypedValue | undefined {
  if (!DATE_START.test(text)) {
    return undefined;
  }
  const time = text.includes(':') ? TIME_SUFFIX.exec(text) : null;
  const date = parseCachedDate(text.slice(0, time?.index));
  if (!date || !time) {
    return date;
  }
  // Conversion to UTC would move rows near midnight into another day or month.
  const timeMs = getTimeOfDayMs(time);
  const offset = time[5];
  return createValue(
    'date',
    date.primary + timeMs,
    date.alternate + timeMs,
    offset && /[1-9]/.test(offset) ? 'utc_offset' : date.assumption,
  );
}

/** Converts a serial number of the 1900 date system to epoch milliseconds, to the second. */
export function convertSerialDate(serial: number): number {
  return SERIAL_EPOCH_MS + Math.round((serial * DAY_MS) / 1000) * 1000;
}

/** Returns epoch milliseconds, or NaN if the date doesn't exist. */
export function createTimestamp(
  year: number,
  month: number,
  day: number,
): number {
  const timestamp = Date.UTC(year, month - 1, day);
  const isValid =
    month >= 1 &&
    month <= 12 &&
    day >= 1 &&
    timestamp < Date.UTC(year, month, 1);
  return isValid ? timestamp : NaN;
}

function compileFormat(source: string): RegExp {
  return new RegExp(`^${source}$`, 'iu');
}

function parseCalendarDate(text: string): TypedValue | undefined {
  const format = DATE_FORMATS.find(candidate => candidate.test(text));
  const fields: Fields | undefined = format?.exec(text)?.groups;
  if (!fields) {
    return undefined;
  }
  const year = expandYear(Number(fields.year));
  const month = getMonth(fields);
  const day = Number(fields.day ?? 1);
  const primary = createTimestamp(year, month, day);
  const alternate =
    format === NUMERIC_FORMAT ? createTimestamp(year, day, month) : primary;
  if (Number.isNaN(primary) && Number.isNaN(alternate)) {
    return undefined;
  }
  const assumption = fields.year?.length === 2 ? 'two_digit_year' : undefined;
  return createValue('date', primary, alternate, assumption);
}

function expandYear(year: number): number {
  if (year >= 100) {
    return year;
  }
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

function getMonth({ month, monthName, quarter }: Fields): number {
  if (monthName) {
    return parseMonthName(monthName) ?? NaN;
  }
  return quarter ? Number(quarter) * 3 - 2 : Number(month);
}

function getTimeOfDayMs(time: RegExpExecArray): number {
  const { 1: hour = '', 2: minute = '', 3: second = '0', 4: meridiem } = time;
  const afternoonHours = meridiem?.toLowerCase() === 'pm' ? 12 : 0;
  const hours = meridiem
    ? (parseInteger(hour) % 12) + afternoonHours
    : parseInteger(hour);
  return (
    (hours * 60 + parseInteger(minute)) * MINUTE_MS +
    Math.round(convertDigits(second, '.') * 1000)
  );
}
