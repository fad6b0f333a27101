import { decodeText } from '../formats/text/decodeText';

const TEXT_SAMPLE_BYTES = 8000;
const BINARY_SAMPLE_BYTES = 512;
const BYTES_PER_LINE = 16;
/** A control character other than tab and line ends. */
const BINARY_CHARACTER = /[^\P{Cc}\t\r\n\f]/u;

function formatHexDump(bytes: Uint8Array): string {
  const lines: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_LINE) {
    const line = Buffer.from(bytes.subarray(offset, offset + BYTES_PER_LINE));
    const hex = line.toString('hex').replace(/../g, '$& ');
    const ascii = line.toString('latin1').replace(/[^ -~]/g, '.');
    lines.push(`${offset}: ${hex} ${ascii}`);
  }
  return lines.join('\n');
}

/** The isolated task that renders the start of a file for the model, as text or as a hex dump. */
export function sampleFile(bytes: Uint8Array): string {
  const text = decodeText(bytes.subarray(0, TEXT_SAMPLE_BYTES));
  return BINARY_CHARACTER.test(text)
    ? `First bytes (offset: hex ASCII):\n${formatHexDump(bytes.subarray(0, BINARY_SAMPLE_BYTES))}`
    : `Start of the text:\n${text}`;
}
