import {
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { owner } from '../account/tables';
import { instant } from '../db/columns';

const revisionColumns = {
  revision: uuid().notNull(),
  date: date().notNull(),
  title: text().notNull(),
  body: text().notNull(),
  mood: smallint(),
  tags: text().array().notNull(),
  updatedAt: instant().notNull(),
};

export const journalEntries = pgTable(
  'journal_entries',
  {
    id: uuid().primaryKey(),
    userId: owner(),
    ...revisionColumns,
    versionCount: integer().notNull().default(0),
    /** The result of `buildSearchText`. */
    searchText: text().notNull(),
  },
  table => [index('journal_entries_by_date').on(table.userId, table.date)],
);

/** Revisions that lost a conflict, kept until the user discards them or the entry. */
export const journalVersions = pgTable(
  'journal_versions',
  {
    entryId: uuid()
      .notNull()
      .references(() => journalEntries.id, { onDelete: 'cascade' }),
    userId: owner(),
    ...revisionColumns,
  },
  table => [primaryKey({ columns: [table.entryId, table.revision] })],
);
