import type { Conversation } from '@binnacle/protocol';
import { useCallback, useEffect, useRef } from 'react';
import type { ViewToken } from 'react-native';
import { useServices } from '../../services';

/** Excludes the rows that the user scrolls past. */
const DEBOUNCE_MS = 150;
const LEADING_ROW_COUNT = 3;

type ViewabilityListener = (event: {
  viewableItems: ViewToken<Conversation>[];
}) => void;

/** Returns an `onViewableItemsChanged` that prefetches the visible conversations. */
export function useVisibleRowPrefetch(
  conversations: Conversation[],
): ViewabilityListener {
  const { threads } = useServices();
  // A ref, because FlatList requires a listener that never changes.
  const threadsRef = useRef(threads);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => {
    threadsRef.current = threads;
    return () => clearTimeout(timerRef.current);
  }, [threads]);

  // At launch, FlatList reports its visible rows only after its first layout and batch.
  useEffect(() => {
    void threads.prefetchThreads(conversations.slice(0, LEADING_ROW_COUNT));
  }, [threads, conversations]);

  return useCallback(({ viewableItems }) => {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => {
      const visibleConversations = viewableItems.map(({ item }) => item);
      void threadsRef.current.prefetchThreads(visibleConversations);
    }, DEBOUNCE_MS);
  }, []);
}
