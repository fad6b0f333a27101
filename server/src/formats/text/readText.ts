import { createCsvGrid } from '../csv/csvGrid';
import { detectUniformDelimiter } from '../csv/delimiter';
import type { ParsedContent } from '../fileContent';
import type { ParserInput } from '../parser';
import { normalizeLines } from '../reading';
import { buildTables } from '../table/buildTables';
import { decodeTextFile } from './decodeTextFile';

/** A line break after a long line and before a lower-case letter is a hard wrap. */
const HARD_WRAP = /\n(?<=[^\n]{50}\n)(?= *\p{Ll})/gu;

export async function readText({
  baseName,
  bytes,
}: ParserInput): Promise<ParsedContent> {
  const text = decodeTextFile(bytes);
  // Spreadsheet programs save delimited tables as .txt too.
  const delimiter = detectUniformDelimiter(text);
  if (delimiter) {
    const { tables } = await buildTables(
      baseName,
      createCsvGrid(text, delimiter),
    );
    return { parts: [{ text: normalizeLines(text) }], tables };
  }
  return {
    parts: [{ text: normalizeLines(text.replace(HARD_WRAP, ' ')) }],
    tables: [],
  };
}
