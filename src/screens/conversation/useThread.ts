import type { Conversation } from '@binnacle/protocol';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../services';
import { UNOPENED, type Thread } from '../../stores/thread';

function useOnline(): boolean {
  const { connection } = useServices();
  return useStore(connection.store, ({ status }) => status === 'online');
}

/** Fetched again after a reconnection, and when sync says that it has changed. */
export function useThread(id?: string, updatedAt?: string): Thread {
  const { threads } = useServices();
  const focused = useIsFocused();
  const online = useOnline();
  useEffect(() => {
    if (id && focused) {
      void threads.refresh(id);
    }
  }, [threads, id, focused, online, updatedAt]);
  return useStore(threads.store, held => (id && held[id]) || UNOPENED);
}

/** An answer counts as read only once it has been in front of the user. */
export function useMarkRead(conversation?: Conversation): void {
  const { conversations } = useServices();
  const focused = useIsFocused();
  const online = useOnline();
  useEffect(() => {
    if (!conversation?.unread || !focused || !online) {
      return;
    }
    const mark = (): void => {
      if (AppState.currentState === 'active') {
        // The mark stays after a failure, and the next visit clears it.
        conversations
          .change(conversation.id, { unread: false })
          .catch(() => {});
      }
    };
    mark();
    const foreground = AppState.addEventListener('change', mark);
    return () => foreground.remove();
  }, [conversations, conversation, focused, online]);
}
