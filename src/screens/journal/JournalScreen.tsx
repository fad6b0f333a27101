import { useNavigation } from '@react-navigation/native';
import {
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { FlatList, View } from 'react-native';
import {
  EmptyState,
  Group,
  IconButton,
  Row,
  Screen,
  SearchField,
} from '../../components';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import { useServices } from '../../services';
import { useOffline } from '../../stores/hooks';
import { applyQueuedEdits, findLatestEdit } from '../../stores/journalEntries';
import { makeStyles, useTheme } from '../../theme';
import { AwaitingSync } from '../AwaitingSync';
import { OfflineBanner } from '../OfflineBanner';
import { EntryRow } from './EntryRow';
import { getSaveStatus } from './entryStatus';
import { filterEntries } from './filterEntries';
import { useStoreWhileFocused } from './useStoreWhileFocused';

const MONTH_LENGTH = 'YYYY-MM'.length;

export function JournalScreen(): ReactElement {
  const styles = useStyles();
  const columnStyle = useColumnStyle('prose', useTheme().space.screen);
  const navigation = useNavigation();
  const { journal } = useServices();
  const isOffline = useOffline();
  // Rebuilding a long list behind the editor would delay each keystroke.
  const { items: synced, loaded } = useStoreWhileFocused(journal.syncedStore);
  const { edits, hasConnectionError } = useStoreWhileFocused(
    journal.queueStore,
  );
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const entries = useMemo(
    () => applyQueuedEdits(synced, edits),
    [synced, edits],
  );
  const matches = useMemo(
    () => filterEntries(entries, deferredQuery),
    [entries, deferredQuery],
  );
  const openEntry = useCallback(
    (entryId: string) => navigation.navigate('JournalEntry', { entryId }),
    [navigation],
  );
  const createEntry = (): void => navigation.navigate('JournalEntry');

  function renderEmptyState(): ReactElement {
    if (!loaded) {
      return <AwaitingSync what="journal entries" />;
    }
    return entries.length > 0 ? (
      <EmptyState
        icon="search"
        title="No matching entries"
        message="Try other words, or a tag such as #work."
      />
    ) : (
      <EmptyState
        icon="book-outline"
        title="Write your first entry"
        message="Note how your days go, then ask about them. You can write offline too."
        action={{ label: 'Start writing', icon: 'add', onPress: createEntry }}
      />
    );
  }

  return (
    <Screen
      title="Journal"
      actions={
        <IconButton
          variant="floating"
          icon="create-outline"
          label="New entry"
          onPress={createEntry}
        />
      }
    >
      <FlatList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <EntryRow
            entry={item}
            status={getSaveStatus(
              findLatestEdit(edits, item.id),
              isOffline || hasConnectionError,
            )}
            startsMonth={
              !matches[index - 1]?.date.startsWith(
                item.date.slice(0, MONTH_LENGTH),
              )
            }
            onOpen={openEntry}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <OfflineBanner />
            {entries.length > 0 && (
              <SearchField
                label="Search journal"
                value={query}
                onChange={setQuery}
              />
            )}
            <Group>
              <Row
                chevron
                icon="sparkles-outline"
                title="Ask about my journal"
                onPress={() =>
                  navigation.navigate('Conversation', { scope: 'journal' })
                }
              />
            </Group>
          </View>
        }
        ListEmptyComponent={renderEmptyState()}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[columnStyle, styles.list]}
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  list: {
    flexGrow: 1,
    paddingBottom: space.md,
  },
  header: {
    gap: space.md,
    paddingHorizontal: space.screen,
    paddingTop: space.xs,
  },
}));
