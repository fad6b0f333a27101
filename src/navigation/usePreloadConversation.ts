import { useEffect } from 'react';

/** Lets the first screen render before the preload starts. */
const PRELOAD_DELAY_MS = 300;

/** Loads the Conversation screen's modules ahead of its first use, since nearly every session opens it. */
export function usePreloadConversation(): void {
  useEffect(() => {
    const timer = setTimeout(() => {
      // `lazyScreen` reports a load failure when the screen opens.
      import('../screens/conversation/ConversationScreen').catch(() => {});
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
