import { randomUUID } from 'node:crypto';
import type { JournalEntry, JournalWrite } from '@binnacle/protocol';
import { eq } from 'drizzle-orm';
import { appendAudit } from '../audit/appendAudit';
import type { UserTransaction } from '../db/userTransaction';
import { Problem } from '../problem';
import { markChanged } from '../sync/markChanged';
import { loadEntries, loadEntry, upsertEntry } from './entries';
import { hasSameContent, resolveWrite } from './resolveWrite';
import { journalEntries } from './tables';
import { insertVersion } from './versions';

/** Creates or updates entry `id`, and returns the revision that won. */
export async function writeEntry(
  scope: UserTransaction,
  id: string,
  { baseRevisions, ...write }: JournalWrite,
): Promise<JournalEntry> {
  // Clamped, so that a device clock set in the future cannot outrank later writes.
  const writtenAt = Math.min(Date.parse(write.updatedAt), scope.now.getTime());
  const incoming = {
    ...write,
    revision: write.revision ?? randomUUID(),
    updatedAt: new Date(writtenAt).toISOString(),
  };
  const [stored] = await loadEntries(scope.tx, scope.userId, [id]);
  if (!stored) {
    return upsertEntry(scope, id, incoming);
  }
  if (stored.revision === incoming.revision) {
    if (hasSameContent(stored, incoming)) {
      return stored;
    }
    // The client edited a fetched entry and sent it back with `revision` unchanged.
    incoming.revision = randomUUID();
  }
  const { winner, loser } = resolveWrite(stored, incoming, baseRevisions);
  if (loser) {
    await insertVersion(scope, id, loser);
  }
  return upsertEntry(scope, id, winner);
}

/** What the client had seen of the entry. An omitted field is not checked. */
interface DeletePrecondition {
  baseRevisions?: string[];
  versionCount?: number;
}

/** Fails with status 409 if the entry has text that the client had not seen. */
export async function deleteEntry(
  scope: UserTransaction,
  id: string,
  { baseRevisions, versionCount = Infinity }: DeletePrecondition,
): Promise<void> {
  const entry = await loadEntry(scope.tx, scope.userId, id);
  const isRevisionKnown = baseRevisions?.includes(entry.revision) ?? true;
  if (!isRevisionKnown || entry.versionCount > versionCount) {
    throw new Problem(
      'entry_changed',
      'An entry you deleted was changed on another device, so it was kept.',
      409,
    );
  }
  await scope.tx.delete(journalEntries).where(eq(journalEntries.id, id));
  await markChanged(scope, 'journal', id);
  await appendAudit(scope, {
    actor: 'user',
    action: 'journal.delete',
    outcome: 'confirmed',
    detail: { entryId: id },
  });
}
