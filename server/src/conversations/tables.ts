import type { ConversationScope, Message } from '@binnacle/protocol';
import { and, eq, type SQL } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { owner } from '../account/tables';
import { instant } from '../db/columns';

export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey(),
    userId: owner(),
    title: text().notNull(),
    /** Until the user or a plan names it, the title is provisional. */
    named: boolean().notNull(),
    pinned: boolean().notNull().default(false),
    unread: boolean().notNull().default(false),
    scope: text().$type<ConversationScope>().notNull(),
    messageCount: integer().notNull().default(0),
    updatedAt: instant().notNull(),
  },
  table => [index('conversations_by_user').on(table.userId, table.updatedAt)],
);

export function isConversation(
  userId: string | SQL,
  id: string | SQL,
): SQL | undefined {
  return and(eq(conversations.userId, userId), eq(conversations.id, id));
}

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    userId: owner(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    role: text().$type<Message['role']>().notNull(),
    /** For an answer, its findings in plain words, which search reads. */
    text: text().notNull(),
    attachmentIds: uuid().array().notNull().default([]),
    runId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    unique('messages_in_order').on(table.conversationId, table.position),
    index('messages_by_user').on(table.userId),
  ],
);

export type MessageKey = Pick<
  typeof messages.$inferSelect,
  'conversationId' | 'position'
>;
