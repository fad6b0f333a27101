import { randomUUID } from 'node:crypto';
import type {
  Conversation,
  ConversationChange,
  NewConversation,
} from '@binnacle/protocol';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { markConversationAttachmentsChanged } from '../attachments/messageAttachments';
import { appendAudit } from '../audit/appendAudit';
import type { Database } from '../db/database';
import { prepareQuery, type Placeholders } from '../db/preparedQuery';
import type { UserTransaction } from '../db/userTransaction';
import { notFound } from '../problem';
import { isActive, runs } from '../runs/tables';
import { pauseConversationTasks } from '../schedules/hooks';
import { markChanged } from '../sync/markChanged';
import { conversations, isConversation } from './tables';
import { updateConversation } from './updateConversation';

export const conversationFields = {
  id: conversations.id,
  userId: conversations.userId,
  title: conversations.title,
  pinned: conversations.pinned,
  scope: conversations.scope,
  unread: conversations.unread,
  running: sql<boolean>`${conversations.id} in (
    select conversation_id from ${runs} where ${isActive})`,
  updatedAt: sql`${conversations.updatedAt}`.mapWith((at: string) =>
    new Date(at).toISOString(),
  ),
};

const selectConversation = prepareQuery(
  (db, { userId, id }: Placeholders<{ userId: string; id: string }>) =>
    db
      .select(conversationFields)
      .from(conversations)
      .where(isConversation(userId, id)),
);

const insertConversation = prepareQuery(
  (db, conversation: Placeholders<typeof conversations.$inferInsert>) =>
    db.insert(conversations).values(conversation).onConflictDoNothing(),
);

/** Not prepared: a generic plan for `ids` scans all of the user's conversations. */
export function loadConversations(
  db: Database,
  userId: string,
  ids: string[],
): Promise<Conversation[]> {
  return db
    .select(conversationFields)
    .from(conversations)
    .where(
      and(eq(conversations.userId, userId), inArray(conversations.id, ids)),
    );
}

export async function loadConversation(
  db: Database,
  userId: string,
  id: string,
): Promise<Conversation> {
  const [conversation] = await selectConversation(db, { userId, id });
  if (!conversation) {
    throw notFound('conversation');
  }
  return conversation;
}

export async function createConversation(
  scope: UserTransaction,
  request: NewConversation,
): Promise<Conversation> {
  const { tx, userId, now } = scope;
  const id = request.id ?? randomUUID();
  await insertConversation(tx, {
    id,
    userId,
    title: request.title ?? 'New conversation',
    named: request.title !== undefined,
    scope: request.scope ?? 'general',
    updatedAt: now,
  });
  await markChanged(scope, 'conversations', id);
  return loadConversation(tx, userId, id);
}

export async function editConversation(
  scope: UserTransaction,
  id: string,
  change: ConversationChange,
): Promise<Conversation> {
  const named = change.title === undefined ? undefined : true;
  await updateConversation(scope, id, { ...change, named });
  return loadConversation(scope.tx, scope.userId, id);
}

/** Cascades to messages, runs and attachments. Sync retains only the ids, as tombstones. */
export async function deleteConversation(
  scope: UserTransaction,
  id: string,
): Promise<void> {
  await loadConversation(scope.tx, scope.userId, id);
  await markConversationAttachmentsChanged(scope, id);
  await pauseConversationTasks(scope, id);
  await scope.tx.delete(conversations).where(isConversation(scope.userId, id));
  await markChanged(scope, 'conversations', id);
  await appendAudit(scope, {
    actor: 'user',
    action: 'conversation.delete',
    outcome: 'confirmed',
    detail: { conversationId: id },
  });
}
