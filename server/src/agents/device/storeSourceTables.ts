import { MAX_WORKSPACE_WRITE_LENGTH } from '@binnacle/protocol';
import { formatColumnHeader } from '../../analysis/columnUnits';
import { citeSource } from '../../evidence/citation';
import type { TableSummary } from '../../formats/fileContent';
import type { Isolation } from '../../isolation/isolation';
import type { TableStore } from '../../workspace/tableStore';
import { TASK_TIMEOUT_MS } from '../data/dataset';
import { measureTextLength } from '../dataTable';
import type { DataTable, StepContext } from '../tool';
import type { SourceTable } from './collectContents';
import { MAX_MARKDOWN_ROWS } from './fileContent';
import { MAX_PREVIEW_ROWS, MAX_PREVIEW_TABLES } from './renderTables';

export interface TableServices {
  isolation: Isolation;
  storeTables: TableStore;
}

export interface StoredTable {
  summary: TableSummary;
  output: Required<DataTable>;
}

/**
 * Stores each table for the data agent. The outputs are saved in the run's row, so together
 * they hold only the rows that the previews and one workspace file can use.
 */
export async function storeSourceTables(
  { isolation, storeTables }: TableServices,
  runId: string,
  sourceTables: SourceTable[],
  { task, signal }: StepContext,
): Promise<StoredTable[]> {
  const storedTables: StoredTable[] = [];
  let maxTextLength = MAX_WORKSPACE_WRITE_LENGTH;
  for (const [index, sourceTable] of sourceTables.entries()) {
    const { table, unpivotedTables, source } = sourceTable;
    const { name, columns, rowCount } = table;
    const minRowCount = index < MAX_PREVIEW_TABLES ? MAX_PREVIEW_ROWS : 1;
    const [firstRows, attachmentId] = await Promise.all([
      isolation.run(
        'readFirstRows',
        { table, minRowCount, maxTextLength },
        { timeoutMs: TASK_TIMEOUT_MS, signal },
      ),
      storeTables({
        userId: task.userId,
        runId,
        fileName: source.title,
        tables: [table, ...unpivotedTables],
      }),
    ]);
    // An incomplete table can't be saved as CSV, which leaves Markdown.
    const rows =
      firstRows.length < rowCount
        ? firstRows.slice(0, MAX_MARKDOWN_ROWS)
        : firstRows;
    maxTextLength -= measureTextLength(rows);
    storedTables.push({
      summary: table,
      output: {
        name,
        columns: columns.map(formatColumnHeader),
        rows,
        citations: [citeSource(source)],
        storage: { attachmentId, rowCount },
      },
    });
  }
  return storedTables;
}
