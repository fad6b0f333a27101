import { escapeMarkdown } from '@binnacle/protocol';
import type { QueryFailure } from '../../analysis/query';
import { createNoticeTile } from '../noticeTile';
import type { StepResult, Task, Tile } from '../tool';
import { getDisplayName } from './dataset';
import type { Formatter } from './formatter';
import { hasOnlyKnownNumbers, type RenderContext } from './provenance';

/** It has no findings, so nothing is written from it in place of the missing result. */
export function createNoticeResult(title: string, text: string): StepResult {
  return {
    tiles: [createNoticeTile({ key: 'notice', title, text })],
    findings: [],
    summary: title,
  };
}

/** States why each unreadable attachment has no table. */
export function listAttachmentErrors({ attachments }: Task): string[] {
  return attachments
    .filter(({ error, archiveId }) => error && !archiveId)
    .map(({ fileName, error }) => `${fileName}: ${error}`);
}

export function createNoTableResult(
  task: Task,
  { getLabel }: Formatter,
): StepResult {
  return createNoticeResult(
    getLabel('noTable'),
    [...listAttachmentErrors(task), getLabel('noTableText')].join(' '),
  );
}

export function createFailureTile(
  key: string,
  { sql, error, mixedUnits }: QueryFailure,
  { getLabel, formatList }: Formatter,
): Tile {
  return createNoticeTile({
    key,
    title: getLabel('queryFailed'),
    text: mixedUnits
      ? getLabel('mixedUnitsText', { units: formatList(mixedUnits) })
      : getLabel('queryFailedText'),
    method: [
      { label: getLabel('query'), value: sql },
      { label: getLabel('note'), value: error },
    ],
  });
}

/** Shows the model's `reason` for writing no query, and the columns that the user can ask about. */
export function createUnanswerableResult(
  reason: string | null,
  context: RenderContext,
): StepResult {
  const { getLabel, formatList } = context.formatter;
  const sentences = context.dataset.tables.map(table =>
    getLabel('availableColumns', {
      source: getDisplayName(table),
      names: formatList(table.columns.map(({ name }) => name)),
    }),
  );
  if (reason && hasOnlyKnownNumbers(reason, [], context)) {
    sentences.unshift(reason);
  }
  return createNoticeResult(getLabel('unanswerable'), sentences.join(' '));
}

export function formatBulletList(sentences: string[]): string {
  return [...new Set(sentences)]
    .map(sentence => `- ${escapeMarkdown(sentence)}`)
    .join('\n');
}
