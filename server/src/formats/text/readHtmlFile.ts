import type { ParsedContent } from '../fileContent';
import { parseDocument } from '../html/dom';
import { textLines } from '../html/textLines';
import type { ParserInput } from '../parser';
import { tidyTitle } from '../reading';
import { decodeTextFile } from './decodeTextFile';

/** Keeps all visible text. Article extraction would discard parts of a report or an invoice. */
export async function readHtmlFile({
  bytes,
}: ParserInput): Promise<ParsedContent> {
  const document = parseDocument(decodeTextFile(bytes));
  for (const element of document.querySelectorAll(
    'script, style, template, noscript, [hidden]',
  )) {
    element.remove();
  }
  return {
    title: tidyTitle(document.querySelector('title')?.textContent ?? ''),
    parts: [{ text: textLines(document.body).join('\n') }],
    tables: [],
  };
}
