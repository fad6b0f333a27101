import type { Conversation, ConversationMatch } from '@binnacle/protocol';

function wordsOf(query: string): string[] {
  return query.toLowerCase().split(/\s+/).filter(Boolean);
}

/**
 * Titles on this device that hold every word, then what only the server found.
 * All are drawn from `known`, so a result follows a rename, a pin or a deletion.
 */
export function mergeMatches(
  query: string,
  known: Conversation[],
  found: ConversationMatch[],
): ConversationMatch[] {
  const words = wordsOf(query);
  const matches = new Map<string, ConversationMatch>();
  const byId = new Map<string, Conversation>();
  for (const conversation of known) {
    byId.set(conversation.id, conversation);
    const title = conversation.title.toLowerCase();
    if (words.every(word => title.includes(word))) {
      matches.set(conversation.id, conversation);
    }
  }
  for (const { id, excerpt } of found) {
    const conversation = byId.get(id);
    if (conversation) {
      matches.set(id, { ...conversation, excerpt });
    }
  }
  return [...matches.values()];
}

/** Cuts text so that the pieces at odd places are the query's words. */
export function splitAtMatches(text: string, query: string): string[] {
  const patterns = wordsOf(query).map(word =>
    word.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'),
  );
  return patterns.length > 0
    ? text.split(new RegExp(`(${patterns.join('|')})`, 'i'))
    : [text];
}
