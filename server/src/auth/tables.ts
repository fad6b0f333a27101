import type { DevicePlatform, SignOutReason } from '@binnacle/protocol';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../account/tables';
import { instant } from '../db/columns';

export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    platform: text().$type<DevicePlatform>().notNull(),
    lastSeenAt: instant().notNull(),
  },
  table => [index('devices_user').on(table.userId)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: owner(),
    deviceId: uuid()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
    refreshedAt: instant().notNull(),
    expiresAt: instant().notNull(),
    currentTokenHash: text().notNull(),
    previousTokenHash: text(),
    /** Set by a mailed code: the session lasts only while this address is allowed in. */
    admittedEmail: text(),
    /** An ended session stays, so that a device that was away can be told why. */
    endReason: text().$type<SignOutReason>(),
  },
  table => [
    index('sessions_user').on(table.userId),
    index('sessions_device').on(table.deviceId),
  ],
);
export type Session = typeof sessions.$inferSelect;

/** Spent tokens stay too: that is how a replay is told from a guess. */
export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    hash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    issuedAt: instant().notNull(),
  },
  table => [index('refresh_tokens_session').on(table.sessionId)],
);
