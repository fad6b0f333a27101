import { insertAttachment } from '../attachments/saveResult';
import type { UserTransaction } from '../db/userTransaction';
import type { Table } from '../formats/fileContent';
import { findRun } from '../runs/changeRun';

export interface TableFile {
  /** The id of the attachment that will hold `tables`. */
  id: string;
  fileName: string;
  tables: Table[];
}

const PARQUET_MIME_TYPE = 'application/vnd.apache.parquet';

/**
 * Each attachment belongs to the run's message, and is deleted with it. It is not synced or listed
 * in `attachmentIds`, so tools reach it only through the step's output, which has the workspace origin.
 */
export async function saveTableFiles(
  scope: UserTransaction,
  runId: string,
  files: TableFile[],
): Promise<void> {
  const { tx, userId } = scope;
  const { messageId } = await findRun(tx, { userId, runId });
  for (const { id, fileName, tables } of files) {
    const sizeBytes = tables.reduce(
      (sum, { parquet }) => sum + parquet.length,
      0,
    );
    await insertAttachment(
      scope,
      { id, messageId, fileName, sizeBytes },
      { status: 'ready', mimeType: PARQUET_MIME_TYPE, parts: [], tables },
    );
  }
}
