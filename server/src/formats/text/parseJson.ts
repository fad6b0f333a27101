import { Problem } from '../../problem';

export type Scalar = string | number | boolean | null;
export type Container = Json[] | { [key: string]: Json };
export type Json = Scalar | Container;

const STRING_OR_NUMBER = /"[^"\\]*(?:\\.[^"\\]*)*"?|-?\d[\d.eE+-]*/g;
const LONG_INTEGER = /^\d{16,}$/;

/** `lineOffset` is the number of lines before `text`, for the error message. */
export function parseJson(text: string, lineOffset = 0): Json {
  const source = /\d{16}/.test(text)
    ? text.replace(STRING_OR_NUMBER, quoteLongInteger)
    : text;
  try {
    return JSON.parse(source);
  } catch (error) {
    const lineNumber = findErrorLine(source, error);
    const location = lineNumber ? ` at line ${lineOffset + lineNumber}` : '';
    throw new Problem(
      'file_damaged',
      `The file is damaged${location}: it isn’t valid JSON. Look for comments, extra commas or a missing end.`,
    );
  }
}

export function parseJsonLines(text: string): Json[] {
  return text
    .split('\n')
    .flatMap((line, index) => (line.trim() ? [parseJson(line, index)] : []));
}

/** A double would round 64-bit ids. */
function quoteLongInteger(token: string): string {
  return LONG_INTEGER.test(token) ? `"${token}"` : token;
}

/** V8 reports a position for only some syntax errors. */
function findErrorLine(source: string, error: unknown): number | undefined {
  const position = /at position (\d+)/.exec(String(error))?.[1];
  if (position) {
    return source.slice(0, Number(position)).split('\n').length;
  }
  return source.includes('\n') ? undefined : 1;
}
