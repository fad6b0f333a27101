import {
  conversationMatchSchema,
  conversationSchema,
  pageSchema,
  type Conversation,
  type ConversationChange,
  type ConversationMatch,
  type Page,
} from '@binnacle/protocol';
import type { HttpClient } from '../api/http';
import type { Collection } from './collection';
import type { Sync } from './sync';

const matchesSchema = pageSchema(conversationMatchSchema);

export interface Conversations {
  /** Pinned first, then newest first. */
  store: Collection<Conversation>['store'];
  change(id: string, change: ConversationChange): Promise<void>;
  remove(id: string): Promise<void>;
  search(words: string, cursor?: string): Promise<Page<ConversationMatch>>;
}

/** Only sync writes the store, so a slow reply can't undo a later change. */
export function createConversations(
  http: HttpClient,
  sync: Sync,
  { store }: Collection<Conversation>,
): Conversations {
  return {
    store,
    async change(id, change) {
      await http.patch(`/conversations/${id}`, change, conversationSchema);
      await sync.pull();
    },
    async remove(id) {
      await http.delete(`/conversations/${id}`);
      await sync.pull();
    },
    search: (words, cursor) =>
      http.get('/conversations', matchesSchema, {
        query: { q: words, cursor },
      }),
  };
}
