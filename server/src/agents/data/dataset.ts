import type { Citation } from '@binnacle/protocol';
import { extractNumbers } from '../../analysis/extractNumbers';
import type { ColumnProfile } from '../../analysis/profileTables';
import type { QueryScope, QueryTable } from '../../analysis/query';
import type { AttachmentReader } from '../../attachments/attachmentReader';
import type { AttachmentRecord } from '../../attachments/tables';
import { distinctBy } from '../../evidence/lists';
import { createOverlapScorer } from '../../evidence/text/terms';
import type { TableSummary } from '../../formats/fileContent';
import type { Isolation } from '../../isolation/isolation';
import { listTableReferences } from '../dataTable';
import type {
  DataTable,
  Intent,
  StepContext,
  TableReference,
  Task,
} from '../tool';

export interface DataServices {
  attachments: AttachmentReader;
  isolation: Isolation;
}

interface TableOrigin {
  summary: TableSummary;
  /** Undefined for a table from an earlier step. */
  fileName?: string;
  citations: Citation[];
}

interface TableCandidate extends TableOrigin {
  loadParquet(): Promise<Uint8Array>;
}

export interface DatasetTable extends QueryTable, TableOrigin {
  columns: ColumnProfile[];
}

/** The tables that one step may query, the most relevant first. */
export interface Dataset extends QueryScope {
  tables: DatasetTable[];
  /** The display names of tables beyond `MAX_TABLES`. */
  omittedTables: string[];
}

export const TASK_TIMEOUT_MS = 60_000;
const MAX_TABLES = 6;
const MAX_NAME_LENGTH = 40;

export function hasAttachedTables({ attachments }: Task): boolean {
  return attachments.some(({ tables }) => tables.length > 0);
}

export function getDatasetIntent(task: Task): Intent {
  return hasAttachedTables(task) ? { reads: ['files'] } : {};
}

/** The sheet name, unless it only repeats the file name. */
export function getSheetName({
  fileName,
  summary,
}: TableOrigin): string | undefined {
  return fileName?.includes(`${summary.name}.`) ? undefined : summary.name;
}

export function getDisplayName(table: TableOrigin): string {
  return [table.fileName, getSheetName(table)].filter(Boolean).join(' › ');
}

function listStoredTables(
  { attachments }: DataServices,
  file: AttachmentRecord,
  origin: Omit<TableOrigin, 'summary'>,
): TableCandidate[] {
  return file.tables
    .map((summary, index) => ({
      ...origin,
      summary,
      loadParquet: () => attachments.loadParquet(file, index),
    }))
    .sort(
      (a, b) =>
        Number('unpivotedFrom' in b.summary) -
        Number('unpivotedFrom' in a.summary),
    );
}

function listAttachedTables(
  services: DataServices,
  task: Task,
): TableCandidate[] {
  // A file that was sent again supersedes its earlier version.
  const latestPositions = new Map(
    distinctBy(task.attachments, ({ fileName }) => fileName).map(file => [
      file.fileName,
      file.messagePosition,
    ]),
  );
  return task.attachments
    .filter(file => file.messagePosition === latestPositions.get(file.fileName))
    .flatMap(file =>
      listStoredTables(services, file, {
        fileName: file.fileName,
        citations: [],
      }),
    );
}

async function loadReferencedTable(
  services: DataServices,
  { attachmentId, citations }: TableReference,
  userId: string,
): Promise<TableCandidate[]> {
  const file = await services.attachments.loadRecord(userId, attachmentId);
  return listStoredTables(services, file, { citations });
}

async function convertInlineTable(
  { isolation }: DataServices,
  input: DataTable,
  signal: AbortSignal,
): Promise<TableCandidate[]> {
  const tables = await isolation.run('convertTable', input, {
    timeoutMs: TASK_TIMEOUT_MS,
    signal,
  });
  return tables.map(({ parquet, ...summary }) => ({
    summary,
    citations: input.citations ?? [],
    loadParquet: async () => parquet,
  }));
}

async function listInputTables(
  services: DataServices,
  { inputs, task, signal }: StepContext,
): Promise<TableCandidate[]> {
  const inlineTables = inputs
    .flatMap(({ tables = [] }) => tables)
    .filter(({ rows, storage }) => !storage && rows.length > 0)
    .map(input => convertInlineTable(services, input, signal));
  const referencedTables = listTableReferences(inputs).map(reference =>
    loadReferencedTable(services, reference, task.userId),
  );
  return (await Promise.all([...inlineTables, ...referencedTables])).flat();
}

/** Tables named in the question come first. Ties keep their order, so the newest wins. */
function rankTables(
  candidates: TableCandidate[],
  question: string,
  language: string,
): TableCandidate[] {
  const getRelevance = createOverlapScorer(question, language);
  const getScore = ({ fileName, summary }: TableCandidate): number =>
    Number(
      fileName !== undefined &&
        question.toLowerCase().includes(fileName.toLowerCase()),
    ) +
    Math.floor(getRelevance(summary.unpivotedFrom ?? summary.name)) +
    Number(summary.columns.some(({ name }) => getRelevance(name) === 1)) / 2;
  return candidates
    .map(candidate => ({ candidate, score: getScore(candidate) }))
    .sort((a, b) => b.score - a.score)
    .map(({ candidate }) => candidate);
}

function createSqlName(displayName: string, usedNames: Set<string>): string {
  const words = displayName
    .toLowerCase()
    .slice(0, MAX_NAME_LENGTH)
    .match(/[\p{L}\d]+/gu) ?? ['data'];
  let name = words.join('_');
  for (let suffix = 2; usedNames.has(name); suffix++) {
    name = [...words, suffix].join('_');
  }
  usedNames.add(name);
  return name;
}

/** Loads and profiles the tables of the step's inputs and of the conversation's attachments. */
export async function loadDataset(
  services: DataServices,
  question: string,
  step: StepContext,
): Promise<Dataset> {
  const { task, language, signal } = step;
  const candidates = rankTables(
    [
      ...(await listInputTables(services, step)),
      ...listAttachedTables(services, task),
    ],
    question,
    language,
  );
  const usedNames = new Set<string>();
  const tables = await Promise.all(
    candidates.slice(0, MAX_TABLES).map(async ({ loadParquet, ...origin }) => ({
      ...origin,
      name: createSqlName(origin.summary.name, usedNames),
      columns: origin.summary.columns,
      parquet: await loadParquet(),
    })),
  );
  const profiles =
    tables.length > 0
      ? await services.isolation.run(
          'profileTables',
          { tables, question },
          { timeoutMs: TASK_TIMEOUT_MS, signal },
        )
      : [];
  return {
    tables: tables.map((table, index) => ({
      ...table,
      columns: profiles[index] ?? [],
    })),
    omittedTables: candidates.slice(MAX_TABLES).map(getDisplayName),
    userNumbers: [task, ...task.earlier].flatMap(turn =>
      extractNumbers(turn.question, language),
    ),
  };
}
