import type { Context } from '../context';
import { inUserTransaction } from '../db/userTransaction';
import { applyActiveHandlers } from '../formatHandlers/handlers';
import type { FileResult } from '../formats/fileContent';
import type { Job } from '../jobs/addJob';
import { asProblem, Problem } from '../problem';
import { wakeRuns } from '../runs/wakeRuns';
import { createAttachmentReader } from './attachmentReader';
import { findAttachments } from './attachments';
import { createFileParser } from './fileParser';
import { saveResult, type ProcessingResult } from './saveResult';
import type { AttachmentRecord } from './tables';

const MAX_ATTEMPTS = 3;

async function parseAttachment(
  { db, isolation }: Context,
  attachment: AttachmentRecord,
  signal: AbortSignal,
): Promise<FileResult> {
  const { userId, fileName } = attachment;
  const bytes = await createAttachmentReader(db).loadOriginal(attachment);
  const parseFile = createFileParser(db, isolation);
  return parseFile(userId, { fileName, bytes }, signal);
}

/** The job that moves an attachment from `processing` to a final state and wakes the runs waiting for it. */
export async function processAttachment(
  context: Context,
  { userId, id, attempt, signal }: Job,
): Promise<void> {
  const [attachment] = await findAttachments(context.db, userId, [id]);
  if (attachment?.state !== 'processing') {
    return;
  }

  function commitResult(result: ProcessingResult): Promise<void> {
    return inUserTransaction(context, userId, async scope => {
      await saveResult(scope, id, result);
      // Covers archive members, and a handler activated during parsing.
      await applyActiveHandlers(scope);
      await wakeRuns(scope);
    });
  }

  try {
    await commitResult(await parseAttachment(context, attachment, signal));
  } catch (error) {
    // A Problem is caused by the file's content, so a retry would repeat it.
    const isRetryable = !(error instanceof Problem) && attempt < MAX_ATTEMPTS;
    if (signal.aborted || isRetryable) {
      throw error;
    }
    await commitResult({
      status: 'failed',
      mimeType: attachment.mimeType,
      error: asProblem(error, context.log),
    });
  }
}
