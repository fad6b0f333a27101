import type { IncomingMessage } from 'node:http';
import { pipeline, type Readable, type Transform } from 'node:stream';
import { constants, createBrotliDecompress, createUnzip } from 'node:zlib';

/** Far above any search, weather or error reply. */
const MAX_TEXT_BYTES = 8 * 1024 * 1024;
// As in browsers, a compressed body may be empty or lack its trailer.
const ZLIB_OPTIONS = { finishFlush: constants.Z_SYNC_FLUSH };
const BROTLI_OPTIONS = { finishFlush: constants.BROTLI_OPERATION_FLUSH };
const DECOMPRESSORS = new Map<string | undefined, () => Transform>([
  ['gzip', () => createUnzip(ZLIB_OPTIONS)],
  ['deflate', () => createUnzip(ZLIB_OPTIONS)],
  ['br', () => createBrotliDecompress(BROTLI_OPTIONS)],
]);

export function decompressBody(message: IncomingMessage): Readable {
  const encoding = message.headers['content-encoding']?.toLowerCase();
  const decompressor = DECOMPRESSORS.get(encoding)?.();
  // pipeline() destroys each stream with the other, so the reader receives any error.
  return decompressor ? pipeline(message, decompressor, () => {}) : message;
}

/** Destroys `body`, which closes its socket, once `maxBytes` is exceeded. */
export async function readBytes(
  body: Readable,
  maxBytes: number,
): Promise<{ bytes: Buffer; truncated: boolean }> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      break;
    }
  }
  return {
    bytes: Buffer.concat(chunks, Math.min(byteCount, maxBytes)),
    truncated: byteCount > maxBytes,
  };
}

/** Decodes the first `maxBytes` of `body` as UTF-8. */
export async function readText(
  body: Readable,
  maxBytes: number = MAX_TEXT_BYTES,
): Promise<string> {
  const { bytes } = await readBytes(body, maxBytes);
  return new TextDecoder().decode(bytes);
}
