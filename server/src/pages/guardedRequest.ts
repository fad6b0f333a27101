import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { urlToHttpOptions } from 'node:url';
import { mayConnect } from './addressRules';
import { pageProblem } from './problems';

export const ROBOT_NAME = 'Binnacle';

export interface RequestScope {
  /** The private `host:port` pairs that may be read. */
  allow: readonly string[];
  /** Aborting closes every socket of the scope, including those still connecting. */
  signal: AbortSignal;
}

const HEADERS = {
  'user-agent': `Mozilla/5.0 (compatible; ${ROBOT_NAME}/1.0)`,
  accept: 'text/html,application/xhtml+xml,application/pdf;q=0.9,*/*;q=0.5',
  'accept-encoding': 'gzip, br',
  'accept-language': '*',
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
 * Sends one GET on a new socket. The socket receives exactly the addresses that
 * passed the address rules, so a second DNS answer cannot change the destination.
 */
export function sendGuardedRequest(
  url: URL,
  { allow, signal }: RequestScope,
): Promise<IncomingMessage> {
  const client = url.protocol === 'https:' ? https : http;
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    // A DNS lookup cannot be aborted, so its result is abandoned instead.
    signal.addEventListener('abort', () => reject(signal.reason));
    resolvePermittedAddresses(url, allow)
      .then(addresses => {
        signal.throwIfAborted();
        const agent = new client.Agent({
          autoSelectFamily: true,
          lookup: (_host, _options, callback) =>
            process.nextTick(callback, null, addresses),
        });
        client
          .get(url, { agent, headers: HEADERS, signal }, resolve)
          .on('error', reject);
      })
      .catch(reject);
  });
}
