import { citeSource, idsOf } from '../../evidence/citation';
import type { Source } from '../../evidence/source';
import { cardOf } from '../../evidence/tiles/card';
import type { Piece } from '../../evidence/view';
import type { Table } from '../../formats/fileContent';
import type { Isolation } from '../../isolation/isolation';
import { Problem } from '../../problem';
import { TASK_TIMEOUT_MS } from '../data/dataset';
import { describeTableSize } from '../files/fileCards';
import { loadFileLabels } from '../files/labels';
import type { Finding, StepContext } from '../tool';
import { loadDeviceLabels } from './labels';

export interface SourceTable {
  table: Table;
  source: Source;
}

/** `Output.tables` is stored in the run's row, which every later edit rewrites. */
const MAX_TOTAL_CELLS = 500_000;
const MAX_PREVIEW_ROWS = 50;
const MAX_PREVIEW_TABLES = 6;

/** Previews `sourceTables`, and outputs all of their rows for later steps. */
export async function renderTables(
  isolation: Isolation,
  sourceTables: SourceTable[],
  { task, language, model, signal }: StepContext,
): Promise<Piece[]> {
  const getLabel = await loadDeviceLabels(language, model);
  const getFileLabel = await loadFileLabels(language, model);
  const cellCount = sourceTables.reduce(
    (sum, { table }) => sum + table.rowCount * table.columns.length,
    0,
  );
  if (cellCount > MAX_TOTAL_CELLS) {
    throw new Problem('too_large', getLabel('tooManyCells'));
  }

  const findings: Finding[] = [];
  const pieces: Piece[] = [];
  for (const [index, { table, source }] of sourceTables.entries()) {
    const { name, columns, rows } = await isolation.run(
      'readTableRows',
      table,
      {
        deadlineMs: TASK_TIMEOUT_MS,
        signal,
      },
    );
    const citations = [citeSource(source)];
    const payload = {
      title: name,
      columns,
      rows: rows.slice(0, MAX_PREVIEW_ROWS),
      citations: idsOf(citations),
      caption:
        rows.length > MAX_PREVIEW_ROWS
          ? getLabel('partial', {
              shownCount: MAX_PREVIEW_ROWS,
              totalCount: rows.length.toLocaleString(task.locale),
            })
          : undefined,
    };
    findings.push({
      text: describeTableSize(table, task.locale, getFileLabel),
      citations,
    });
    pieces.push({
      tiles:
        index < MAX_PREVIEW_TABLES
          ? [
              {
                key: `table-${index}`,
                type: 'table',
                section: 'detail',
                payload,
              },
            ]
          : [],
      tables: [{ name, columns, rows, citations }],
    });
  }
  const overview = cardOf(findings, {
    key: 'tables',
    section: 'detail',
    title: getFileLabel('tables'),
    asList: findings.length > 1,
  });
  return [...overview, ...pieces];
}
