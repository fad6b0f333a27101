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
    // An incomplete table can't be saved as CSV, which leaves Markdown.
    const rows =
      firstRows.length < rowCount
        ? firstRows.slice(0, MAX_MARKDOWN_ROWS)
        : firstRows;
    maxTextLength -= measureTextLength(rows);
    const attachmentId = randomUUID();
    tableOutputs.push({
      summary: table,
      output: {
        name,
        columns: columns.map(formatColumnHeader),
        rows,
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
