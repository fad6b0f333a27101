import { journalEntrySchema } from '@binnacle/protocol';
import { v4 as uuid } from 'uuid';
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

/** `queueId` identifies the app instance, such as a browser tab, that stored the edit. */
const storedEditSchema = queuedEditSchema.extend({ queueId: z.string() });

interface JournalQueueState {
  /** Oldest first. */
  edits: QueuedEdit[];
  isRestored: boolean;
  /** The last write to device storage failed, so `edits` may exist only in memory. */
  hasStorageError: boolean;
  /** The last upload did not reach the server. */
  hasConnectionError: boolean;
}

export interface JournalQueue {
  store: StoreApi<JournalQueueState>;
  /** Loads the edits that other app instances, earlier or concurrent, have in storage now. */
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

function compareEdits(a: QueuedEdit, b: QueuedEdit): number {
  return Date.parse(a.entry.updatedAt) - Date.parse(b.entry.updatedAt);
}

/** The journal edits that sync has not confirmed, mirrored to device storage. */
export function createJournalQueue(cache: Cache): JournalQueue {
  const store = createStore<JournalQueueState>(() => ({
    edits: [],
    isRestored: false,
    hasStorageError: false,
    hasConnectionError: false,
  }));
  const queueId = uuid();
  const storedKeys = new Set<string>();
  let restoredEdits: QueuedEdit[] = [];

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
    const isStored = await cache.write({
      [getKey(edit)]: { ...edit, queueId },
    });
    const hasStorageError = !isStored;
    if (hasStorageError !== store.getState().hasStorageError) {
      store.setState({ hasStorageError });
    }
    if (isStored) {
      storedKeys.add(getKey(edit));
      await removeObsoleteKeys();
    }
  }

  async function readOtherQueues(): Promise<QueuedEdit[]> {
    const keys = await cache.keys(KEY_PREFIX);
    const values = await Promise.all(
      keys.map(key => cache.read(key, storedEditSchema)),
    );
    return values
      .filter(edit => edit !== undefined)
      .filter(edit => edit.queueId !== queueId);
  }

  async function restoreEdits(): Promise<void> {
    const otherEdits = await readOtherQueues();
    const { edits, isRestored } = store.getState();
    if (isRestored && otherEdits.length + restoredEdits.length === 0) {
      return;
    }
    // An edit restored earlier may since have been superseded by the tab that stored it.
    const staleEdits = edits.filter(edit => restoredEdits.includes(edit));
    const ownEdits = edits.filter(edit => !staleEdits.includes(edit));
    const ownKeys = new Set(ownEdits.map(getKey));
    restoredEdits = otherEdits.filter(edit => !ownKeys.has(getKey(edit)));
    staleEdits.forEach(edit => storedKeys.delete(getKey(edit)));
    restoredEdits.forEach(edit => storedKeys.add(getKey(edit)));
    store.setState({
      edits: [...restoredEdits, ...ownEdits].sort(compareEdits),
      isRestored: true,
    });
  }

  return {
    store,
    restoreEdits,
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
