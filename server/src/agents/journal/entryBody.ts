import {
  MAX_ENTRY_BODY_LENGTH,
  MAX_ENTRY_TITLE_LENGTH,
} from '@binnacle/protocol';
import { storable } from '../../db/storable';
import { hasAllRows } from '../dataTable';
import type { DataTable, Output } from '../tool';
import type { JournalLabels } from './labels';

interface EntryBody {
  body: string;
  isTruncated: boolean;
}

function formatTable({ name, columns, rows }: DataTable): string {
  return [name, ...[columns, ...rows].map(row => row.join(' | '))].join('\n');
}

function formatSources(inputs: Output[], getLabel: JournalLabels): string {
  const lines = inputs
    .flatMap(({ findings }) => findings.flatMap(({ citations }) => citations))
    .map(({ title, url }) => (url ? `${title}: ${url.split('#')[0]}` : title));
  return lines.length > 0
    ? [getLabel('sources'), ...new Set(lines)].join('\n')
    : '';
}

/** The title of the first source that `inputs` cite, or an empty string. */
export function getSourceTitle(inputs: Output[]): string {
  const title = inputs[0]?.findings[0]?.citations[0]?.title ?? '';
  return storable(title.slice(0, MAX_ENTRY_TITLE_LENGTH));
}

/** Plain text: `text`, then the findings, sources and tables of `inputs`, copied unchanged. */
export function composeEntryBody(
  text: string,
  inputs: Output[],
  getLabel: JournalLabels,
): EntryBody {
  const tables = inputs.flatMap(input => input.tables ?? []);
  const paragraphs = [
    text,
    ...inputs.flatMap(({ findings }) => findings.map(finding => finding.text)),
    formatSources(inputs, getLabel),
    ...tables.map(formatTable),
  ];
  const fullText = [...new Set(paragraphs)].filter(Boolean).join('\n\n');
  return {
    body: storable(fullText.slice(0, MAX_ENTRY_BODY_LENGTH)),
    isTruncated:
      fullText.length > MAX_ENTRY_BODY_LENGTH || !tables.every(hasAllRows),
  };
}
