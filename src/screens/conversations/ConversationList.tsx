import type { Conversation, ConversationMatch } from '@binnacle/protocol';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState, SearchField, Text } from '../../components';
import { KEYBOARD_DISMISS_MODE } from '../../components/keyboard';
import { formatRecency } from '../../format';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../services';
import { makeStyles, useTheme } from '../../theme';
import { AwaitingSync } from '../AwaitingSync';
import { OfflineBanner } from '../OfflineBanner';
import { ConversationMenu } from './ConversationMenu';
import { ConversationRow, rowHeight } from './ConversationRow';
import { SearchStatus } from './SearchStatus';
import { useConversationSearch } from './useConversationSearch';
import { useVisibleRowPrefetch } from './useVisibleRowPrefetch';

interface ConversationListProps {
  /** The sidebar's smaller form. */
  compact?: boolean;
  openId?: string;
  /** Without an id, opens a new conversation. */
  onOpen: (id?: string) => void;
  onDeleted?: (id: string) => void;
}

export function ConversationList({
  compact = false,
  openId,
  onOpen,
  onDeleted,
}: ConversationListProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const headerColumnStyle = useColumnStyle('prose');
  const listColumnStyle = useColumnStyle('prose', theme.space.screen);
  const length = rowHeight(theme, compact);
  const now = useNow();
  const { items, loaded } = useStore(useServices().conversations.store);
  const prefetchVisibleRows = useVisibleRowPrefetch(items);
  const [query, setQuery] = useState('');
  const [menuFor, setMenuFor] = useState<Conversation>();
  const search = useConversationSearch(query.trim(), items);

  const empty = compact ? (
    <Text variant="label" color="quiet" align="center" style={styles.none}>
      No conversations yet
    </Text>
  ) : (
    <EmptyState
      icon="chatbubbles-outline"
      title="No conversations yet"
      message="Ask a question, and the answer arrives as a dashboard with its sources."
      action={{ label: 'New', icon: 'add', onPress: () => onOpen() }}
    />
  );
  const withoutRows = loaded ? empty : <AwaitingSync what="conversations" />;

  return (
    <>
      <View style={[headerColumnStyle, styles.top, compact && styles.compact]}>
        {!compact && <OfflineBanner />}
        <SearchField
          label="Search conversations"
          value={query}
          onChange={setQuery}
        />
      </View>
      <FlatList<ConversationMatch>
        // Results start at the top, and their rows differ in height.
        key={search ? 'results' : 'all'}
        data={search?.matches ?? items}
        keyExtractor={({ id }) => id}
        getItemLayout={
          search
            ? undefined
            : (_, index) => ({ index, length, offset: length * index })
        }
        renderItem={({ item }) => (
          <ConversationRow
            conversation={item}
            when={formatRecency(item.updatedAt, now)}
            query={item.excerpt && query}
            compact={compact}
            current={item.id === openId}
            onOpen={onOpen}
            onMenu={setMenuFor}
          />
        )}
        ListEmptyComponent={search ? undefined : withoutRows}
        ListFooterComponent={search && <SearchStatus search={search} />}
        onEndReached={search?.loadMore}
        onViewableItemsChanged={prefetchVisibleRows}
        initialNumToRender={10}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        contentContainerStyle={[
          listColumnStyle,
          styles.rows,
          compact && styles.compact,
        ]}
      />
      {menuFor && (
        <ConversationMenu
          visible
          conversation={menuFor}
          onClose={() => setMenuFor(undefined)}
          onDeleted={() => onDeleted?.(menuFor.id)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  top: {
    gap: space.md,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  rows: { flexGrow: 1, paddingBottom: space.md },
  compact: { paddingHorizontal: space.md },
  none: { padding: space.lg },
}));
