import { Temporal } from 'temporal-polyfill';

type Day = Temporal.PlainDate;
export type DayRange = [first: Day, last: Day];
type Rule = [
  pattern: string,
  read: (today: Day, ...groups: string[]) => DayRange,
];

const WEEKDAYS = 'mon tue wed thu fri sat sun'.split(' ');
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const NUMBERS = 'one two three four five six seven eight nine ten'.split(' ');

const WEEKDAY = `(${WEEKDAYS.join('|')})(?:s|nes|rs|ur)?(?:day)?`;
const MONTH = `(${MONTHS.join('|')})(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?`;
const ORDINAL = '(\\d\\d?)(?:st|nd|rd|th)?';
const YEAR = '(?: (\\d{4}))?';
const COUNT = `(\\d{1,3}|a|few|${NUMBERS.join('|')})[ -](day|week|month|year)s?`;

/** As in "12 to 14 march". */
const SHARED_MONTH = new RegExp(
  `\\b${ORDINAL} ?(?:to|and|[-–]) ?${ORDINAL} (?:of )?${MONTH}`,
);

const WEEKDAY_RANGE = new RegExp(`\\b${WEEKDAY}[-/]${WEEKDAY}\\b`);

function days(first: Day, count: number = 1): DayRange {
  return [first, first.add({ days: count - 1 })];
}

function wholeMonth(day: Day): DayRange {
  return days(day.with({ day: 1 }), day.daysInMonth);
}

function duration(count: string, unit: string): Temporal.DurationLike {
  const vague: Record<string, number> = { a: 1, few: 4 };
  const spelled = NUMBERS.indexOf(count) + 1;
  return { [`${unit}s`]: vague[count] ?? (spelled || Number(count)) };
}

/** "Next Saturday" is never tomorrow or the day after: those have other names. */
function coming(today: Day, weekday: string, which?: string): Day {
  const ahead = (WEEKDAYS.indexOf(weekday) + 8 - today.dayOfWeek) % 7;
  const shifts: Record<string, number> = { next: ahead < 3 ? 7 : 0, last: -7 };
  return today.add({ days: ahead + (shifts[which ?? ''] ?? 0) });
}

function weekend(today: Day, which?: string): DayRange {
  return today.dayOfWeek === 7 && !which
    ? days(today)
    : days(coming(today, 'sat', which), 2);
}

/** Without a year, it is the next such date, unless it has only just passed. */
function dated(today: Day, day: string, month: string, year?: string): Day {
  const date = new Temporal.PlainDate(
    Number(year ?? today.year),
    MONTHS.indexOf(month) + 1,
    Number(day),
  );
  return !year && date.until(today).days > 31 ? date.add({ years: 1 }) : date;
}

function findNextDate(today: Day, month: number, day: number): Day {
  const date = today.with({ month, day });
  return date.dayOfYear < today.dayOfYear ? date.add({ years: 1 }) : date;
}

function dayOfMonth(today: Day, day: number): Day {
  const month = today.add({ months: day < today.day ? 1 : 0 });
  return month.with({ day }, { overflow: 'reject' });
}

/** The first that matches decides, so the more exact come first. */
const RULES: Rule[] = [
  [
    '(\\d{4}-\\d\\d-\\d\\d)(?:t\\d\\d)?',
    (_, iso) => days(Temporal.PlainDate.from(iso)),
  ],
  [
    `${ORDINAL} (?:of )?${MONTH}${YEAR}`,
    (today, day, month, year) => days(dated(today, day, month, year)),
  ],
  [
    `${MONTH} (?:the )?${ORDINAL}${YEAR}`,
    (today, month, day, year) => days(dated(today, day, month, year)),
  ],
  [
    `${MONTH}${YEAR}`,
    (today, month, year) => wholeMonth(dated(today, '1', month, year)),
  ],
  [
    `(?:^|the )${ORDINAL}$`,
    (today, day) => days(dayOfMonth(today, Number(day))),
  ],
  ['christmas eve', today => days(findNextDate(today, 12, 24))],
  ['christmas', today => days(findNextDate(today, 12, 25))],
  ["new year['’]?s eve", today => days(findNextDate(today, 12, 31))],
  ['new years?', today => days(findNextDate(today, 1, 1))],
  ['(?:(next|last) )?weekend', weekend],
  [
    `${WEEKDAY} next week`,
    (today, weekday) =>
      days(
        today.add({ days: 8 - today.dayOfWeek + WEEKDAYS.indexOf(weekday) }),
      ),
  ],
  [
    `(?:(next|last) )?${WEEKDAY}`,
    (today, which, weekday) => days(coming(today, weekday, which)),
  ],
  ['day after tomorrow', today => days(today.add({ days: 2 }))],
  ['tomorrow', today => days(today.add({ days: 1 }))],
  ['yesterday|last night', today => days(today.subtract({ days: 1 }))],
  [
    'last (week|month|year)',
    (today, unit) => days(today.subtract(duration('a', unit))),
  ],
  [
    `${COUNT} ago`,
    (today, count, unit) => days(today.subtract(duration(count, unit))),
  ],
  [
    `(?:last|past) ${COUNT}`,
    (today, count, unit) => [
      today.subtract(duration(count, unit)),
      today.subtract({ days: 1 }),
    ],
  ],
  [
    `in ${COUNT}`,
    (today, count, unit) => days(today.add(duration(count, unit))),
  ],
  [
    `${COUNT} from (?:now|today)`,
    (today, count, unit) => days(today.add(duration(count, unit))),
  ],
  [
    COUNT,
    (today, count, unit) => [
      today,
      today.add(duration(count, unit)).subtract({ days: 1 }),
    ],
  ],
  ['next week', today => days(today.add({ days: 8 - today.dayOfWeek }), 7)],
  [
    'next (month|year)',
    (today, unit) => wholeMonth(today.add(duration('a', unit))),
  ],
  ['month', today => [today, wholeMonth(today)[1]]],
  // Up to 24 hours is left to be read as the present.
  [
    '(2[5-9]|[3-9]\\d)[ -]?h(?:ours?)?',
    (today, hours) => days(today, Math.ceil(Number(hours) / 24) + 1),
  ],
  ['fortnight', today => days(today, 14)],
  ['week', today => days(today, 7)],
  [
    'today|all day|tonight|morning|afternoon|evening|(?:over)?night',
    today => days(today),
  ],
];

function readOne(words: string, today: Day): DayRange | undefined {
  for (const [pattern, read] of RULES) {
    const match = new RegExp(`\\b(?:${pattern})\\b`).exec(words);
    if (match) {
      try {
        return read(today, ...match.slice(1));
      } catch {
        // No such date, as with 30 February.
        return undefined;
      }
    }
  }
  return undefined;
}

/**
 * The days meant by lower-case English such as "next weekend" or "friday to
 * monday". Small models copy such words well, and count days badly.
 */
export function readDayRange(words: string, today: Day): DayRange | undefined {
  const ends = words
    .replace(WEEKDAY_RANGE, '$1 to $2')
    .replace(SHARED_MONTH, '$1 $3 to $2 $3')
    .replace(
      /^(?:(?:from )?now (?:to|and|until|till|through)|until|till|through) /,
      'today to ',
    )
    .split(/ (?:to|until|till|through|and|or|-) | ?– ?|(?<= \d\d?)-(?=\d\d?$)/);
  const [first] = readOne(ends[0] ?? '', today) ?? [];
  if (!first) {
    return undefined;
  }
  // Asked on a Sunday, "friday to monday" ends on the Monday after that Friday.
  const last = [today, first]
    .map(from => readOne(ends.at(-1) ?? '', from)?.[1])
    .find(day => day && Temporal.PlainDate.compare(day, first) >= 0);
  return last && [first, last];
}
