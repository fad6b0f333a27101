import type { ParsedContent, Table } from '../fileContent';
import type { ParserInput } from '../parser';
import { buildTables } from '../table/buildTables';
import type { Grid, RawCell } from '../table/grid';
import { MAX_COLUMNS } from '../table/tableProfile';
import { oneLine } from '../reading';
import { Problem } from '../../problem';
import { decodeTextFile } from './decodeTextFile';
import { joinLines } from './joinLines';
import {
  parseJson,
  parseJsonLines,
  type Container,
  type Json,
  type Scalar,
} from './parseJson';

const MAX_DEPTH = 100;
const MAX_TABLES = 20;

/** Reads JSON or JSON Lines. Each array of records also becomes a table. */
export async function readJson({
  baseName,
  format,
  bytes,
}: ParserInput): Promise<ParsedContent> {
  const text = decodeTextFile(bytes);
  if (!text.trim()) {
    return { parts: [], tables: [] };
  }
  const root = format === 'json' ? parseJson(text) : parseJsonLines(text);
  const arrays = findRecordArrays(root).sort(
    (left, right) => right.records.length - left.records.length,
  );
  const tables: Table[] = [];
  for (const { path, records } of arrays.slice(0, MAX_TABLES)) {
    const content = await buildTables(
      oneLine(path.join('.')) || baseName,
      createRecordGrid(records),
    );
    tables.push(...content.tables);
  }
  if (arrays.length > MAX_TABLES) {
    tables[0]?.notes.push(
      `The file holds ${arrays.length} lists. Only the ${MAX_TABLES} longest were read as tables.`,
    );
  }
  return { ...joinLines(iterateLines(root)), tables };
}

function isContainer(value: Json): value is Container {
  return typeof value === 'object' && value !== null;
}

function isRecordArray(value: Json): value is Container[] {
  return Array.isArray(value) && value.length > 0 && value.every(isContainer);
}

function extendPath(path: string[], key: string): string[] {
  if (path.length === MAX_DEPTH) {
    throw new Problem(
      'too_deep',
      'The JSON file is nested too deeply to read.',
    );
  }
  return [...path, key];
}

function findRecordArrays(
  value: Json,
  path: string[] = [],
): { path: string[]; records: Container[] }[] {
  if (isRecordArray(value)) {
    return [{ path, records: value }];
  }
  return isContainer(value)
    ? Object.entries(value).flatMap(([key, child]) =>
        findRecordArrays(child, extendPath(path, key)),
      )
    : [];
}

/** Returns each scalar below `value` by its dotted path. */
function flattenValue(
  value: Json,
  path: string[] = [],
  fields = new Map<string, Scalar>(),
): Map<string, Scalar> {
  if (!isContainer(value)) {
    return fields.set(path.join('.'), value);
  }
  for (const [key, child] of Object.entries(value)) {
    flattenValue(
      Array.isArray(child) ? formatArray(child, extendPath(path, key)) : child,
      extendPath(path, key),
      fields,
    );
  }
  return fields;
}

function formatArray(items: Json[], path: string[]): string {
  return items
    .map(item => (isContainer(item) ? `(${formatRecord(item, path)})` : item))
    .join(', ');
}

function formatRecord(record: Json, path: string[]): string {
  return [...flattenValue(record, path)]
    .map(([key, value]) => (key ? `${key}: ${value}` : value))
    .join('; ');
}

/** Returns an empty grid if the records have too many distinct keys to be a table. */
function createRecordGrid(records: Container[]): Grid {
  const keySet = new Set<string>();
  for (const record of records) {
    flattenValue(record).forEach((_, key) => keySet.add(key));
  }
  const keys = [...keySet];
  if (keys.length > MAX_COLUMNS) {
    return [];
  }
  const rows = records.map((record): RawCell[] => {
    const fields = flattenValue(record);
    return keys.map(key => fields.get(key));
  });
  return records.every(Array.isArray) ? rows : [keys, ...rows];
}

/** Yields one line for each array element, and for each scalar outside an array. */
function* iterateLines(value: Json, path: string[] = []): Generator<string> {
  if (isContainer(value) && !Array.isArray(value)) {
    for (const [key, child] of Object.entries(value)) {
      yield* iterateLines(child, extendPath(path, key));
    }
    return;
  }
  for (const item of Array.isArray(value) ? value : [value]) {
    yield oneLine(formatRecord(item, path));
  }
}
