import type { JournalContent, JournalEntry } from '@binnacle/protocol';
import { useCallback, useState, type ReactElement } from 'react';
import { v4 as uuid } from 'uuid';
import { useStore } from 'zustand';
import {
  Banner,
  Confirmation,
  EmptyState,
  IconButton,
  Screen,
  Sheet,
} from '../../components';
import { formatIsoDate } from '../../format';
import type { ScreenProps } from '../../navigation/routes';
import { useGoBack } from '../../navigation/useGoBack';
import { useServices } from '../../services';
import { useOffline } from '../../stores/hooks';
import { findEntry, findLatestEdit } from '../../stores/journalEntries';
import { AwaitingSync } from '../AwaitingSync';
import { EarlierVersions } from './EarlierVersions';
import { EntryFields } from './EntryFields';
import { getSaveStatus } from './entryStatus';
import { SaveStatusLabel } from './SaveStatusLabel';

function createBlankContent(): JournalContent {
  const date = formatIsoDate(new Date());
  return { date, title: '', body: '', mood: null, tags: [] };
}

/** Without an `entryId` parameter, the first change creates the entry. */
export function JournalEntryScreen({
  navigation,
  route,
}: ScreenProps<'JournalEntry'>): ReactElement {
  const { journal } = useServices();
  const isOffline = useOffline();
  const closeEditor = useGoBack();
  const { items: synced, loaded } = useStore(journal.syncedStore);
  const { edits, isRestored, hasStorageError, hasConnectionError } = useStore(
    journal.queueStore,
  );
  const [newEntryId] = useState(() => uuid());
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const isNew = route.params?.entryId === undefined;
  const entryId = route.params?.entryId ?? newEntryId;
  const entry = findEntry(synced, edits, entryId);
  const content = entry ?? createBlankContent();
  const edit = findLatestEdit(edits, entryId);

  // Reads the stores, so that its identity is stable and memoised fields skip a keystroke.
  const saveFields = useCallback(
    (fields: Partial<JournalContent>) => {
      const current = findEntry(
        journal.syncedStore.getState().items,
        journal.queueStore.getState().edits,
        entryId,
      );
      void journal.saveEntry(entryId, {
        ...(current ?? createBlankContent()),
        ...fields,
      });
      if (isNew) {
        navigation.setParams({ entryId });
      }
    },
    [journal, navigation, entryId, isNew],
  );

  function deleteEntry(deleted: JournalEntry): Promise<void> {
    closeEditor();
    return journal.deleteEntry(deleted);
  }

  if (!entry && !isNew) {
    return (
      <Screen scroll title="Entry">
        {loaded && isRestored ? (
          <EmptyState
            icon="book-outline"
            title="This entry isn't here"
            message="It was deleted, or hasn't reached this device yet."
            action={{ label: 'Close', onPress: closeEditor }}
          />
        ) : (
          <AwaitingSync what="journal entries" />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      scroll
      title={isNew ? 'New entry' : 'Entry'}
      actions={
        entry && (
          <>
            {!hasStorageError && (
              <SaveStatusLabel
                status={getSaveStatus(edit, isOffline || hasConnectionError)}
              />
            )}
            <IconButton
              variant="floating"
              icon="trash-outline"
              label="Delete entry"
              onPress={() => setIsConfirmingDelete(true)}
            />
          </>
        )
      }
    >
      {hasStorageError && (
        <Banner
          tone="danger"
          title="This device can't store your edits"
          message="Free some space. Until then, edits are safe only once they reach your server."
        />
      )}
      {edit?.error !== undefined && (
        <Banner
          tone="danger"
          title="Your edit is only on this device"
          message={edit.error}
          action={{ label: 'Retry', onPress: journal.flushQueue }}
        />
      )}
      <EarlierVersions entryId={entryId} />
      <EntryFields content={content} autoFocus={isNew} onChange={saveFields} />
      {entry && isConfirmingDelete && (
        <Sheet
          title="Delete entry?"
          onClose={() => setIsConfirmingDelete(false)}
        >
          <Confirmation
            message="It will be deleted from all your devices. This can't be undone."
            label="Delete"
            onConfirm={() => deleteEntry(entry)}
            onCancel={() => setIsConfirmingDelete(false)}
          />
        </Sheet>
      )}
    </Screen>
  );
}
