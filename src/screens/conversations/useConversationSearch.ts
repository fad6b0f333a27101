import type { Conversation, ConversationMatch } from '@binnacle/protocol';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../services';
import { useOffline } from '../../stores/hooks';
import { mergeMatches } from './matching';

const TYPING_PAUSE_MS = 200;

interface Progress {
  query: string;
  state: 'searching' | 'done' | 'failed';
  found: ConversationMatch[];
  next?: string;
}

export interface ConversationSearch {
  matches: ConversationMatch[];
  state: Progress['state'] | 'offline';
  /** Present while the server has more. */
  loadMore?: () => void;
  retry(): void;
}

function startOf(query: string): Progress {
  return { query, state: 'searching', found: [] };
}

/** Matches cached titles at once, and adds what the server finds in messages. */
export function useConversationSearch(
  query: string,
  known: Conversation[],
): ConversationSearch | undefined {
  const { conversations } = useServices();
  const offline = useOffline();
  const [progress, setProgress] = useState(() => startOf(query));
  if (progress.query !== query) {
    setProgress(startOf(query));
  }

  useEffect(() => {
    if (!progress.query || progress.state !== 'searching' || offline) {
      return;
    }
    async function fetchPage(): Promise<void> {
      const outcome = await conversations
        .search(progress.query, progress.next)
        .then(
          ({ items, next }): Progress => ({
            ...progress,
            state: 'done',
            found: [...progress.found, ...items],
            next,
          }),
          (): Progress => ({ ...progress, state: 'failed' }),
        );
      setProgress(latest => (latest === progress ? outcome : latest));
    }
    const timer = setTimeout(fetchPage, progress.next ? 0 : TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [conversations, offline, progress]);

  const matches = useMemo(
    () => (query ? mergeMatches(query, known, progress.found) : undefined),
    [query, known, progress.found],
  );
  const resume = (): void => setProgress({ ...progress, state: 'searching' });

  return (
    matches && {
      matches,
      state: offline && progress.state !== 'done' ? 'offline' : progress.state,
      loadMore: progress.state === 'done' && progress.next ? resume : undefined,
      retry: resume,
    }
  );
}
