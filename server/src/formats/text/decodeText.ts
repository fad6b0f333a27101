import chardet from 'chardet';
import { decodeBuffer } from 'encoding-sniffer';

const EXCERPT_BYTES = 2048;
const SAMPLE_BYTES = 16_384;

export function decodeText(bytes: Uint8Array): string {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  return decodeBuffer(buffer, {
    transportLayerEncodingLabel: chardet.detect(getSample(buffer)) ?? undefined,
  });
}

/** chardet's confidence grows with the number of non-ASCII characters, so the sample repeats the first lines that have any. */
function getSample(buffer: Buffer): Buffer {
  const start = Math.max(
    buffer.findIndex(byte => byte > 0x7f),
    0,
  );
  const end = buffer.indexOf('\n', start + EXCERPT_BYTES);
  const excerpt = buffer.toString('latin1', start, end < 0 ? undefined : end);
  return Buffer.alloc(SAMPLE_BYTES, excerpt, 'latin1');
}
