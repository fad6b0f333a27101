import { useEffect } from 'react';
import { preloadConversationScreen } from './routes';

/** Lets the first screen render before the preload starts. */
export const PRELOAD_DELAY_MS = 300;

/** Loads the Conversation screen's modules ahead of its first use, since nearly every session opens it. */
export function usePreloadConversation(): void {
  useEffect(() => {
    const timer = setTimeout(() => {
      // The screen retries a failed load when it opens, and reports the error then.
      preloadConversationScreen().catch(() => {});
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
