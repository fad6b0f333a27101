import {
  applyRunEvent,
  syncPageSchema,
  type Conversation,
  type Message,
  type Notice,
  type Run,
  type RunEvent,
  type SyncItem,
  type SyncKind,
  type ToolPermission,
} from '@binnacle/protocol';
import { v4 as uuid } from 'uuid';
import { withRun } from '../../src/stores/thread';
import { queuedRun, type ScriptedEvent } from './runScripts';
import { refuse, scriptFetch } from './scriptedFetch';
import { scriptSockets, type Network } from './scriptedSockets';

const SYNC_PAGE_SIZE = 50;
const SYNC_KINDS = syncPageSchema
  .omit({ cursor: true, more: true, epoch: true, reset: true })
  .keyof().options;

export type ScriptedServer = ReturnType<typeof startScriptedServer>;

/** A backend in memory, behind fetch and WebSocket, whose runs replay scripted events. */
export function startScriptedServer() {
  const network: Network = { state: 'up' };
  const sockets = scriptSockets(network);
  const { routes, requests } = scriptFetch(network);
  const account = { userId: uuid(), deviceId: uuid() };
  const catalogue: { tools: ToolPermission[]; notice?: Notice } = { tools: [] };
  const synced = new Map<
    string,
    { kind: SyncKind; key: string; at: number; item?: unknown }
  >();
  const messages: Message[] = [];
  const runs: Run[] = [];
  const epoch = uuid();
  let cursor = 0;

  /** Without an item, it deletes. */
  function put<Kind extends SyncKind>(
    kind: Kind,
    key: string,
    item?: SyncItem<Kind>,
  ) {
    synced.delete(key);
    synced.set(key, { kind, key, item, at: ++cursor });
    sockets.broadcast({ type: 'changed' });
  }

  function putConversation(change: Partial<Conversation> = {}): Conversation {
    const id = change.id ?? uuid();
    const conversation: Conversation = {
      id,
      title: 'New conversation',
      pinned: false,
      scope: 'general',
      running: false,
      unread: false,
      updatedAt: new Date(Date.now() + cursor).toISOString(),
      ...(synced.get(id)?.item as object),
      ...change,
    };
    put('conversations', id, conversation);
    return conversation;
  }

  function runWithId(id?: string): Run {
    return runs.find(run => run.id === id) ?? refuse(404);
  }

  function ask(
    conversationId: string,
    text: string,
    id = uuid(),
    attachmentIds?: string[],
  ) {
    if (!messages.some(message => message.id === id)) {
      const run = queuedRun(conversationId, text);
      const position = messages.length + 1;
      const createdAt = new Date().toISOString();
      const common = {
        conversationId,
        createdAt,
        runId: run.id,
        components: [],
      };
      runs.push(run);
      messages.push(
        { ...common, id, role: 'user', text, position, attachmentIds },
        {
          ...common,
          id: run.messageId,
          role: 'assistant',
          text: '',
          position: position + 1,
        },
      );
    }
    const at = messages.findIndex(message => message.id === id);
    const [message, answer] = messages.slice(at).map(asItStands);
    return { message, answer, run: runWithId(message?.runId) };
  }

  function asItStands(message: Message): Message {
    return message.role === 'user'
      ? message
      : withRun(message, runWithId(message.runId));
  }

  /** Numbers the events as the next of the newest run, and sends them. */
  function replay(script: ScriptedEvent[]): void {
    for (const scripted of script) {
      const run = runs.pop()!;
      const event: RunEvent = { ...scripted, runId: run.id, seq: run.seq + 1 };
      runs.push(applyRunEvent(run, event));
      sockets.broadcast(event);
    }
  }

  routes['POST /auth/refresh'] = () => ({
    ...account,
    accessToken: uuid(),
    refreshToken: uuid(),
    expiresIn: 900,
  });
  routes['GET /notice'] = () => ({ notice: catalogue.notice });
  routes['GET /permissions'] = () => ({ items: catalogue.tools });
  routes['GET /runs/:id'] = ({ id }) => runWithId(id);
  routes['POST /conversations'] = ({ body }) => putConversation(body);
  routes['PATCH /conversations/:id'] = ({ id, body }) =>
    putConversation({ id, ...body });
  routes['DELETE /conversations/:id'] = ({ id }) => put('conversations', id);
  routes['POST /conversations/:id/messages'] = ({ id, body }) =>
    ask(id, body.text, body.id, body.attachmentIds);
  routes['GET /conversations/:id/messages'] = ({ id, query }) => {
    const before = messages.filter(
      ({ conversationId, position }) =>
        conversationId === id && position < Number(query.cursor ?? Infinity),
    );
    const items = before.slice(-Number(query.limit)).map(asItStands);
    const next =
      before.length > items.length ? String(items[0]?.position) : undefined;
    return synced.get(id)?.item ? { items, next } : refuse(404);
  };
  routes['GET /sync'] = ({ query }) => {
    const reset = (query.epoch ?? epoch) !== epoch;
    const since = reset ? 0 : Number(query.since);
    const rows = [...synced.values()]
      .filter(({ at }) => at > since)
      .slice(0, SYNC_PAGE_SIZE);
    const changes = SYNC_KINDS.map(kind => {
      const ofKind = rows.filter(row => row.kind === kind);
      const changed = ofKind.flatMap(({ item }) => item ?? []);
      const deleted = ofKind.filter(({ item }) => !item).map(({ key }) => key);
      return [kind, { changed, deleted }];
    });
    const more = rows.length === SYNC_PAGE_SIZE;
    return {
      ...Object.fromEntries(changes),
      cursor: rows.at(-1)?.at ?? since,
      more,
      epoch,
      reset,
    };
  };

  return {
    network,
    sockets,
    routes,
    requests,
    account,
    catalogue,
    runs,
    put,
    putConversation,
    ask,
    replay,
  };
}
