import type { HttpResponse } from '../http/httpClient';
import { webAddress } from './addressRules';
import { sendGuardedRequest, type RequestScope } from './guardedRequest';
import { pageProblem } from './problems';

export interface PageResponse extends HttpResponse {
  /** The address after redirects. */
  url: URL;
}

const MAX_REDIRECTS = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/** Follows redirects. `checkUrl` may reject each address before it is requested. */
export async function requestPage(
  startUrl: URL,
  scope: RequestScope,
  checkUrl?: (url: URL, scope: RequestScope) => Promise<void>,
): Promise<PageResponse> {
  let url = startUrl;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECTS; redirectCount++) {
    await checkUrl?.(url, scope);
    const { status, headers, body } = await sendGuardedRequest(url, scope);
    if (!headers.location || !REDIRECT_STATUSES.includes(status)) {
      return { url, status, headers, body };
    }
    body.destroy();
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
