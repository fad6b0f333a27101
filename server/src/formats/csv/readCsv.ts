import type { ParsedContent } from '../fileContent';
import type { ParserInput } from '../parser';
import { buildTables } from '../table/buildTables';
import { decodeTextFile } from '../text/decodeTextFile';
import { createCsvGrid } from './csvGrid';
import { detectDelimiter } from './delimiter';

/** Excel's optional first line. Its line break is kept, so that row numbers match the file. */
const DELIMITER_DECLARATION = /^"?sep=([^"\n])"?(?=\r?\n)/i;
/** Excludes the escaped quote in `"a, ""b"""`. */
const PADDED_QUOTE = /[,;|] +"(?!"[^\s",;|])/;
const PADDED_QUOTED_FIELD = /(?<=^|[\n,;|\t]) *("[^"]*(?:""[^"]*)*")/g;

export function readCsv({
  baseName,
  bytes,
}: ParserInput): Promise<ParsedContent> {
  const text = decodeTextFile(bytes);
  const [declaration = '', declaredDelimiter] =
    DELIMITER_DECLARATION.exec(text) ?? [];
  const body = trimQuotedFields(text.slice(declaration.length));
  const delimiter = declaredDelimiter ?? detectDelimiter(body);
  // Spreadsheets write semicolons in the locales that use a decimal comma.
  return buildTables(
    baseName,
    createCsvGrid(body, delimiter),
    delimiter === ';' ? 'alternate' : 'primary',
  );
}

/** Papa Parse treats a quote as literal text if a space precedes it, as in `a, "b, c"`. */
function trimQuotedFields(text: string): string {
  return PADDED_QUOTE.test(text)
    ? text.replace(PADDED_QUOTED_FIELD, '$1')
    : text;
}
