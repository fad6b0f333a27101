import type { Conversation } from '@binnacle/protocol';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services';
import { useOnline } from '../../stores/hooks';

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
