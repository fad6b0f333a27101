import { Temporal } from 'temporal-polyfill';
import { anyWord, keywords, MONTHS } from '../words';
import type { ToolRule } from './toolRule';

const PERIOD = new RegExp(
  `\\b(?:(?<day>today|yesterday)|(?<which>this|last|past) (?:(?<count>\\d{1,3}) )?(?<unit>day|week|month|year)s?|in (?<month>${MONTHS.join('|')}))\\b`,
  'i',
);
const JOURNAL_QUESTION =
  /\bmy (journal|diary|moods?|entries)\b|\b(did|have) I (write|written|feel|felt|been feeling)\b/i;
const OTHER_TOOL_REQUEST = /\b(weather|news|research|https?)\b/i;
const UNSUPPORTED_REQUEST = /^(please )?(delete|remove|edit)\b/i;
const MOOD_WORDS = anyWord('moods? feel(ing)? felt happiest saddest');
const TIMELINE_WORDS = anyWord('timeline list');
const NON_TOPIC_WORDS = anyWord(
  `journal diary entry entries write written wrote says? said mention(ed|s)? moods? feel(ing)? felt
  happiest saddest timeline list chart plot graph summari[sz]e summary changed? over time lately
  recent(ly)? last happened from in with go`,
  'g',
);

interface DateRange {
  from: string | null;
  to: string | null;
}

function createRange(
  from: Temporal.PlainDate,
  to: Temporal.PlainDate,
): DateRange {
  return { from: from.toString(), to: to.toString() };
}

function getPeriodStart(
  date: Temporal.PlainDate,
  unit: string,
): Temporal.PlainDate {
  const dayNumbers: Record<string, number> = {
    week: date.dayOfWeek,
    month: date.day,
    year: date.dayOfYear,
  };
  return date.subtract({ days: (dayNumbers[unit] ?? 1) - 1 });
}

function parseDateRange(text: string, todayIso: string): DateRange {
  const { day, which, count, unit, month } =
    PERIOD.exec(text.toLowerCase())?.groups ?? {};
  const today = Temporal.PlainDate.from(todayIso);
  if (day) {
    const date = today.subtract({ days: day === 'today' ? 0 : 1 });
    return createRange(date, date);
  }
  if (month) {
    const monthsAgo = (today.month + 11 - MONTHS.indexOf(month)) % 12;
    const start = today.with({ day: 1 }).subtract({ months: monthsAgo });
    return createRange(start, start.with({ day: start.daysInMonth }));
  }
  if (!unit) {
    return { from: null, to: null };
  }
  if (count || which === 'past') {
    const start = today.subtract({ [`${unit}s`]: Number(count ?? 1) });
    return createRange(start.add({ days: 1 }), today);
  }
  const end =
    which === 'this'
      ? today
      : getPeriodStart(today, unit).subtract({ days: 1 });
  return createRange(getPeriodStart(end, unit), end);
}

function selectView(clause: string): string {
  if (MOOD_WORDS.test(clause)) {
    return 'mood';
  }
  return TIMELINE_WORDS.test(clause) ? 'timeline' : 'answer';
}

export const journalReadRule: ToolRule = {
  tool: 'journal.read',

  plan(clause, { notes, today }) {
    const isInScope =
      notes.includes("about the user's journal") &&
      !OTHER_TOOL_REQUEST.test(clause);
    const isAboutJournal = isInScope || JOURNAL_QUESTION.test(clause);
    if (!isAboutJournal || UNSUPPORTED_REQUEST.test(clause)) {
      return [];
    }
    const words = keywords(
      clause.replace(PERIOD, ' ').replace(NON_TOPIC_WORDS, ' '),
    );
    const range = parseDateRange(clause, today);
    return [{ args: { words, ...range, show: selectView(clause) } }];
  },
};
