import { randomUUID } from 'node:crypto';
import type { JournalEntry, JournalVersion } from '@binnacle/protocol';
import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { UserTransaction } from '../db/userTransaction';
import { notFound } from '../problem';
import { loadEntry, toRevisionRow, upsertEntry } from './entries';
import { journalVersions } from './tables';

export async function listVersions(
  db: Database,
  userId: string,
  entryId: string,
): Promise<JournalVersion[]> {
  await loadEntry(db, userId, entryId);
  const rows = await db
    .select()
    .from(journalVersions)
    .where(eq(journalVersions.entryId, entryId))
    .orderBy(desc(journalVersions.updatedAt));
  return rows.map(row => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
}

export async function insertVersion(
  { tx, userId }: UserTransaction,
  entryId: string,
  version: JournalVersion,
): Promise<void> {
  await tx
    .insert(journalVersions)
    .values({ entryId, userId, ...toRevisionRow(version) })
    .onConflictDoNothing();
}

async function deleteVersionRow(
  { tx }: UserTransaction,
  entry: JournalEntry,
  revision: string,
): Promise<typeof journalVersions.$inferSelect> {
  const [row] = await tx
    .delete(journalVersions)
    .where(
      and(
        eq(journalVersions.entryId, entry.id),
        eq(journalVersions.revision, revision),
      ),
    )
    .returning();
  if (!row) {
    throw notFound('version');
  }
  return row;
}

/** Swaps the version with the entry's current content, so a restore can be undone. */
export async function restoreVersion(
  scope: UserTransaction,
  entryId: string,
  revision: string,
): Promise<JournalEntry> {
  const entry = await loadEntry(scope.tx, scope.userId, entryId);
  const version = await deleteVersionRow(scope, entry, revision);
  await insertVersion(scope, entryId, entry);
  return upsertEntry(scope, entryId, {
    ...version,
    revision: randomUUID(),
    updatedAt: scope.now.toISOString(),
  });
}

export async function discardVersion(
  scope: UserTransaction,
  entryId: string,
  revision: string,
): Promise<void> {
  const entry = await loadEntry(scope.tx, scope.userId, entryId);
  await deleteVersionRow(scope, entry, revision);
  await upsertEntry(scope, entryId, entry);
}
