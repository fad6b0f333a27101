import type { FormatHandler } from '@binnacle/protocol';
import { integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../account/tables';
import { instant } from '../db/columns';

export const formatHandlers = pgTable(
  'format_handlers',
  {
    id: uuid().primaryKey(),
    userId: owner(),
    mimeType: text().notNull(),
    formatName: text().notNull(),
    version: integer().notNull(),
    status: text().$type<FormatHandler['status']>().notNull(),
    code: text().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    unique('format_handler_versions').on(
      table.userId,
      table.mimeType,
      table.version,
    ),
  ],
);

export type HandlerRecord = typeof formatHandlers.$inferSelect;
