import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';

/** A string is served as HTML. */
export type Route = string | ((response: ServerResponse, url: URL) => unknown);

/** A web server on loopback that lasts for the current test. */
export async function startLocalSite(routes: Record<string, Route>) {
  const site = await openLocalSite(routes);
  onTestFinished(site.close);
  return site;
}

export async function openLocalSite(routes: Record<string, Route>) {
  const requests: { url: URL; headers: IncomingHttpHeaders }[] = [];
  let connections = 0;
  const server = createServer((request, response) => {
    const url = new URL(request.url!, `http://${request.headers.host}`);
    requests.push({ url, headers: request.headers });
    const route = routes[url.pathname] ?? status(404);
    (typeof route === 'string' ? content('text/html', route) : route)(
      response,
      url,
    );
  }).on('connection', () => connections++);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const { port } = server.address() as AddressInfo;
  return {
    port,
    host: `127.0.0.1:${port}`,
    url: `http://127.0.0.1:${port}`,
    requests,
    paths: () => requests.map(({ url }) => url.pathname),
    connections: () => connections,
    close: () => server.close().closeAllConnections(),
    openConnections: promisify(server.getConnections.bind(server)),
  };
}

export function content(type: string, body: string | Uint8Array, headers = {}) {
  return (response: ServerResponse) =>
    response.writeHead(200, { 'content-type': type, ...headers }).end(body);
}

export function json(value: unknown) {
  return content('application/json', JSON.stringify(value));
}

export function status(code: number, headers = {}) {
  return (response: ServerResponse) => response.writeHead(code, headers).end();
}

export function stall() {}

export function article(title: string, ...paragraphs: string[]) {
  const body = paragraphs.map(text => `<p>${text}</p>`).join('');
  return `<!doctype html><html><head><title>${title}</title></head><body><article>${body}</article></body></html>`;
}
