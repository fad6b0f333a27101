import { DAY_MS, type JournalEntry } from '@binnacle/protocol';
import {
  and,
  asc,
  avg,
  count,
  desc,
  isNotNull,
  max,
  min,
  sql,
} from 'drizzle-orm';
import type { Database } from '../db/database';
import { matchFilter, selectEntries, type EntryFilter } from './search';
import { journalEntries } from './tables';

const MAX_DAILY_RANGE_MS = 120 * DAY_MS;

export interface MoodStatistics {
  entryCount: number;
  average: number;
  firstDate: string;
  lastDate: string;
  interval: 'day' | 'month';
  /** `x` is YYYY-MM-DD or YYYY-MM, and `y` the mean mood of that interval. */
  points: { x: string; y: number }[];
  /** The newest entry with the highest mood, and with the lowest. */
  highest: JournalEntry;
  lowest: JournalEntry;
}

/** Covers the matches of `filter` that have a mood. Undefined if there are none. */
export async function loadMoodStatistics(
  db: Database,
  filter: EntryFilter,
): Promise<MoodStatistics | undefined> {
  const { mood, date } = journalEntries;
  const condition = and(matchFilter(filter), isNotNull(mood));
  const average = sql`round(${avg(mood)}, 1)`.mapWith(Number);
  const [[totals], [highest], [lowest]] = await Promise.all([
    db
      .select({
        entryCount: count(),
        average,
        firstDate: min(date),
        lastDate: max(date),
      })
      .from(journalEntries)
      .where(condition),
    selectEntries(db, condition, { limit: 1, orderBy: [desc(mood)] }),
    selectEntries(db, condition, { limit: 1, orderBy: [asc(mood)] }),
  ]);
  if (!totals?.firstDate || !totals.lastDate || !highest || !lowest) {
    return undefined;
  }

  const { firstDate, lastDate } = totals;
  const rangeMs = Date.parse(lastDate) - Date.parse(firstDate);
  const interval = rangeMs > MAX_DAILY_RANGE_MS ? 'month' : 'day';
  const bucket =
    interval === 'month'
      ? sql<string>`to_char(${date}, 'YYYY-MM')`
      : sql<string>`to_char(${date}, 'YYYY-MM-DD')`;
  const points = await db
    .select({ x: bucket, y: average })
    .from(journalEntries)
    .where(condition)
    .groupBy(bucket)
    .orderBy(bucket);
  return { ...totals, firstDate, lastDate, interval, points, highest, lowest };
}
