import * as z from 'zod';
import { ExplainedError } from '../api/httpErrors';
import { sendRequest } from '../api/httpRequest';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];
const CHECK_TIMEOUT_MS = 10_000;

function originOf(typed: string): string {
  const address = typed.includes('://') ? typed : `https://${typed}`;
  if (!z.url({ protocol: /^https?$/ }).safeParse(address).success) {
    throw new ExplainedError('Enter an address such as binnacle.example.org.');
  }
  const { protocol, hostname, origin } = new URL(address);
  if (protocol === 'http:' && !LOOPBACK.includes(hostname)) {
    throw new ExplainedError(
      'Use an https address, so that your data travels encrypted.',
    );
  }
  return origin;
}

/** The origin of the server at an address as someone typed or pasted it. */
export async function findServer(typed: string): Promise<string> {
  const origin = originOf(typed.trim());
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
