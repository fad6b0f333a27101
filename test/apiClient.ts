import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  isFinal,
  type AuditEntry,
  type Decision,
  type Run,
  type Tokens,
} from '@binnacle/protocol';
import { openSocket } from './socketClient';

const POLL_INTERVAL_MS = 20;
export const RUN_TIMEOUT_MS = 50_000;

export type ApiClient = Awaited<ReturnType<typeof signIn>>;

/** Returns a client for a new device of `email`. Without `initialTokens` it uses the test login. */
export async function signIn(
  server: { url: string },
  email = `${randomUUID()}@example.org`,
  initialTokens?: Tokens,
) {
  let tokens: any = {};

  async function send(method: string, path: string, body?: unknown) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(server.url + path, {
      method,
      headers: {
        authorization: `Bearer ${tokens.accessToken}`,
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const text = await response.text();
    return { status: response.status, body: text && JSON.parse(text) };
  }

  /** Gives any status back. Like the app, it refreshes once on a 401. */
  async function request(method: string, path: string, body?: unknown) {
    const reply = await send(method, path, body);
    if (reply.status !== 401) {
      return reply;
    }
    const { refreshToken } = tokens;
    const refreshed = await send('POST', '/auth/refresh', { refreshToken });
    if (refreshed.status !== 200) {
      return reply;
    }
    tokens = refreshed.body;
    return send(method, path, body);
  }

  const succeeding =
    (method: string) => async (path: string, body?: unknown) => {
      const reply = await request(method, path, body);
      if (reply.status >= 400) {
        throw new Error(`${method} ${path}: ${JSON.stringify(reply)}`);
      }
      return reply.body;
    };
  const [get, post, put] = [
    succeeding('GET'),
    succeeding('POST'),
    succeeding('PUT'),
  ];

  /** Sends a message, in a new conversation unless one is named. */
  async function ask(
    text: string,
    { conversationId, ...fields }: Record<string, unknown> = {},
  ): Promise<Run> {
    const id = conversationId ?? (await post('/conversations', {})).id;
    const message = { id: randomUUID(), text, ...fields };
    return (await post(`/conversations/${id}/messages`, message)).run;
  }

  async function runWhen(
    { id }: { id: string },
    predicate: (run: Run) => unknown,
  ) {
    const deadline = Date.now() + RUN_TIMEOUT_MS;
    for (;;) {
      const run: Run = await get(`/runs/${id}`);
      if (predicate(run)) {
        return run;
      }
      if (isFinal(run.state) || Date.now() > deadline) {
        throw new Error(
          `Run ${id} did not satisfy the predicate: ${JSON.stringify(run)}`,
        );
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  const settled = (run: { id: string }) =>
    runWhen(run, ({ state }) => isFinal(state));
  const decide = (tool: string, decision: Decision) =>
    put(`/permissions/${tool}`, { decision });

  tokens = initialTokens ?? (await post('/dev/sign-in', { email }));
  return {
    email,
    userId: tokens.userId as string,
    deviceId: tokens.deviceId as string,
    tokens: () => tokens,
    request,
    get,
    post,
    put,
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
    decide,
    allow: (...tools: string[]) =>
      Promise.all(tools.map(tool => decide(tool, 'allowed'))),
    ask,
    runWhen,
    settled,
    /** Asks, and waits for the run to end. */
    answer: (...question: Parameters<typeof ask>) =>
      ask(...question).then(settled),
    async audit() {
      const entries: AuditEntry[] = [];
      for (let cursor = '0'; cursor;) {
        const page = await get(`/audit?cursor=${cursor}`);
        entries.push(...page.items);
        cursor = page.next;
      }
      return entries;
    },
    async connect() {
      await get('/me');
      const socket = await openSocket(server.url);
      socket.send({ type: 'hello', token: tokens.accessToken });
      await socket.next(frame => frame.type === 'ready');
      return socket;
    },
  };
}
