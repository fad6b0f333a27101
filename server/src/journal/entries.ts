import type { JournalEntry, JournalVersion } from '@binnacle/protocol';
import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { UserTransaction } from '../db/userTransaction';
import { notFound } from '../problem';
import { markChanged } from '../sync/markChanged';
import { buildSearchText } from './searchText';
import { journalEntries, journalVersions } from './tables';

type RevisionRow = Omit<JournalVersion, 'updatedAt'> & { updatedAt: Date };

export function toRevisionRow(version: JournalVersion): RevisionRow {
  const { revision, date, title, body, mood, tags } = version;
  const updatedAt = new Date(version.updatedAt);
  return { revision, date, title, body, mood, tags, updatedAt };
}

export function toEntry(row: typeof journalEntries.$inferSelect): JournalEntry {
  const { id, revision, date, title, body, mood, tags, versionCount } = row;
  const updatedAt = row.updatedAt.toISOString();
  return {
    id,
    userId: row.userId,
    revision,
    date,
    title,
    body,
    mood,
    tags,
    versionCount,
    updatedAt,
  };
}

export async function loadEntries(
  db: Database,
  userId: string,
  ids: string[],
): Promise<JournalEntry[]> {
  const rows = await db
    .select()
    .from(journalEntries)
    .where(
      and(eq(journalEntries.userId, userId), inArray(journalEntries.id, ids)),
    );
  return rows.map(toEntry);
}

export async function loadEntry(
  db: Database,
  userId: string,
  id: string,
): Promise<JournalEntry> {
  const [entry] = await loadEntries(db, userId, [id]);
  if (!entry) {
    throw notFound('journal entry');
  }
  return entry;
}

/** Makes `version` the current revision of entry `id`, and recounts its earlier versions. */
export async function upsertEntry(
  scope: UserTransaction,
  id: string,
  version: JournalVersion,
): Promise<JournalEntry> {
  const { tx, userId } = scope;
  const columns = {
    ...toRevisionRow(version),
    searchText: buildSearchText(version),
    versionCount: await tx.$count(
      journalVersions,
      eq(journalVersions.entryId, id),
    ),
  };
  const [row] = await tx
    .insert(journalEntries)
    .values({ id, userId, ...columns })
    .onConflictDoUpdate({
      target: journalEntries.id,
      set: columns,
      setWhere: eq(journalEntries.userId, userId),
    })
    .returning();
  if (!row) {
    throw notFound('journal entry');
  }
  await markChanged(scope, 'journal', id);
  return toEntry(row);
}
