import type { Conversation, ConversationMatch } from '@binnacle/protocol';
import { createWordFilter } from '../../text/search';

export const filterByTitle = createWordFilter<Conversation>(
  ({ title }) => title,
);

/**
 * Returns the `cached` conversations whose title matches `query`, then the other `serverMatches`.
 * Every result is built from `cached`, so it reflects a later rename, pin or deletion.
 */
export function mergeMatches(
  query: string,
  cached: Conversation[],
  serverMatches: ConversationMatch[],
): ConversationMatch[] {
  const cachedById = new Map(cached.map(item => [item.id, item]));
  const matches = new Map<string, ConversationMatch>(
    filterByTitle(cached, query).map(item => [item.id, item]),
  );
  for (const { id, excerpt } of serverMatches) {
    const conversation = cachedById.get(id);
    if (conversation) {
      matches.set(id, { ...conversation, excerpt });
    }
  }
  return [...matches.values()];
}
