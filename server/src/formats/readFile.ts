import { parse } from 'node:path';
import Papa from 'papaparse';
import type { FileInput, FileResult } from './fileContent';
import { buildTables } from './table/buildTables';

/** Throws a Problem for a locked, damaged or empty file. */
export async function readFile({
  fileName,
  bytes,
}: FileInput): Promise<FileResult> {
  const { name, ext } = parse(fileName);
  const text = new TextDecoder().decode(bytes);
  if (ext === '.csv') {
    const { data } = Papa.parse<string[]>(text, { skipEmptyLines: true });
    return {
      status: 'ready',
      mimeType: 'text/csv',
      ...(await buildTables(name, data)),
    };
  }
  if (ext === '.txt' || ext === '.md') {
    return {
      status: 'ready',
      mimeType: 'text/plain',
      parts: [{ text }],
      tables: [],
    };
  }
  return { status: 'unsupported', mimeType: `application/x-${ext.slice(1)}` };
}
