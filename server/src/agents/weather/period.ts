import { Temporal } from 'temporal-polyfill';
import { readDayRange } from './dayRange';

export interface Period {
  /** The present and the 24 hours that follow it, part of a day, or whole days. */
  kind: 'now' | 'hours' | 'days';
  /** Its first and last hour at the place, such as 2027-01-07T14:00. */
  from: string;
  to: string;
}

const DAY_PARTS = [
  { word: 'morning', start: 6, hours: 6 },
  { word: 'afternoon', start: 12, hours: 6 },
  { word: 'evening', start: 18, hours: 6 },
  { word: 'night', start: 18, hours: 12 },
];

/** Expressions that the next 24 hours cover, a clock time without a day included. */
const NOW =
  /^$|^(right )?now$|current|moment|\b(hour(s|ly)?|later|soon|noon|midday|midnight)\b|\d ?[ap]m\b|\d:\d\d/;

function lasting(
  kind: Period['kind'],
  start: Temporal.PlainDateTime,
  hours: number,
): Period {
  const precision = { smallestUnit: 'minute' } as const;
  return {
    kind,
    from: start.toString(precision),
    to: start.add({ hours: hours - 1 }).toString(precision),
  };
}

export function wholeDays(first: string, last: string): Period {
  return { kind: 'days', from: `${first}T00:00`, to: `${last}T23:00` };
}

export function present(now: string): Period {
  return lasting(
    'now',
    Temporal.PlainDateTime.from(now).with({ minute: 0 }),
    24,
  );
}

/** `now` is the wall time at the place. Undefined means that the words aren't understood. */
export function readPeriod(when: string, now: string): Period | undefined {
  const words = when
    .toLowerCase()
    .replace(/[\s,._?]+/g, ' ')
    .trim();
  const range = readDayRange(words, Temporal.PlainDate.from(now));
  if (!range) {
    return NOW.test(words) ? present(now) : undefined;
  }
  const [first, last] = range;
  const [part, otherPart] = DAY_PARTS.filter(({ word }) =>
    words.includes(word),
  );
  return part && !otherPart && first.equals(last)
    ? lasting('hours', first.toPlainDateTime({ hour: part.start }), part.hours)
    : wholeDays(first.toString(), last.toString());
}
