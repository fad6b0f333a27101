import type { User } from '@binnacle/protocol';
import type { NotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  pgTable,
  text,
  unique,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    oidcIssuer: text().notNull(),
    oidcSubject: text().notNull(),
    displayName: text().notNull(),
    email: text(),
    createdAt: instant().notNull(),
    memoryEnabled: boolean().notNull().default(false),
    deletionStatus: text()
      .$type<User['deletionStatus']>()
      .notNull()
      .default('none'),
    purgeAt: instant(),
    syncCursor: bigint({ mode: 'number' }).notNull().default(0),
  },
  table => [unique('users_identity').on(table.oidcIssuer, table.oidcSubject)],
);

/** Keyed hashes of purged identities, so that the next sign-in can report the deletion as done. */
export const purgedIdentities = pgTable('purged_identities', {
  hash: text().primaryKey(),
});

/** The `userId` column of every table that holds a user's data. */
export function owner(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}
