import { insertAttachment } from '../attachments/saveResult';
import type { Clock } from '../clock';
import type { Database } from '../db/database';
import { inUserTransaction } from '../db/userTransaction';
import type { Table } from '../formats/fileContent';
import { findRun } from '../runs/changeRun';

interface TableFile {
  userId: string;
  runId: string;
  fileName: string;
  tables: Table[];
}

/** Stores `file.tables`, and returns the id of the attachment that holds them. */
export type TableStore = (file: TableFile) => Promise<string>;

const PARQUET_MIME_TYPE = 'application/vnd.apache.parquet';

/**
 * The attachment belongs to the run's message, and is deleted with it. It is not synced or listed
 * in `attachmentIds`, so tools reach it only through the step's output, which has the workspace origin.
 */
export function createTableStore(db: Database, clock: Clock): TableStore {
  return ({ userId, runId, fileName, tables }) =>
    inUserTransaction({ db, clock }, userId, async scope => {
      const { messageId } = await findRun(scope.tx, { userId, runId });
      const sizeBytes = tables.reduce(
        (sum, { parquet }) => sum + parquet.length,
        0,
      );
      return insertAttachment(
        scope,
        { messageId, fileName, sizeBytes },
        { status: 'ready', mimeType: PARQUET_MIME_TYPE, parts: [], tables },
      );
    });
}
