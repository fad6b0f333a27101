import { and, eq } from 'drizzle-orm';
import { appendAudit } from '../audit/appendAudit';
import type { Context } from '../context';
import { inUserTransaction, type UserTransaction } from '../db/userTransaction';
import { addJob } from '../jobs/addJob';
import { Problem } from '../problem';
import { markChanged } from '../sync/markChanged';
import { isUnsent, loadAttachment } from './attachments';
import { writeBlobFromFile } from './blobs';
import type { Upload } from './receiveUpload';
import { attachments, type AttachmentRecord } from './tables';

const MAX_UNSENT_UPLOADS = 100;

async function registerUpload(
  scope: UserTransaction,
  { attachmentId, fileName, sizeBytes }: Upload,
): Promise<void> {
  const unsentCount = await scope.tx.$count(
    attachments,
    and(eq(attachments.userId, scope.userId), isUnsent),
  );
  if (unsentCount > MAX_UNSENT_UPLOADS) {
    throw new Problem(
      'too_many',
      `${MAX_UNSENT_UPLOADS} files are waiting to be sent. Send or remove some first.`,
      429,
    );
  }
  await appendAudit(scope, {
    actor: 'user',
    action: 'attachment.upload',
    outcome: 'confirmed',
    detail: { attachmentId, sizeBytes },
    personal: { fileName },
  });
  await markChanged(scope, 'attachments', attachmentId);
  await addJob(scope, 'processAttachment', attachmentId);
}

/** Stores the file and queues its processing in one transaction. The user lock is taken after the slow writes. */
export function storeUpload(
  { db, clock }: Context,
  userId: string,
  upload: Upload,
): Promise<AttachmentRecord> {
  const { attachmentId, fileName, mimeType, sizeBytes, path } = upload;
  return db.transaction(async tx => {
    await tx.insert(attachments).values({
      id: attachmentId,
      userId,
      fileName,
      mimeType,
      sizeBytes,
      state: 'processing',
      createdAt: clock.now(),
    });
    await writeBlobFromFile(
      tx,
      { userId, attachmentId, blobName: 'original' },
      path,
    );
    await inUserTransaction({ db: tx, clock }, userId, scope =>
      registerUpload(scope, upload),
    );
    return loadAttachment(tx, userId, attachmentId);
  });
}
