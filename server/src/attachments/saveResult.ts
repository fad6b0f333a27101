import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { storable } from '../db/storable';
import type { UserTransaction } from '../db/userTransaction';
import type {
  ArchiveMember,
  FailedFile,
  FileResult,
  ParsedContent,
} from '../formats/fileContent';
import { updateAttachments } from './attachments';
import { writeBlob, type BlobName } from './blobs';
import { normalizeFileName } from './receiveUpload';
import { attachments, type AttachmentRecord } from './tables';

export type ProcessingResult = FileResult | FailedFile;

type ResultFields = Pick<AttachmentRecord, 'state' | 'mimeType'> &
  Partial<AttachmentRecord>;

type DerivedFileFields = Pick<
  AttachmentRecord,
  'id' | 'fileName' | 'sizeBytes'
> &
  ({ archiveId: string } | { messageId: string });

function toResultFields(result: ProcessingResult): ResultFields {
  const common = { state: result.status, mimeType: result.mimeType };
  switch (result.status) {
    case 'ready':
      return {
        ...common,
        tables: result.tables.map(table => ({ ...table, parquet: undefined })),
        hasImage: result.image !== undefined,
      };
    case 'failed':
      return { ...common, error: storable(result.error.message) };
    case 'unsupported':
      return common;
  }
}

function saveBlob(
  { tx, userId }: UserTransaction,
  attachmentId: string,
  blobName: BlobName,
  content: Uint8Array,
): Promise<void> {
  return writeBlob(tx, { userId, attachmentId, blobName }, content);
}

async function saveContent(
  scope: UserTransaction,
  id: string,
  { parts, truncated, tables, image }: ParsedContent,
): Promise<void> {
  const json = JSON.stringify({ parts, truncated });
  await saveBlob(scope, id, 'text', Buffer.from(json));
  for (const [index, { parquet }] of tables.entries()) {
    await saveBlob(scope, id, `table/${index}`, parquet);
  }
  if (image) {
    await saveBlob(scope, id, 'image', image.bytes);
  }
}

/** Stores `result` as a new attachment that is not an upload, and so is not synced. */
export async function insertAttachment(
  scope: UserTransaction,
  fields: DerivedFileFields,
  result: ProcessingResult,
): Promise<void> {
  await scope.tx.insert(attachments).values({
    ...toResultFields(result),
    ...fields,
    userId: scope.userId,
    fileName: normalizeFileName(fields.fileName),
    createdAt: scope.now,
  });
  if (result.status === 'ready') {
    await saveContent(scope, fields.id, result);
  }
}

async function saveMember(
  scope: UserTransaction,
  archiveId: string,
  member: ArchiveMember,
): Promise<void> {
  const { path: fileName, sizeBytes } = member;
  const id = randomUUID();
  await insertAttachment(scope, { id, archiveId, fileName, sizeBytes }, member);
  if (member.status === 'unsupported') {
    await saveBlob(scope, id, 'original', member.bytes);
  }
}

/** Does nothing when the attachment was deleted, or a duplicate job finished first. */
export async function saveResult(
  scope: UserTransaction,
  id: string,
  result: ProcessingResult,
): Promise<void> {
  const [updated] = await updateAttachments(
    scope,
    and(eq(attachments.id, id), eq(attachments.state, 'processing')),
    toResultFields(result),
  );
  if (updated && result.status === 'ready') {
    await saveContent(scope, id, result);
    for (const member of result.members ?? []) {
      await saveMember(scope, id, member);
    }
  }
}
