import { useEffect } from 'react';
import { preloadConversationScreens } from './routes';

/** Lets the first screen render before the preload starts. */
export const PRELOAD_DELAY_MS = 300;

/** Loads the list's and the conversation's modules ahead of their first use, since nearly every session opens both. */
export function usePreloadConversation(): void {
  useEffect(() => {
    const timer = setTimeout(() => {
      // A screen retries a failed load when it opens, and reports the error then.
      preloadConversationScreens().catch(() => {});
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
