import type { JournalEntry, Page } from '@binnacle/protocol';
import { and, desc, eq, gte, like, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { toEntry } from './entries';
import { tokenizeText } from './searchText';
import { journalEntries } from './tables';

const PAGE_SIZE = 50;

export interface EntryFilter {
  userId: string;
  /** An entry matches if one of its words starts with any of these. Empty matches all. */
  prefixes: string[];
  /** Inclusive bounds, as YYYY-MM-DD. */
  from: string | null;
  to: string | null;
}

interface SelectOptions {
  limit: number;
  offset?: number;
  /** Takes precedence over the default order, which is newest first. */
  orderBy?: SQL[];
}

function matchPrefix(prefix: string): SQL {
  return like(journalEntries.searchText, `% ${prefix}%`);
}

export function matchFilter(filter: EntryFilter): SQL | undefined {
  const { userId, prefixes, from, to } = filter;
  return and(
    eq(journalEntries.userId, userId),
    from ? gte(journalEntries.date, from) : undefined,
    to ? lte(journalEntries.date, to) : undefined,
    or(...prefixes.map(matchPrefix)),
  );
}

export async function selectEntries(
  db: Database,
  condition: SQL | undefined,
  { limit, offset = 0, orderBy = [] }: SelectOptions,
): Promise<JournalEntry[]> {
  const { date, updatedAt, id } = journalEntries;
  const rows = await db
    .select()
    .from(journalEntries)
    .where(condition)
    .orderBy(...orderBy, desc(date), desc(updatedAt), id)
    .offset(offset)
    .limit(limit);
  return rows.map(toEntry);
}

export async function countEntries(
  db: Database,
  filter: EntryFilter,
): Promise<number> {
  return db.$count(journalEntries, matchFilter(filter));
}

/** The entries that have every word of `query`, newest first. */
export async function searchEntries(
  db: Database,
  userId: string,
  query: string,
  offset: number,
): Promise<Page<JournalEntry>> {
  const condition = and(
    eq(journalEntries.userId, userId),
    ...tokenizeText(query).map(matchPrefix),
  );
  const entries = await selectEntries(db, condition, {
    offset,
    limit: PAGE_SIZE + 1,
  });
  return {
    items: entries.slice(0, PAGE_SIZE),
    next: entries.length > PAGE_SIZE ? String(offset + PAGE_SIZE) : undefined,
  };
}

/** The best `limit` matches of `filter`. A prefix weighs more the fewer entries have it. */
export async function findRelevantEntries(
  db: Database,
  filter: EntryFilter,
  limit: number,
): Promise<JournalEntry[]> {
  const scores: SQL[] = [];
  for (const prefix of filter.prefixes) {
    const matchCount = await countEntries(db, {
      ...filter,
      prefixes: [prefix],
    });
    const weight = 1 / Math.log(2 + matchCount);
    scores.push(sql`(${matchPrefix(prefix)})::int * ${weight}::float`);
  }
  const orderBy = scores.length > 0 ? [desc(sql.join(scores, sql` + `))] : [];
  return selectEntries(db, matchFilter(filter), { limit, orderBy });
}
