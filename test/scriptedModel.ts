import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { EVENT_STREAM, readChatRequest } from '../dev/model/chatProtocol';
import type { RuleRequest } from '../dev/model/rule';
import { modelRules } from '../dev/model/rules';
import { eventsOf, refusalOf, type Quirks } from './modelQuirks';
import { recordModelRequest } from './recordModelRequest';

export interface ScriptedRequest extends RuleRequest {
  /** The request as it was sent. */
  body: Record<string, unknown>;
  authorization?: string;
}

/** Its value is streamed as JSON. Undefined leaves the reply to the stand-in's rule. */
export type ModelScript = (request: ScriptedRequest) => unknown;

/** The same for every request, or chosen for each. Requests count from 0. */
export type QuirkScript =
  Quirks | ((request: ScriptedRequest, index: number) => Quirks | undefined);

export interface ScriptedModel {
  url: string;
  requests: ScriptedRequest[];
  /** Requests that have been neither answered nor dropped. */
  openConnections(): number;
  close(): Promise<void>;
}

/** A chat completions server on loopback, whose replies and faults a test chooses. */
export async function startScriptedModel(
  script: ModelScript = () => undefined,
  quirkScript: QuirkScript = {},
): Promise<ScriptedModel> {
  const requests: ScriptedRequest[] = [];
  const open = new Set<ServerResponse>();

  async function handleRequest(
    incoming: IncomingMessage,
    response: ServerResponse,
  ) {
    const body = (await json(incoming)) as ScriptedRequest['body'];
    const request = {
      ...readChatRequest(body),
      body,
      authorization: incoming.headers.authorization,
    };
    recordModelRequest(request);
    const index = requests.push(request) - 1;
    const quirks =
      (typeof quirkScript === 'function'
        ? quirkScript(request, index)
        : quirkScript) ?? {};
    const refusal = refusalOf(quirks);
    if (refusal) {
      response.writeHead(refusal.status).end(JSON.stringify(refusal.body));
      return;
    }
    const value =
      (await script(request)) ?? (await modelRules[request.name]?.(request));
    response.writeHead(200, EVENT_STREAM).flushHeaders();
    eventsOf(JSON.stringify(value), quirks).forEach(event =>
      response.write(event),
    );
    if (quirks.ending === 'reset') {
      response.socket?.destroySoon();
    } else if (quirks.ending !== 'stall') {
      response.end();
    }
  }

  const server = createServer((incoming, response) => {
    open.add(response);
    response.on('close', () => open.delete(response));
    // A script that throws is a server that fails.
    handleRequest(incoming, response).catch(error => {
      response.statusCode = 500;
      response.end(JSON.stringify({ error: { message: String(error) } }));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    openConnections: () => open.size,
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
