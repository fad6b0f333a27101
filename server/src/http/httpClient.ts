import http, {
  type ClientRequest,
  type IncomingHttpHeaders,
  type IncomingMessage,
} from 'node:http';
import https from 'node:https';
import type { Socket } from 'node:net';
import { addAbortSignal, type Readable } from 'node:stream';
import { decompressBody } from './responseBody';

interface RequestOptions extends Pick<
  http.RequestOptions,
  'method' | 'lookup'
> {
  headers?: Record<string, string>;
  body?: string;
  /** Aborting closes the socket, and fails the request or the read of its body. */
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  headers: IncomingHttpHeaders;
  /** Decompressed. The caller must read or destroy it. */
  body: Readable;
}

/** Resolves when the response headers have arrived. */
export type HttpClient = (
  url: URL,
  options: RequestOptions,
) => Promise<HttpResponse>;

const AGENT_OPTIONS = {
  keepAlive: true,
  // Applies to idle sockets only. Common servers close theirs after 5 s.
  timeout: 4000,
  autoSelectFamily: true,
};

/** Firewalls and reverse proxies commonly reject a request without these. */
const DEFAULT_HEADERS = {
  'user-agent': 'Binnacle',
  accept: '*/*',
  'accept-encoding': 'gzip, br',
  'accept-language': '*',
};

export function isConnectionReset(error: unknown): boolean {
  const { code } = error as NodeJS.ErrnoException;
  return code === 'ECONNRESET' || code === 'EPIPE';
}

function destroySocket(this: Socket): void {
  this.destroy();
}

/** Data after the end of a response would otherwise reset the idle timeout indefinitely. */
function closeSocketOnIdleData(request: ClientRequest): void {
  request.once('socket', socket => {
    socket.off('data', destroySocket);
    request.once('close', () => socket.on('data', destroySocket));
  });
}

/**
 * Replaces the `signal` option of `http.request`. With that option, an abort on the last
 * chunk is an uncaught socket error, and an aborted close-delimited body ends normally.
 */
async function waitForResponse(
  request: ClientRequest,
  signal: AbortSignal,
): Promise<HttpResponse> {
  const abortRequest = (): void => void request.destroy();
  signal.addEventListener('abort', abortRequest);
  const message = await new Promise<IncomingMessage>((resolve, reject) => {
    request.on('response', resolve).on('error', reject);
    request.on('upgrade', (_message, socket) => {
      socket.destroy();
      reject(new Error('Received status 101 without requesting an upgrade'));
    });
  }).finally(() => signal.removeEventListener('abort', abortRequest));
  const { statusCode: status = 0, headers } = message;
  const body = decompressBody(addAbortSignal(signal, message));
  return { status, headers, body };
}

/**
 * Returns a client with a connection pool of its own. It follows no redirect, so credentials
 * reach one server only. `fetch` costs three times the CPU, and can't pin a DNS result.
 */
export function createHttpClient(): HttpClient {
  const httpAgent = new http.Agent(AGENT_OPTIONS);
  const httpsAgent = new https.Agent(AGENT_OPTIONS);

  return async function sendRequest(url, options) {
    const { method, lookup, body, signal } = options;
    signal.throwIfAborted();
    const headers = { ...DEFAULT_HEADERS, ...options.headers };
    const request =
      url.protocol === 'https:'
        ? https.request(url, { method, headers, lookup, agent: httpsAgent })
        : http.request(url, { method, headers, lookup, agent: httpAgent });
    closeSocketOnIdleData(request);
    try {
      return await waitForResponse(request.end(body), signal);
    } catch (error) {
      signal.throwIfAborted();
      // The server closed an idle socket just as it was reused.
      if (request.reusedSocket && isConnectionReset(error)) {
        return sendRequest(url, options);
      }
      throw error;
    }
  };
}
