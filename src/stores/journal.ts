import {
  journalContentSchema,
  MAX_BASE_REVISION_COUNT,
  type JournalContent,
  type JournalEntry,
} from '@binnacle/protocol';
import { v4 as uuid } from 'uuid';
import { coalesce } from '../api/coalesce';
import type { HttpClient } from '../api/http';
import { RefusalError } from '../api/httpErrors';
import type { Cache } from './cache';
import type { Collection } from './collection';
import { findEntry, findLatestEdit, findLostEntries } from './journalEntries';
import {
  createJournalQueue,
  type JournalQueue,
  type QueuedEdit,
} from './journalQueue';
import { uploadEdit } from './journalUpload';
import type { Sync } from './sync';

/** While the user types, edits are uploaded at most this often. */
const UPLOAD_INTERVAL_MS = 1000;

export interface Journal {
  syncedStore: Collection<JournalEntry>['store'];
  queueStore: JournalQueue['store'];
  /** Stores the edit on the device at once, and schedules its upload. */
  saveEntry(id: string, content: JournalContent): Promise<void>;
  deleteEntry(entry: JournalEntry): Promise<void>;
  /** Uploads the queued edits. Those that fail stay queued for the next call. */
  flushQueue(): Promise<void>;
  /** Stops uploads, because `http` may next carry another account's token. */
  close(): void;
}

interface JournalDependencies {
  http: HttpClient;
  cache: Cache;
  sync: Sync;
  collection: Collection<JournalEntry>;
  onConflict(message: string): void;
}

export function createJournal({
  http,
  cache,
  sync,
  collection,
  onConflict,
}: JournalDependencies): Journal {
  const queue = createJournalQueue(cache);
  /** Edits whose upload has not started, so the server cannot have their revision. */
  const localOnlyEdits = new WeakSet<QueuedEdit>();
  let uploadTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  const getEdits = (): QueuedEdit[] => queue.store.getState().edits;
  const getSynced = (): JournalEntry[] => collection.store.getState().items;

  /** The revisions that the server may hold and that an edit after `previous` supersedes. */
  function extendBaseRevisions(previous: QueuedEdit): string[] {
    const { baseRevisions, entry, isAcknowledged } = previous;
    if (localOnlyEdits.has(previous)) {
      return baseRevisions;
    }
    // The oldest are kept: when a connection drops, only the first uploads can have arrived.
    const ancestors = isAcknowledged ? [] : baseRevisions;
    return [...ancestors.slice(0, MAX_BASE_REVISION_COUNT - 1), entry.revision];
  }

  function enqueueEdit(
    operation: QueuedEdit['operation'],
    id: string,
    content: JournalContent,
  ): Promise<void> {
    const previous = findLatestEdit(getEdits(), id);
    const current = findEntry(getSynced(), getEdits(), id);
    const syncedRevisions = current ? [current.revision] : [];
    const edit: QueuedEdit = {
      operation,
      entry: {
        ...content,
        id,
        revision: uuid(),
        updatedAt: new Date().toISOString(),
        versionCount: current?.versionCount ?? 0,
      },
      baseRevisions: previous ? extendBaseRevisions(previous) : syncedRevisions,
    };
    localOnlyEdits.add(edit);
    uploadTimer ??= setTimeout(() => {
      uploadTimer = undefined;
      void flushQueue();
    }, UPLOAD_INTERVAL_MS);
    return queue.addEdit(edit, previous);
  }

  /** Marks `edit` as uploaded, or rebases the edit that superseded it during the upload. */
  function acknowledgeEdit(edit: QueuedEdit): Promise<void> {
    const { revision } = edit.entry;
    const successor = getEdits().find(({ baseRevisions }) =>
      baseRevisions.includes(revision),
    );
    return successor && !getEdits().includes(edit)
      ? queue.updateEdit(successor, { baseRevisions: [revision] })
      : queue.updateEdit(edit, { isAcknowledged: true, error: undefined });
  }

  /** An invalid edit stays on the device, where the editor shows its errors. */
  function canUpload(edit: QueuedEdit): boolean {
    const isValid =
      edit.operation === 'delete' ||
      journalContentSchema.safeParse(edit.entry).success;
    return (
      isValid && !isClosed && !edit.isAcknowledged && getEdits().includes(edit)
    );
  }

  /** Returns false if the server is unreachable or the session has ended. */
  async function uploadEdits(): Promise<boolean> {
    for (const edit of getEdits()) {
      if (!canUpload(edit)) {
        continue;
      }
      localOnlyEdits.delete(edit);
      try {
        await uploadEdit(http, edit, onConflict);
        await acknowledgeEdit(edit);
      } catch (error) {
        if (!(error instanceof RefusalError) || error.status === 401) {
          return false;
        }
        await queue.updateEdit(edit, { error: error.message });
      }
    }
    return true;
  }

  const flushQueue = coalesce(async () => {
    await queue.restoreEdits();
    const hasConnectionError = !(await uploadEdits());
    if (hasConnectionError !== queue.store.getState().hasConnectionError) {
      queue.store.setState({ hasConnectionError });
    }
    // Removing an edit before sync returns its result would show the old text again.
    const acknowledged = getEdits().filter(edit => edit.isAcknowledged);
    if (acknowledged.length > 0 && !isClosed) {
      await sync.pull();
      if (!sync.store.getState().error) {
        await queue.removeEdits(acknowledged);
      }
    }
  });

  sync.addResetListener(async snapshot => {
    // The restored server may have lost edits that it had acknowledged.
    for (const edit of getEdits()) {
      await queue.updateEdit(edit, { isAcknowledged: false });
    }
    for (const entry of findLostEntries(getSynced(), snapshot)) {
      if (!findLatestEdit(getEdits(), entry.id)) {
        await queue.addEdit({ operation: 'write', entry, baseRevisions: [] });
      }
    }
    void flushQueue();
  });

  return {
    syncedStore: collection.store,
    queueStore: queue.store,
    saveEntry: (id, content) => enqueueEdit('write', id, content),
    deleteEntry: entry => enqueueEdit('delete', entry.id, entry),
    flushQueue,
    close() {
      isClosed = true;
      clearTimeout(uploadTimer);
    },
  };
}
