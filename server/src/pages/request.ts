import { fetch, type Agent, type Response } from 'undici';
import { webAddress } from './addressRules';
import { pageProblem } from './problems';

export const ROBOT_NAME = 'Binnacle';

const HEADERS = {
  'user-agent': `Mozilla/5.0 (compatible; ${ROBOT_NAME}/1.0)`,
  accept: 'text/html,application/xhtml+xml,application/pdf;q=0.9,*/*;q=0.5',
};
const MAX_REDIRECTS = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/** Follows redirects, and lets `vet` refuse each address before it is fetched. */
export async function request(
  start: URL,
  dispatcher: Agent,
  vet?: (url: URL) => Promise<void>,
): Promise<Response> {
  let url = start;
  for (let hops = 0; hops <= MAX_REDIRECTS; hops++) {
    await vet?.(url);
    const response = await fetch(url, {
      dispatcher,
      headers: HEADERS,
      redirect: 'manual',
    });
    const location = response.headers.get('location');
    if (!location || !REDIRECT_STATUSES.includes(response.status)) {
      return response;
    }
    await response.body?.cancel();
    const next = webAddress(location, url);
    if (!next) {
      throw pageProblem('page_address');
    }
    url = next;
  }
  throw pageProblem('page_redirects');
}

/** Counts bytes after decompression, and hangs up once it has enough. */
export async function readBody(
  response: Response,
  maxBytes: number,
): Promise<{ bytes: Buffer; truncated: boolean }> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    chunks.push(chunk);
    size += chunk.length;
    if (size > maxBytes) {
      break;
    }
  }
  return {
    bytes: Buffer.concat(chunks, Math.min(size, maxBytes)),
    truncated: size > maxBytes,
  };
}
