import { journalEntrySchema } from '@binnacle/protocol';
import type { HttpClient } from '../api/http';
import { RefusalError } from '../api/httpErrors';
import type { QueuedEdit } from './journalQueue';

/** Resolves once `edit` needs no retry. `onConflict` receives the message of a declined deletion. */
export async function uploadEdit(
  http: HttpClient,
  { operation, entry, baseRevisions }: QueuedEdit,
  onConflict: (message: string) => void,
): Promise<void> {
  const path = `/journal/${entry.id}`;
  if (operation === 'write') {
    await http.put(path, { ...entry, baseRevisions }, journalEntrySchema);
    return;
  }
  if (baseRevisions.length === 0) {
    // No revision of the entry was ever sent.
    return;
  }
  const { versionCount } = entry;
  try {
    await http.delete(path, {
      query: { baseRevisions: baseRevisions.join(','), versionCount },
    });
  } catch (error) {
    const refusal = error instanceof RefusalError ? error : undefined;
    if (refusal?.code === 'entry_changed') {
      onConflict(refusal.message);
    } else if (refusal?.code !== 'not_found') {
      throw error;
    }
  }
}
