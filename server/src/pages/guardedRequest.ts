import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';
import { urlToHttpOptions } from 'node:url';
import type { HttpClient, HttpResponse } from '../http/httpClient';
import { mayConnect } from './addressRules';
import { pageProblem } from './problems';

export const ROBOT_NAME = 'Binnacle';

export interface RequestScope {
  /** The private `host:port` pairs that may be read. */
  allow: readonly string[];
  /** Used for guarded requests only, so that each pooled socket has passed `allow`. */
  sendRequest: HttpClient;
  /** Aborting closes every socket of the scope, including those still connecting. */
  signal: AbortSignal;
}

const HEADERS = {
  'user-agent': `Mozilla/5.0 (compatible; ${ROBOT_NAME}/1.0)`,
  accept: 'text/html,application/xhtml+xml,application/pdf;q=0.9,*/*;q=0.5',
};

async function resolvePermittedAddresses(
  url: URL,
  allow: readonly string[],
): Promise<LookupAddress[]> {
  const host = urlToHttpOptions(url).hostname ?? '';
  const port = Number(url.port || (url.protocol === 'https:' ? 443 : 80));
  const addresses = (await lookup(host, { all: true })).filter(({ address }) =>
    mayConnect({ host, port, address }, allow),
  );
  if (addresses.length === 0) {
    throw pageProblem('page_private');
  }
  return addresses;
}

/**
 * Sends one GET. A new socket receives exactly the addresses that passed the
 * address rules, so a second DNS answer cannot change the destination.
 */
export function sendGuardedRequest(
  url: URL,
  { allow, sendRequest, signal }: RequestScope,
): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    // A DNS lookup cannot be aborted, so its result is abandoned instead.
    signal.addEventListener('abort', () => reject(signal.reason));
    resolvePermittedAddresses(url, allow)
      .then(addresses => {
        signal.throwIfAborted();
        return sendRequest(url, {
          headers: HEADERS,
          signal,
          lookup: (_host, _options, callback) =>
            process.nextTick(callback, null, addresses),
        });
      })
      .then(resolve, reject);
  });
}
