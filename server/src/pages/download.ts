import { setMaxListeners } from 'node:events';
import type { Response } from 'undici';
import { Problem } from '../problem';
import { createGuardedAgent } from './guardedAgent';
import { pageProblem, statusProblem } from './problems';
import { readBody, request } from './request';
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

const DEADLINE_MS = 20_000;
const MIB = 1024 * 1024;
const MAX_BYTES = { html: 4 * MIB, text: MIB, pdf: 25 * MIB };

export function createDownloader(allow: readonly string[]): Downloader {
  const checkRobots = createRobotsCheck();

  return async (url, signal) => {
    const visit = new AbortController();
    setMaxListeners(0, visit.signal);
    const agent = createGuardedAgent(allow, visit.signal);
    function hangUp(): void {
      agent.destroy(() => {});
      visit.abort();
    }
    const deadline = setTimeout(hangUp, DEADLINE_MS);
    signal.addEventListener('abort', hangUp);
    try {
      signal.throwIfAborted();
      const response = await request(url, agent, hop =>
        checkRobots(hop, agent),
      );
      return await receive(response);
    } catch (error) {
      throw signal.aborted || visit.signal.aborted
        ? pageProblem('page_slow')
        : explain(error);
    } finally {
      clearTimeout(deadline);
      signal.removeEventListener('abort', hangUp);
      hangUp();
    }
  };
}

async function receive(response: Response): Promise<Download> {
  if (!response.ok) {
    throw statusProblem(response.status);
  }
  const type = response.headers.get('content-type') ?? 'text/html';
  const format = formatOf(type);
  const body = await readBody(response, MAX_BYTES[format]);
  if (format === 'pdf' && !body.bytes.subarray(0, 1024).includes('%PDF-')) {
    throw pageProblem('page_format');
  }
  if (format === 'pdf' && body.truncated) {
    throw pageProblem('page_large');
  }
  const charset = /charset="?([\w-]+)/i.exec(type)?.[1];
  return { url: new URL(response.url), format, charset, ...body };
}

function formatOf(type: string): Format {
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

function explain(error: unknown): Problem {
  const causes = [error, error instanceof Error && error.cause];
  return (
    causes.find(cause => cause instanceof Problem) ??
    pageProblem('page_unreachable')
  );
}
