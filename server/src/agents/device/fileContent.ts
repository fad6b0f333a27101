import { posix } from 'node:path';
import {
  escapeMarkdown,
  formatCsv,
  MAX_WORKSPACE_WRITE_LENGTH,
  sourceKey,
  type Cell,
  type Citation,
} from '@binnacle/protocol';
import { storable } from '../../db/storable';
import { distinctBy } from '../../evidence/lists';
import { Problem } from '../../problem';
import { countTotalRows, hasAllRows } from '../dataTable';
import type { DataTable, Finding, Output } from '../tool';

export const MAX_MARKDOWN_ROWS = 1000;

function createTooLongProblem(): Problem {
  return new Problem(
    'too_large',
    `That is too long to save. A file can have up to ${MAX_WORKSPACE_WRITE_LENGTH.toLocaleString('en')} characters.`,
  );
}

function formatInline(cell: Cell): string {
  return typeof cell === 'string'
    ? escapeMarkdown(cell.replace(/\s+/g, ' '))
    : String(cell ?? '');
}

function formatTable(table: DataTable): string {
  const { name, columns, rows } = table;
  const totalRowCount = countTotalRows(table);
  const includedRows = rows.slice(0, MAX_MARKDOWN_ROWS);
  const rowRange =
    includedRows.length < totalRowCount
      ? ` (1–${includedRows.length} / ${totalRowCount})`
      : '';
  const lines = [
    columns.map(formatInline),
    columns.map(() => '---'),
    ...includedRows.map(row => row.map(formatInline)),
  ].map(cells => `| ${cells.join(' | ')} |`);
  return [`## ${formatInline(name)}${rowRange}`, '', ...lines].join('\n');
}

function formatFinding(
  { text, citations }: Finding,
  sources: Citation[],
): string {
  const citedKeys = citations.map(sourceKey);
  const marks = sources.map((source, index) =>
    citedKeys.includes(sourceKey(source)) ? `[^${index + 1}]` : '',
  );
  return escapeMarkdown(text) + marks.join('');
}

function formatFootnote({ title, url }: Citation, index: number): string {
  const address = URL.parse(url?.split('#')[0] ?? '');
  return `[^${index + 1}]: ${formatInline(title)}${address ? ` <${address.href}>` : ''}`;
}

function composeMarkdown(text: string, inputs: Output[]): string {
  const findings = distinctBy(
    inputs.flatMap(input => input.findings),
    finding => finding.text,
  );
  const sources = distinctBy(
    findings.flatMap(({ citations }) => citations),
    sourceKey,
  );
  const blocks = [
    text,
    ...findings.map(finding => formatFinding(finding, sources)),
    ...inputs.flatMap(({ tables = [] }) => tables.map(formatTable)),
    ...sources.map(formatFootnote),
  ].filter(Boolean);
  if (blocks.length === 0) {
    throw new Problem(
      'nothing_to_save',
      'There was nothing to save. Ask your question first, then ask to save the answer.',
    );
  }
  return `${blocks.join('\n\n')}\n`;
}

/** Uses the main table of the last input that has one: a forecast, rather than the file behind it. */
function composeCsv(inputs: Output[]): string {
  const table = inputs.findLast(({ tables }) => tables?.length)?.tables?.[0];
  if (!table) {
    throw new Problem(
      'no_table',
      'There is no table to save as CSV. Ask for a .md file instead.',
    );
  }
  if (!hasAllRows(table)) {
    throw createTooLongProblem();
  }
  return formatCsv(table.columns, table.rows);
}

/** Renders `text` and `inputs` in the format that the extension of `path` names. */
export function composeFileContent(
  path: string,
  text: string,
  inputs: Output[],
): string {
  const extension = posix.extname(path).toLowerCase();
  if (!['.md', '.txt', '.csv'].includes(extension)) {
    throw new Problem(
      'unsupported_extension',
      'Give the file a name that ends in .md, .txt or .csv.',
    );
  }
  const content =
    extension === '.csv' ? composeCsv(inputs) : composeMarkdown(text, inputs);
  if (content.length > MAX_WORKSPACE_WRITE_LENGTH) {
    throw createTooLongProblem();
  }
  return storable(content);
}
