import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../account/tables';
import { instant } from '../db/columns';

export const memories = pgTable(
  'memories',
  {
    id: uuid().primaryKey(),
    userId: owner(),
    text: text().notNull(),
    /** Changes with `text`. Runs record it, so an edit revokes the old text as a deletion does. */
    revision: uuid().notNull(),
    /** Not a foreign key: a memory outlives its conversation. */
    sourceConversationId: uuid(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  table => [index('memories_by_user').on(table.userId, table.updatedAt)],
);

export type MemoryRecord = typeof memories.$inferSelect;
