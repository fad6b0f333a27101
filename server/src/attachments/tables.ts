import type { AttachmentState } from '@binnacle/protocol';
import {
  boolean,
  customType,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { owner } from '../account/tables';
import { messages } from '../conversations/tables';
import { instant } from '../db/columns';
import type { TableSummary } from '../formats/fileContent';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const attachments = pgTable(
  'attachments',
  {
    id: uuid().primaryKey(),
    userId: owner(),
    /** Null for an unsent upload and for an archive member. */
    messageId: uuid().references(() => messages.id, { onDelete: 'cascade' }),
    /** For an archive member, the uploaded archive. */
    archiveId: uuid().references((): AnyPgColumn => attachments.id, {
      onDelete: 'cascade',
    }),
    fileName: text().notNull(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    state: text().$type<AttachmentState>().notNull(),
    error: text(),
    tables: json().$type<TableSummary[]>().notNull().default([]),
    hasImage: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  table => [
    index('attachments_by_user').on(table.userId),
    index('attachments_by_message').on(table.messageId),
    index('attachments_by_archive').on(table.archiveId),
  ],
);

export type AttachmentRecord = typeof attachments.$inferSelect;

/** The uploaded bytes and the extracted content, as named blobs split into chunks. */
export const attachmentChunks = pgTable(
  'attachment_chunks',
  {
    userId: owner(),
    attachmentId: uuid()
      .notNull()
      .references(() => attachments.id, { onDelete: 'cascade' }),
    blobName: text().notNull(),
    chunkIndex: integer().notNull(),
    bytes: bytea().notNull(),
  },
  table => [
    primaryKey({
      name: 'attachment_chunks_in_order',
      columns: [table.attachmentId, table.blobName, table.chunkIndex],
    }),
    index('attachment_chunks_by_user').on(table.userId),
  ],
);
