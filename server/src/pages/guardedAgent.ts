import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';
import { Agent, buildConnector } from 'undici';
import { mayConnect } from './addressRules';
import { pageProblem } from './problems';

/**
 * Connects only where the address rules allow. Each socket is given the very
 * addresses that were checked, so neither a redirect nor a second DNS answer
 * can lead elsewhere. Aborting closes every socket, half-open ones included.
 */
export function createGuardedAgent(
  allow: readonly string[],
  signal: AbortSignal,
): Agent {
  return new Agent({
    connect(options, done) {
      permittedAddresses(options, allow)
        .then(addresses => {
          signal.throwIfAborted();
          buildConnector({
            signal,
            autoSelectFamily: true,
            lookup: (_host, _options, found) => found(null, addresses),
          })(options, done);
        })
        .catch(error => done(error, null));
    },
  });
}

async function permittedAddresses(
  options: buildConnector.Options,
  allow: readonly string[],
): Promise<LookupAddress[]> {
  const host = options.hostname;
  const port =
    Number(options.port) || (options.protocol === 'https:' ? 443 : 80);
  const addresses = (await lookup(host, { all: true })).filter(({ address }) =>
    mayConnect({ host, port, address }, allow),
  );
  if (addresses.length === 0) {
    throw pageProblem('page_private');
  }
  return addresses;
}
