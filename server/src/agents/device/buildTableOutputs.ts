import { randomUUID } from 'node:crypto';
import { MAX_WORKSPACE_WRITE_LENGTH } from '@binnacle/protocol';
import { formatColumnHeader } from '../../analysis/columnUnits';
import { citeSource } from '../../evidence/citation';
import type { TableSummary } from '../../formats/fileContent';
import type { Isolation } from '../../isolation/isolation';
import type { TableFile } from '../../workspace/saveTableFiles';
import { TASK_TIMEOUT_MS } from '../data/dataset';
import { measureTextLength } from '../dataTable';
import type { DataTable } from '../tool';
import type { SourceTable } from './collectContents';
import { MAX_MARKDOWN_ROWS } from './fileContent';
import { MAX_PREVIEW_ROWS, MAX_PREVIEW_TABLES } from './renderTables';

export interface TableOutput {
  summary: TableSummary;
  output: Required<DataTable>;
  /** What `output.storage` refers to. The caller saves it. */
  file: TableFile;
}

/**
 * The outputs are saved in the run's row, so together they hold
 * only the rows that the previews and one workspace file can use.
 */
export async function buildTableOutputs(
  isolation: Isolation,
  sourceTables: SourceTable[],
  signal: AbortSignal,
): Promise<TableOutput[]> {
  const tableOutputs: TableOutput[] = [];
  let maxTextLength = MAX_WORKSPACE_WRITE_LENGTH;
  for (const [index, sourceTable] of sourceTables.entries()) {
    const { table, unpivotedTables, source } = sourceTable;
    const { name, columns, rowCount } = table;
    const minRowCount = index < MAX_PREVIEW_TABLES ? MAX_PREVIEW_ROWS : 1;
    const firstRows = await isolation.run(
      'readFirstRows',
      { table, minRowCount, maxTextLength },
      { timeoutMs: TASK_TIMEOUT_MS, signal },
    );
    const markdownRows = firstRows.slice(0, MAX_MARKDOWN_ROWS);
    maxTextLength -= measureTextLength(markdownRows);
    // A CSV file holds only the first table, and only if it is complete.
    const canSaveAsCsv = index === 0 && firstRows.length === rowCount;
    const attachmentId = randomUUID();
    tableOutputs.push({
      summary: table,
      output: {
        name,
        columns: columns.map(formatColumnHeader),
        rows: canSaveAsCsv ? firstRows : markdownRows,
        citations: [citeSource(source)],
        storage: { attachmentId, rowCount },
      },
      file: {
        id: attachmentId,
        fileName: source.title,
        tables: [table, ...unpivotedTables],
      },
    });
  }
  return tableOutputs;
}
