import { journalEntrySchema } from '@binnacle/protocol';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { Cache } from './cache';

const KEY_PREFIX = 'journal-queue/';

const queuedEditSchema = z.object({
  operation: z.enum(['write', 'delete']),
  /** The entry after the edit. Its `revision` identifies the edit. */
  entry: journalEntrySchema,
  baseRevisions: z.array(z.string()),
  /** The server has the edit, but no sync has returned its result yet. */
  isAcknowledged: z.boolean().optional(),
  /** The message with which the server last refused the edit. */
  error: z.string().optional(),
});
export type QueuedEdit = z.infer<typeof queuedEditSchema>;

export interface JournalQueueState {
  /** Oldest first. */
  edits: QueuedEdit[];
  isRestored: boolean;
  /** The last write to device storage failed, so `edits` may exist only in memory. */
  hasStorageError: boolean;
}

export interface JournalQueue {
  store: StoreApi<JournalQueueState>;
  restoreEdits(): Promise<void>;
  addEdit(edit: QueuedEdit, superseded?: QueuedEdit): Promise<void>;
  /** Does nothing if `edit` has been superseded. */
  updateEdit(edit: QueuedEdit, fields: Partial<QueuedEdit>): Promise<void>;
  removeEdits(edits: QueuedEdit[]): Promise<void>;
}

/** Keyed by revision, so two browser tabs never overwrite each other's edits. */
function getKey({ entry }: QueuedEdit): string {
  return KEY_PREFIX + entry.revision;
}

/** The journal edits that sync has not confirmed, mirrored to device storage. */
export function createJournalQueue(cache: Cache): JournalQueue {
  const store = createStore<JournalQueueState>(() => ({
    edits: [],
    isRestored: false,
    hasStorageError: false,
  }));
  const storedKeys = new Set<string>();

  /** A superseded edit stays in storage until every queued edit is stored. */
  async function removeObsoleteKeys(): Promise<void> {
    const queuedKeys = new Set(store.getState().edits.map(getKey));
    if ([...queuedKeys].every(key => storedKeys.has(key))) {
      const obsoleteKeys = [...storedKeys].filter(key => !queuedKeys.has(key));
      obsoleteKeys.forEach(key => storedKeys.delete(key));
      await cache.remove(obsoleteKeys);
    }
  }

  async function persistEdit(edit: QueuedEdit): Promise<void> {
    const isStored = await cache.write({ [getKey(edit)]: edit });
    store.setState({ hasStorageError: !isStored });
    if (isStored) {
      storedKeys.add(getKey(edit));
      await removeObsoleteKeys();
    }
  }

  return {
    store,
    async restoreEdits() {
      const keys = await cache.keys(KEY_PREFIX);
      const values = await Promise.all(
        keys.map(key => cache.read(key, queuedEditSchema)),
      );
      const restored = values
        .filter(edit => edit !== undefined)
        .sort((a, b) => a.entry.updatedAt.localeCompare(b.entry.updatedAt));
      restored.forEach(edit => storedKeys.add(getKey(edit)));
      store.setState(({ edits }) => ({
        edits: [...restored, ...edits],
        isRestored: true,
      }));
    },
    addEdit(edit, superseded) {
      store.setState(({ edits }) => ({
        edits: [...edits.filter(other => other !== superseded), edit],
      }));
      return persistEdit(edit);
    },
    async updateEdit(edit, fields) {
      const { edits } = store.getState();
      if (edits.includes(edit)) {
        const updated = { ...edit, ...fields };
        store.setState({
          edits: edits.map(other => (other === edit ? updated : other)),
        });
        await persistEdit(updated);
      }
    },
    removeEdits(removed) {
      store.setState(({ edits }) => ({
        edits: edits.filter(edit => !removed.includes(edit)),
      }));
      return removeObsoleteKeys();
    },
  };
}
