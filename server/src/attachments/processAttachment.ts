import { writeFile } from 'node:fs/promises';
import type { Context } from '../context';
import { inUserTransaction } from '../db/userTransaction';
import { applyActiveHandlers } from '../formatHandlers/handlers';
import type { FileResult } from '../formats/fileContent';
import { withTemporaryPath } from '../formats/temporaryPath';
import type { Job, JobHandler } from '../jobs/runJob';
import { wakeRuns } from '../runs/wakeRuns';
import { findAttachments } from './attachments';
import { readChunks } from './blobs';
import { createFileParser } from './fileParser';
import { saveResult, type ProcessingResult } from './saveResult';
import type { AttachmentRecord } from './tables';

function parseAttachment(
  { db, isolation }: Context,
  attachment: AttachmentRecord,
  signal: AbortSignal,
): Promise<FileResult> {
  const { id: attachmentId, userId, fileName } = attachment;
  const parseFile = createFileParser(db, isolation);
  return withTemporaryPath(async path => {
    await writeFile(
      path,
      readChunks(db, { userId, attachmentId, blobName: 'original' }),
    );
    return parseFile(userId, { fileName, path }, signal);
  });
}

function commitResult(
  context: Context,
  { userId, id }: Job,
  result: ProcessingResult,
): Promise<void> {
  return inUserTransaction(context, userId, async scope => {
    await saveResult(scope, id, result);
    // Covers archive members, and a handler activated during parsing.
    await applyActiveHandlers(scope);
    await wakeRuns(scope);
  });
}

/** The job that moves an attachment from `processing` to a final state and wakes the runs waiting for it. */
export const processAttachment: JobHandler = {
  async run(context, job) {
    const [attachment] = await findAttachments(context.db, job.userId, [
      job.id,
    ]);
    if (attachment?.state === 'processing') {
      const result =
        (await context.earlyParses.claimResult(job.id, job.signal)) ??
        (await parseAttachment(context, attachment, job.signal));
      await commitResult(context, job, result);
    }
  },
  async fail(context, job, error) {
    const [attachment] = await findAttachments(context.db, job.userId, [
      job.id,
    ]);
    if (attachment) {
      const { mimeType } = attachment;
      await commitResult(context, job, { status: 'failed', mimeType, error });
    }
  },
};
