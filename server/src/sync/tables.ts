import type { SyncKind } from '@binnacle/protocol';
import { bigint, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { owner } from '../account/tables';

/** The last change to each object. One whose object is gone is a deletion. */
export const syncChanges = pgTable(
  'sync_changes',
  {
    userId: owner(),
    kind: text().$type<SyncKind>().notNull(),
    key: text().notNull(),
    cursor: bigint({ mode: 'number' }).notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.kind, table.key] }),
    index('sync_changes_by_cursor').on(table.userId, table.cursor),
  ],
);
