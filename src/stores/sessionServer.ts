import * as z from 'zod';
import { ExplainedError } from '../api/httpErrors';
import { sendRequest } from '../api/httpRequest';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];
const CHECK_TIMEOUT_MS = 10_000;

function parseOrigin(input: string): string {
  const address = input.includes('://') ? input : `https://${input}`;
  if (!z.url({ protocol: /^https?$/ }).safeParse(address).success) {
    throw new ExplainedError('Enter an address such as binnacle.example.org.');
  }
  const { protocol, hostname, origin } = new URL(address);
  // App Transport Security exempts local hosts, so iOS would allow them in a release build.
  const allowsHttp = __DEV__ && LOOPBACK.includes(hostname);
  if (protocol === 'http:' && !allowsHttp) {
    throw new ExplainedError(
      'Use an https address, so that your data travels encrypted.',
    );
  }
  return origin;
}

/** Returns the origin of the address in `input`, once its /health route has responded. */
export async function findServer(input: string): Promise<string> {
  const origin = parseOrigin(input.trim());
  try {
    await sendRequest(
      `${origin}/health`,
      { method: 'GET', timeoutMs: CHECK_TIMEOUT_MS },
      z.object({}),
    );
  } catch {
    throw new ExplainedError(
      `No Binnacle server answered at ${origin}. Check the address and your connection.`,
    );
  }
  return origin;
}
