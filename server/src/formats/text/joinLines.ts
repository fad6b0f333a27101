import type { Reading } from '../reading';

/** Larger data sets are queried as tables, not searched as text. */
const MAX_TEXT_LENGTH = 1_000_000;

/** Joins the lines of a data set into searchable text, truncated at `MAX_TEXT_LENGTH`. */
export function joinLines(lines: Iterable<string>): Reading {
  const includedLines: string[] = [];
  let length = 0;
  for (const line of lines) {
    if (length > MAX_TEXT_LENGTH) {
      return { parts: [{ text: includedLines.join('\n') }], truncated: true };
    }
    includedLines.push(line);
    length += line.length + 1;
  }
  return { parts: [{ text: includedLines.join('\n') }] };
}
