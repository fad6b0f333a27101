import { setImmediate } from 'node:timers/promises';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { content, startLocalSite, type Route } from '../../../test/localSite';
import { createHttpClient } from './httpClient';
import { readText } from './responseBody';

/** Starts a server with one route, and a client for it. */
async function startServer(route: Route) {
  const site = await startLocalSite({ '/': route });
  const client = createHttpClient();
  const sendRequest = (signal = new AbortController().signal) =>
    client(new URL(site.url), { signal });
  async function fetchText(signal?: AbortSignal) {
    const text = await readText((await sendRequest(signal)).body);
    // The agent pools the socket on a later tick.
    await setImmediate();
    return text;
  }
  return { ...site, sendRequest, fetchText };
}

test('consecutive requests share a socket', async () => {
  const server = await startServer('ok');
  await server.fetchText();
  await server.fetchText();
  expect(server.connections()).toBe(1);
});

test('a request is resent if the server closes its reused socket', async () => {
  const server = await startServer(response =>
    server.requests.length === 2 ? response.destroy() : response.end('ok'),
  );
  await server.fetchText();
  expect(await server.fetchText()).toBe('ok');
});

test('a request is not resent if the server closes a new socket', async () => {
  const { fetchText } = await startServer(response => response.destroy());
  await expect(fetchText()).rejects.toMatchObject({ code: 'ECONNRESET' });
});

test('a request has User-Agent and Accept headers', async () => {
  const { fetchText, requests } = await startServer('ok');
  await fetchText();
  expect(requests[0].headers).toMatchObject({
    'user-agent': 'Binnacle',
    accept: '*/*',
  });
});

test.each([
  ['gzip', gzipSync],
  ['br', brotliCompressSync],
])('a %s body is decompressed', async (encoding, compress) => {
  const { fetchText } = await startServer(
    content('text/plain', compress('ok'), { 'content-encoding': encoding }),
  );
  expect(await fetchText()).toBe('ok');
});

test('data after the end of a gzip stream closes the socket', async () => {
  const server = await startServer(response =>
    response
      .writeHead(200, { 'content-encoding': 'gzip' })
      .write(Buffer.concat([gzipSync('ok'), Buffer.alloc(10)])),
  );
  await server.fetchText();
  await expect.poll(server.openConnections).toBe(0);
});

test('a body over the size limit closes the socket', async () => {
  const server = await startServer(response =>
    response.write(Buffer.alloc(9 * 1024 * 1024)),
  );
  await server.fetchText();
  await expect.poll(server.openConnections).toBe(0);
});

test('data on an idle socket closes it', async () => {
  let socket;
  const server = await startServer(response => {
    socket = response.socket;
    response.end('ok');
  });
  await server.fetchText();
  await expect
    .poll(() => {
      socket.write('extra');
      return server.openConnections();
    })
    .toBe(0);
});

test('an unrequested protocol upgrade fails the request', async () => {
  const { sendRequest } = await startServer(response =>
    response.writeHead(101, { connection: 'upgrade', upgrade: 'h2c' }).end(),
  );
  await expect(sendRequest()).rejects.toThrow('101');
});

test('an abort fails the read of a close-delimited body', async () => {
  const { sendRequest } = await startServer(response =>
    response.socket.write('HTTP/1.0 200 OK\r\n\r\npartial'),
  );
  const controller = new AbortController();
  const reading = readText((await sendRequest(controller.signal)).body);
  controller.abort();
  await expect(reading).rejects.toMatchObject({ name: 'AbortError' });
});

test('an abort on the last chunk fails only the read', async () => {
  const { sendRequest } = await startServer('ok');
  const controller = new AbortController();
  const { body } = await sendRequest(controller.signal);
  const chunks = body[Symbol.asyncIterator]();
  await chunks.next();
  controller.abort();
  await expect(chunks.next()).rejects.toMatchObject({ name: 'AbortError' });
});

test('a late abort does not affect the next request on the socket', async () => {
  const controller = new AbortController();
  const server = await startServer(response => {
    if (server.requests.length === 2) {
      controller.abort();
    }
    response.end('ok');
  });
  await server.fetchText(controller.signal);
  await server.fetchText();
  expect(server.connections()).toBe(1);
});
