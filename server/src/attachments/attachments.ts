import type { Attachment } from '@binnacle/protocol';
import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { UserTransaction } from '../db/userTransaction';
import { addJob } from '../jobs/addJob';
import { notFound } from '../problem';
import { markChanged } from '../sync/markChanged';
import { attachments, type AttachmentRecord } from './tables';

export function toAttachment(record: AttachmentRecord): Attachment {
  const { id, messageId, fileName, mimeType, sizeBytes, state } = record;
  return {
    id,
    messageId,
    fileName,
    mimeType,
    sizeBytes,
    state,
    storageRef: `attachments/${id}`,
    error: record.error ?? undefined,
  };
}

export function findAttachments(
  db: Database,
  userId: string,
  ids: string[],
): Promise<AttachmentRecord[]> {
  return db
    .select()
    .from(attachments)
    .where(and(eq(attachments.userId, userId), inArray(attachments.id, ids)));
}

/** Throws a 404 Problem when `userId` has no attachment `id`. */
export async function loadAttachment(
  db: Database,
  userId: string,
  id: string,
): Promise<AttachmentRecord> {
  const [record] = await findAttachments(db, userId, [id]);
  if (!record) {
    throw notFound('file');
  }
  return record;
}

/** Devices sync uploads only; archive members are fetched on demand. */
async function markUploadsChanged(
  scope: UserTransaction,
  records: AttachmentRecord[],
): Promise<void> {
  for (const { id } of records.filter(({ archiveId }) => !archiveId)) {
    await markChanged(scope, 'attachments', id);
  }
}

export async function updateAttachments(
  scope: UserTransaction,
  condition: SQL | undefined,
  fields: Partial<AttachmentRecord>,
): Promise<AttachmentRecord[]> {
  const updated = await scope.tx
    .update(attachments)
    .set(fields)
    .where(and(eq(attachments.userId, scope.userId), condition))
    .returning();
  await markUploadsChanged(scope, updated);
  return updated;
}

export async function reprocessAttachments(
  scope: UserTransaction,
  condition: SQL | undefined,
): Promise<void> {
  const records = await updateAttachments(scope, condition, {
    state: 'processing',
    error: null,
  });
  for (const { id } of records) {
    await addJob(scope, 'processAttachment', id);
  }
}

export const isUnsent = and(
  isNull(attachments.messageId),
  isNull(attachments.archiveId),
);

export async function deleteUnsentAttachments(
  scope: UserTransaction,
  condition: SQL | undefined,
): Promise<AttachmentRecord[]> {
  const deleted = await scope.tx
    .delete(attachments)
    .where(and(eq(attachments.userId, scope.userId), isUnsent, condition))
    .returning();
  await markUploadsChanged(scope, deleted);
  return deleted;
}
