import { idsOf } from '../../evidence/citation';
import { cardOf } from '../../evidence/tiles/card';
import type { Piece } from '../../evidence/view';
import { describeTableSize } from '../files/fileCards';
import { loadFileLabels } from '../files/labels';
import type { StepContext, Tile } from '../tool';
import { loadDeviceLabels } from './labels';
import type { TableOutput } from './buildTableOutputs';

export const MAX_PREVIEW_ROWS = 50;
export const MAX_PREVIEW_TABLES = 6;

/** Previews `tableOutputs`, and passes them to later steps. */
export async function renderTables(
  tableOutputs: TableOutput[],
  { task, language, model }: StepContext,
): Promise<Piece[]> {
  const getLabel = await loadDeviceLabels(language, model);
  const getFileLabel = await loadFileLabels(language, model);

  function renderPreview({ output }: TableOutput, index: number): Tile {
    const { name, columns, rows, citations, storage } = output;
    const payload = {
      title: name,
      columns,
      rows: rows.slice(0, MAX_PREVIEW_ROWS),
      citations: idsOf(citations),
      caption:
        storage.rowCount > MAX_PREVIEW_ROWS
          ? getLabel('partial', {
              shownCount: MAX_PREVIEW_ROWS,
              totalCount: storage.rowCount.toLocaleString(task.locale),
            })
          : undefined,
    };
    return { key: `table-${index}`, type: 'table', section: 'detail', payload };
  }

  const findings = tableOutputs.map(({ summary, output }) => ({
    text: describeTableSize(summary, task.locale, getFileLabel),
    citations: output.citations,
  }));
  const overview = cardOf(findings, {
    key: 'tables',
    section: 'detail',
    title: getFileLabel('tables'),
    asList: findings.length > 1,
  });
  return [
    ...overview,
    {
      tiles: tableOutputs.slice(0, MAX_PREVIEW_TABLES).map(renderPreview),
      tables: tableOutputs.map(({ output }) => output),
    },
  ];
}
