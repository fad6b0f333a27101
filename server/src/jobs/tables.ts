import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

export const heartbeats = pgTable('heartbeats', {
  /** The id under which one server process locks its jobs. */
  workerId: text().primaryKey(),
  seenAt: instant().notNull().defaultNow(),
});
