import * as z from 'zod';
import type { ParsedContent } from '../formats/fileContent';
import { normalizeLines, oneLine } from '../formats/reading';
import { buildTables } from '../formats/table/buildTables';
import { decodeText } from '../formats/text/decodeText';
import { truncateParts } from '../formats/text/truncateParts';
import {
  createHandlerProblem,
  evaluateHandler,
  type SandboxInput,
} from './sandbox';

const MAX_TABLES = 20;
const MAX_COLUMNS = 200;
const MAX_TEXT_LENGTH = 2_000_000;

const cellSchema = z.union([z.string(), z.number(), z.boolean(), z.null()]);
const tableSchema = z.object({
  name: z.string().max(100),
  rows: z.array(z.record(z.string().max(100), cellSchema)),
});
const outputSchema = z.object({
  text: z.string().nullish(),
  tables: z.array(tableSchema).max(MAX_TABLES).nullish(),
});

function parseOutput(value: unknown): z.infer<typeof outputSchema> {
  const { data, error } = outputSchema.safeParse(value);
  if (error) {
    const [issue] = error.issues;
    const path = ['result', ...(issue?.path ?? [])].join('.').slice(0, 100);
    throw createHandlerProblem(
      `Its result had the wrong shape (${path}: ${issue?.message}).`,
    );
  }
  return data;
}

function convertTable({
  name,
  rows,
}: z.infer<typeof tableSchema>): Promise<ParsedContent> {
  const header = [...new Set(rows.flatMap(row => Object.keys(row)))];
  if (header.length > MAX_COLUMNS) {
    throw createHandlerProblem(
      `It made a table with more than ${MAX_COLUMNS} columns.`,
    );
  }
  const cells = rows.map(row =>
    header.map(column => (Object.hasOwn(row, column) ? row[column] : null)),
  );
  return buildTables(oneLine(name), [header, ...cells]);
}

/** The isolated task that runs handler `code` on a file and validates its output. */
export async function executeHandler(
  input: Omit<SandboxInput, 'text'>,
): Promise<ParsedContent> {
  // QuickJS receives a C string, which would end at the first NUL.
  const fileText = decodeText(input.bytes).replaceAll('\0', ' ');
  const output = parseOutput(
    await evaluateHandler({ ...input, text: fileText }),
  );
  const converted: ParsedContent[] = [];
  for (const table of output.tables?.filter(({ rows }) => rows.length > 0) ??
    []) {
    converted.push(await convertTable(table));
  }

  const tableTexts = converted.flatMap(({ parts }) =>
    parts.map(part => part.text),
  );
  const text = normalizeLines([output.text ?? '', ...tableTexts].join('\n'));
  if (text === '') {
    throw createHandlerProblem('It found no text and no rows in the file.');
  }
  const content = {
    parts: [{ text }],
    truncated: converted.some(({ truncated }) => truncated),
    tables: converted.flatMap(({ tables }) => tables),
  };
  return truncateParts(content, MAX_TEXT_LENGTH);
}
