import { randomUUID } from 'node:crypto';
import type {
  Conversation,
  ConversationChange,
  NewConversation,
} from '@binnacle/protocol';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { markConversationAttachmentsChanged } from '../attachments/messageAttachments';
import { appendAudit } from '../audit/appendAudit';
import type { Database } from '../db/database';
import type { UserTransaction } from '../db/userTransaction';
import { notFound } from '../problem';
import { isActive, runs } from '../runs/tables';
import { pauseConversationTasks } from '../schedules/hooks';
import { markChanged } from '../sync/markChanged';
import { conversations } from './tables';

export const conversationFields = {
  id: conversations.id,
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

export function isConversation(userId: string, id: string): SQL | undefined {
  return and(eq(conversations.userId, userId), eq(conversations.id, id));
}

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
  const [conversation] = await loadConversations(db, userId, [id]);
  if (!conversation) {
    throw notFound('conversation');
  }
  return conversation;
}

export async function createConversation(
  scope: UserTransaction,
  wanted: NewConversation,
): Promise<Conversation> {
  const { tx, userId, now } = scope;
  const id = wanted.id ?? randomUUID();
  await tx
    .insert(conversations)
    .values({
      id,
      userId,
      title: wanted.title ?? 'New conversation',
      named: wanted.title !== undefined,
      scope: wanted.scope ?? 'general',
      updatedAt: now,
    })
    .onConflictDoNothing();
  await markChanged(scope, 'conversations', id);
  return loadConversation(tx, userId, id);
}

export async function updateConversation(
  scope: UserTransaction,
  id: string,
  change: PgUpdateSetSource<typeof conversations>,
): Promise<typeof conversations.$inferSelect> {
  const [updated] = await scope.tx
    .update(conversations)
    .set(change)
    .where(isConversation(scope.userId, id))
    .returning();
  if (!updated) {
    throw notFound('conversation');
  }
  await markChanged(scope, 'conversations', id);
  return updated;
}

export async function editConversation(
  scope: UserTransaction,
  id: string,
  change: ConversationChange,
): Promise<Conversation> {
  const named = change.title === undefined ? conversations.named : true;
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
