import type { JournalEntry, SyncPage } from '@binnacle/protocol';
import { compareCodeUnits } from '../text/compareCodeUnits';
import type { QueuedEdit } from './journalQueue';

/** Newest first. */
export function compareEntries(a: JournalEntry, b: JournalEntry): number {
  return (
    compareCodeUnits(b.date, a.date) ||
    compareCodeUnits(b.updatedAt, a.updatedAt) ||
    compareCodeUnits(a.id, b.id)
  );
}

export function findLatestEdit(
  edits: QueuedEdit[],
  entryId: string,
): QueuedEdit | undefined {
  return edits.filter(({ entry }) => entry.id === entryId).at(-1);
}

/** Entry `entryId` as this device shows it: its queued edit, or else the synced copy. */
export function findEntry(
  synced: JournalEntry[],
  edits: QueuedEdit[],
  entryId: string,
): JournalEntry | undefined {
  const edit = findLatestEdit(edits, entryId);
  if (edit) {
    return edit.operation === 'write' ? edit.entry : undefined;
  }
  return synced.find(({ id }) => id === entryId);
}

/** All entries as this device shows them, newest first. */
export function applyQueuedEdits(
  synced: JournalEntry[],
  edits: QueuedEdit[],
): JournalEntry[] {
  if (edits.length === 0) {
    return synced;
  }
  const latestEdits = new Map(edits.map(edit => [edit.entry.id, edit]));
  const written = [...latestEdits.values()]
    .filter(({ operation }) => operation === 'write')
    .map(({ entry }) => entry);
  return synced
    .filter(({ id }) => !latestEdits.has(id))
    .concat(written)
    .sort(compareEntries);
}

/** The `cached` entries that a restored server's `snapshot` lacks, or has an older revision of. */
export function findLostEntries(
  cached: JournalEntry[],
  snapshot: SyncPage[],
): JournalEntry[] {
  const deletedIds = new Set(snapshot.flatMap(page => page.journal.deleted));
  const serverTimes = new Map(
    snapshot
      .flatMap(page => page.journal.changed)
      .map(({ id, updatedAt }) => [id, updatedAt]),
  );
  return cached.filter(
    ({ id, updatedAt }) =>
      !deletedIds.has(id) && updatedAt > (serverTimes.get(id) ?? ''),
  );
}

export function countUnsentEntries(edits: QueuedEdit[]): number {
  const unsent = edits.filter(({ isAcknowledged }) => !isAcknowledged);
  return new Set(unsent.map(({ entry }) => entry.id)).size;
}
