import type { Agent, AuditEntry, AuditFacts } from '@binnacle/protocol';
import {
  foreignKey,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { owner } from '../account/tables';
import { instant } from '../db/columns';

export const auditEntries = pgTable(
  'audit_entries',
  {
    // No foreign key: the chain outlives the account.
    userId: uuid().notNull(),
    seq: integer().notNull(),
    at: instant().notNull(),
    actor: text().$type<AuditEntry['actor']>().notNull(),
    agent: text().$type<Agent>(),
    tool: text(),
    action: text().notNull(),
    outcome: text().$type<AuditEntry['outcome']>().notNull(),
    detail: jsonb().$type<AuditFacts>().notNull(),
    prevHash: text().notNull(),
    hash: text().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.seq] })],
);

export const auditPersonal = pgTable(
  'audit_personal',
  {
    userId: owner(),
    seq: integer().notNull(),
    salt: text().notNull(),
    facts: json().$type<AuditFacts>().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.seq] }),
    foreignKey({
      name: 'audit_personal_entry',
      columns: [table.userId, table.seq],
      foreignColumns: [auditEntries.userId, auditEntries.seq],
    }).onDelete('cascade'),
  ],
);
