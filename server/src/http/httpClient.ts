import http, { type IncomingMessage, type RequestOptions } from 'node:http';
import https from 'node:https';

/** Resolves when the headers have arrived. The caller must read or destroy the response. */
export type HttpClient = (
  url: URL,
  options: RequestOptions & { body?: string },
) => Promise<HttpResponse>;

export type HttpResponse = IncomingMessage & { statusCode: number };

const AGENT_OPTIONS = {
  keepAlive: true,
  // Applies to idle sockets only. Common servers close theirs after 5 s.
  timeout: 4000,
  autoSelectFamily: true,
};

/**
 * Returns a client with a connection pool of its own. It follows no redirect, so credentials
 * reach one server only. `fetch` costs three times the CPU, and can't pin a DNS result.
 */
export function createHttpClient(): HttpClient {
  const httpAgent = new http.Agent(AGENT_OPTIONS);
  const httpsAgent = new https.Agent(AGENT_OPTIONS);

  const sendRequest: HttpClient = (url, options) =>
    new Promise((resolve, reject) => {
      const request =
        url.protocol === 'https:'
          ? https.request(url, { ...options, agent: httpsAgent })
          : http.request(url, { ...options, agent: httpAgent });
      let hasResponse = false;
      request.on('response', response => {
        hasResponse = true;
        resolve(response as HttpResponse);
      });
      request.on('error', (error: NodeJS.ErrnoException) => {
        // The server closed an idle socket just as it was reused.
        if (
          request.reusedSocket &&
          !hasResponse &&
          error.code === 'ECONNRESET'
        ) {
          resolve(sendRequest(url, options));
        } else {
          reject(error);
        }
      });
      request.end(options.body);
    });
  return sendRequest;
}
