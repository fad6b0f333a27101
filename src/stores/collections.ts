import {
  attachmentSchema,
  conversationSchema,
  formatHandlerSchema,
  journalEntrySchema,
  memorySchema,
  scheduledTaskSchema,
  toolPermissionSchema,
  userSchema,
  type Conversation,
  type SyncItem,
  type SyncKind,
} from '@binnacle/protocol';
import { compareCodeUnits } from '../text/compareCodeUnits';
import type { Cache } from './cache';
import {
  createCollection,
  type Collection,
  type CollectionRules,
} from './collection';
import { compareEntries } from './journalEntries';

export type Collections = { [Kind in SyncKind]: Collection<SyncItem<Kind>> };

function idOf({ id }: { id: string }): string {
  return id;
}

/** Pinned first, then newest first. */
function compareConversations(a: Conversation, b: Conversation): number {
  return (
    Number(b.pinned) - Number(a.pinned) ||
    compareCodeUnits(b.updatedAt, a.updatedAt)
  );
}

const RULES: { [Kind in SyncKind]: CollectionRules<SyncItem<Kind>> } = {
  account: { schema: userSchema, idOf },
  attachments: { schema: attachmentSchema, idOf },
  conversations: {
    schema: conversationSchema,
    idOf,
    compare: compareConversations,
  },
  formatHandlers: {
    schema: formatHandlerSchema,
    idOf,
    compare: (a, b) => compareCodeUnits(b.createdAt, a.createdAt),
  },
  journal: { schema: journalEntrySchema, idOf, compare: compareEntries },
  memories: {
    schema: memorySchema,
    idOf,
    compare: (a, b) => compareCodeUnits(b.updatedAt, a.updatedAt),
  },
  permissions: { schema: toolPermissionSchema, idOf: ({ tool }) => tool },
  tasks: {
    schema: scheduledTaskSchema,
    idOf,
    compare: (a, b) => compareCodeUnits(b.createdAt, a.createdAt),
  },
};

export function createCollections(cache: Cache): Collections {
  return Object.fromEntries(
    Object.entries<CollectionRules<unknown>>(RULES).map(([kind, rules]) => [
      kind,
      createCollection(cache, kind, rules),
    ]),
  ) as Collections;
}
