import { setMaxListeners } from 'node:events';
import { createHttpClient } from '../http/httpClient';
import { readBytes } from '../http/responseBody';
import { Problem } from '../problem';
import { pageProblem, statusProblem } from './problems';
import { requestPage, type PageResponse } from './request';
import { createRobotsCheck } from './robots';

type Format = 'html' | 'text' | 'pdf';

export interface Download {
  /** Where the redirects ended. */
  url: URL;
  format: Format;
  charset?: string;
  bytes: Uint8Array;
  truncated: boolean;
}

/** Rejects with a Problem. An abort counts as the site being too slow. */
export type Downloader = (url: URL, signal: AbortSignal) => Promise<Download>;

const DOWNLOAD_TIMEOUT_MS = 20_000;
const MIB = 1024 * 1024;
const MAX_BYTES = { html: 4 * MIB, text: MIB, pdf: 25 * MIB };

export function createDownloader(allow: readonly string[]): Downloader {
  const checkRobots = createRobotsCheck();
  const sendRequest = createHttpClient();

  return async (url, signal) => {
    const controller = new AbortController();
    setMaxListeners(0, controller.signal);
    const closeSockets = (): void => controller.abort();
    const timeout = setTimeout(closeSockets, DOWNLOAD_TIMEOUT_MS);
    signal.addEventListener('abort', closeSockets);
    try {
      signal.throwIfAborted();
      const scope = { allow, sendRequest, signal: controller.signal };
      return await readResponse(await requestPage(url, scope, checkRobots));
    } catch (error) {
      if (signal.aborted || controller.signal.aborted) {
        throw pageProblem('page_slow');
      }
      closeSockets();
      throw error instanceof Problem ? error : pageProblem('page_unreachable');
    } finally {
      clearTimeout(timeout);
      signal.removeEventListener('abort', closeSockets);
    }
  };
}

async function readResponse(response: PageResponse): Promise<Download> {
  if (response.status >= 300) {
    throw statusProblem(response.status);
  }
  const type = response.headers['content-type'] ?? 'text/html';
  const format = getFormat(type);
  const body = await readBytes(response.body, MAX_BYTES[format]);
  if (format === 'pdf' && !body.bytes.subarray(0, 1024).includes('%PDF-')) {
    throw pageProblem('page_format');
  }
  if (format === 'pdf' && body.truncated) {
    throw pageProblem('page_large');
  }
  const charset = /charset="?([\w-]+)/i.exec(type)?.[1];
  const url = new URL(response.url);
  url.hash = '';
  return { url, format, charset, ...body };
}

function getFormat(type: string): Format {
  if (/^(text\/html|application\/xhtml)/i.test(type)) {
    return 'html';
  }
  if (/^text\/(plain|markdown|csv)/i.test(type)) {
    return 'text';
  }
  // Download links often call a PDF a mere stream of bytes.
  if (/^\w+\/(pdf|x-pdf|octet-stream)/i.test(type)) {
    return 'pdf';
  }
  throw pageProblem('page_format');
}
