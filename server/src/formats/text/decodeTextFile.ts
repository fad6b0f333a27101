import { createDamagedProblem } from '../problems';
import { decodeText } from './decodeText';

const CONTROL_CHARACTER = /[^\P{Cc}\s]/gu;
const SAMPLE_LENGTH = 8192;
/** Random bytes have about twice this ratio. */
const MAX_CONTROL_RATIO = 0.05;

/** Returns the text with LF or CRLF line ends. Throws a Problem if the content is binary. */
export function decodeTextFile(bytes: Uint8Array): string {
  const text = decodeText(bytes);
  if (isBinary(text)) {
    throw createDamagedProblem('file');
  }
  return text.replace(/\r\r\n|\r(?!\n)/g, '\n');
}

export function isBinary(text: string): boolean {
  const sample = text.slice(0, SAMPLE_LENGTH);
  return (
    (sample.match(CONTROL_CHARACTER)?.length ?? 0) >
    sample.length * MAX_CONTROL_RATIO
  );
}
