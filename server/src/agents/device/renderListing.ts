import type { DirectoryListing } from '@binnacle/protocol';
import { cardOf } from '../../evidence/tiles/card';
import { ANSWER_SLOT, joinPieces } from '../../evidence/view';
import type { StepContext, StepResult } from '../tool';
import { loadDeviceLabels } from './labels';

export async function renderListing(
  path: string,
  { entries, totalCount }: DirectoryListing,
  { language, model }: StepContext,
): Promise<StepResult> {
  const getLabel = await loadDeviceLabels(language, model);
  const title = path || getLabel('workspace');
  if (entries.length === 0) {
    const finding = { text: getLabel('emptyFolder'), citations: [] };
    return joinPieces(cardOf([finding], { ...ANSWER_SLOT, title }), []);
  }
  const columns = [getLabel('name'), getLabel('type'), getLabel('size')];
  const rows = entries.map(({ name, type, sizeBytes }) => [
    name,
    getLabel(type),
    type === 'file' ? sizeBytes : null,
  ]);
  const isComplete = entries.length === totalCount;
  const caption = isComplete
    ? undefined
    : getLabel('partial', { shownCount: entries.length, totalCount });
  const text = getLabel('listed', { path: title, count: totalCount });
  const payload = { title, columns, rows, caption };
  return {
    tiles: [{ key: 'listing', type: 'table', section: 'data', payload }],
    findings: [{ text, citations: [] }],
    // Totals computed from a partial table would be wrong.
    tables: isComplete ? [{ name: title, columns, rows }] : [],
  };
}
