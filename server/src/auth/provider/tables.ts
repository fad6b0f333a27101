import {
  bigserial,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import type { AdapterPayload } from 'oidc-provider';
import { instant } from '../../db/columns';

/** What oidc-provider keeps during a sign-in: interactions, grants and authorisation codes. */
export const providerRecords = pgTable(
  'provider_records',
  {
    kind: text().notNull(),
    idHash: text().notNull(),
    grantId: text(),
    // Not jsonb, which refuses some of the characters that a query string can hold.
    payload: json().$type<AdapterPayload>().notNull(),
    consumedAt: instant(),
    expiresAt: instant().notNull(),
  },
  table => [
    primaryKey({
      name: 'provider_records_key',
      columns: [table.kind, table.idHash],
    }),
  ],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    interactionId: text().notNull(),
    email: text().notNull(),
    codeHash: text().notNull(),
    tries: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  table => [
    index('sign_in_codes_interaction').on(table.interactionId),
    index('sign_in_codes_email').on(table.email),
  ],
);
