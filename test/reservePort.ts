import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';

const HOST = '127.0.0.1';
// Below the ephemeral range, from which the kernel serves listen(0) and connect().
const FIRST_PORT = 20_000;
const PORT_COUNT = 10_000;

let nextPort = FIRST_PORT + (process.pid % PORT_COUNT);

/**
 * Returns an unused TCP port, for a server that must know its URL before it listens.
 * Until this process exits it holds the same UDP port, as a lock against other test processes.
 */
export async function reservePort(): Promise<number> {
  const port = nextPort;
  nextPort += 1;
  const lock = createSocket('udp4').unref();
  try {
    await once(lock.bind(port, HOST), 'listening');
    const probe = createServer().listen(port, HOST);
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return port;
  } catch (error) {
    lock.close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') {
      throw error;
    }
    return reservePort();
  }
}
