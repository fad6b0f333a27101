import type { Decision } from '@binnacle/protocol';
import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { owner } from '../account/tables';
import { instant } from '../db/columns';

export const toolPermissions = pgTable(
  'tool_permissions',
  {
    userId: owner(),
    tool: text().notNull(),
    decision: text().$type<Decision>().notNull(),
    updatedAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.tool] })],
);
