import type { IncomingMessage } from 'node:http';
import { pipeline, type Readable, type Transform } from 'node:stream';
import { constants, createBrotliDecompress, createUnzip } from 'node:zlib';
import { webAddress } from './addressRules';
import { sendGuardedRequest, type RequestScope } from './guardedRequest';
import { pageProblem } from './problems';

export interface PageResponse {
  /** The address after redirects. */
  url: URL;
  status: number;
  contentType?: string;
  /** `maxBytes` counts decompressed bytes. The socket is closed once it is exceeded. */
  readBody(maxBytes: number): Promise<ResponseBody>;
}

interface ResponseBody {
  bytes: Buffer;
  truncated: boolean;
}

const MAX_REDIRECTS = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
// As in browsers, a compressed body may be empty or lack its trailer.
const ZLIB_OPTIONS = { finishFlush: constants.Z_SYNC_FLUSH };
const BROTLI_OPTIONS = { finishFlush: constants.BROTLI_OPERATION_FLUSH };
const DECOMPRESSORS = new Map<string | undefined, () => Transform>([
  ['gzip', () => createUnzip(ZLIB_OPTIONS)],
  ['deflate', () => createUnzip(ZLIB_OPTIONS)],
  ['br', () => createBrotliDecompress(BROTLI_OPTIONS)],
]);

function decompressBody(message: IncomingMessage): Readable {
  const encoding = message.headers['content-encoding']?.toLowerCase();
  const decompressor = DECOMPRESSORS.get(encoding)?.();
  // pipeline() also destroys the decompressor with any error, so the reader receives it.
  return decompressor ? pipeline(message, decompressor, () => {}) : message;
}

async function readBody(
  message: IncomingMessage,
  maxBytes: number,
  signal: AbortSignal,
): Promise<ResponseBody> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of decompressBody(message)) {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      break;
    }
  }
  // Closes the socket if bytes remain, such as any after a compressed stream's end.
  message.destroy();
  // An abort looks like a normal end for a body that is delimited by connection close.
  signal.throwIfAborted();
  return {
    bytes: Buffer.concat(chunks, Math.min(byteCount, maxBytes)),
    truncated: byteCount > maxBytes,
  };
}

/** Follows redirects. `checkUrl` may reject each address before it is requested. */
export async function requestPage(
  startUrl: URL,
  scope: RequestScope,
  checkUrl?: (url: URL, scope: RequestScope) => Promise<void>,
): Promise<PageResponse> {
  let url = startUrl;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECTS; redirectCount++) {
    await checkUrl?.(url, scope);
    const message = await sendGuardedRequest(url, scope);
    const { statusCode: status, headers } = message;
    if (!headers.location || !REDIRECT_STATUSES.includes(status)) {
      return {
        url,
        status,
        contentType: headers['content-type'],
        readBody: maxBytes => readBody(message, maxBytes, scope.signal),
      };
    }
    message.destroy();
    // Node decodes headers as Latin-1, but servers send unescaped UTF-8 in Location.
    const location = Buffer.from(headers.location, 'latin1').toString();
    const nextUrl = webAddress(location, url);
    if (!nextUrl) {
      throw pageProblem('page_address');
    }
    url = nextUrl;
  }
  throw pageProblem('page_redirects');
}
