import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpClient } from './httpClient';

/** Starts a server, and returns a function that requests its root through one client. */
async function startServer(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  const url = new URL(
    `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
  );
  const sendRequest = createHttpClient();
  return async () => {
    const body = await readText(await sendRequest(url, {}));
    // The agent pools the socket on a later tick.
    await setImmediate();
    return body;
  };
}

test('consecutive requests share a socket', async () => {
  const fetchText = await startServer((request, response) =>
    response.end(String(request.socket.remotePort)),
  );
  expect(await fetchText()).toBe(await fetchText());
});

test('a request is resent if the server closes its reused socket', async () => {
  let requestCount = 0;
  const fetchText = await startServer((request, response) => {
    requestCount += 1;
    return requestCount === 2 ? request.socket.destroy() : response.end('ok');
  });
  await fetchText();
  expect(await fetchText()).toBe('ok');
});

test('a request is not resent if the server closes a new socket', async () => {
  const fetchText = await startServer(request => request.socket.destroy());
  await expect(fetchText()).rejects.toMatchObject({ code: 'ECONNRESET' });
});
