import {
  SOCKET_UNAUTHORISED,
  type AppFrame,
  type ServerFrame,
} from '@binnacle/protocol';
import { createStore, type StoreApi } from 'zustand';
import type { Link, LinkHandlers } from './link';

const QUIET_MS = 15_000;
const REPLY_MS = 8_000;
const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 15_000;

/** A dropped link is `connecting`, and `offline` once a new one has failed. */
type ConnectionStatus = 'connecting' | 'online' | 'offline';

export interface Connection {
  store: StoreApi<{ status: ConnectionStatus }>;
  /** Connects without waiting for the backoff, or tests the link if it is up. */
  check(): void;
  /** Replaces the link, which a network change can leave open but dead. */
  reconnect(): void;
  /** While the link is down, the frame waits for the next one. */
  send(frame: AppFrame): void;
  close(): void;
}

interface ConnectionParts {
  openLink(handlers: LinkHandlers): Link;
  /** Given the token that the server refused, it gets a new one. */
  accessToken(refused?: string): Promise<string>;
  onFrame(frame: ServerFrame): void;
}

/** Keeps the one socket signed in and alive. */
export function createConnection(parts: ConnectionParts): Connection {
  const store: Connection['store'] = createStore(() => ({
    status: 'connecting',
  }));
  let phase: 'waiting' | 'dialling' | 'ready' | 'pinged' | 'closed' = 'waiting';
  let link: Link | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let refusedToken: string | undefined;
  const unsent: AppFrame[] = [];

  function enter(next: typeof phase, limitMs: number, then: () => void): void {
    phase = next;
    clearTimeout(timer);
    timer = setTimeout(then, limitMs);
  }

  function hangUp(): void {
    clearTimeout(timer);
    link?.close();
    link = undefined;
  }

  function retry(): void {
    hangUp();
    const delay = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
    // Jitter keeps devices from returning all at once after a restart.
    enter('waiting', delay * (0.5 + Math.random() / 2), dial);
    store.setState({ status: failures++ === 0 ? 'connecting' : 'offline' });
  }

  function ping(): void {
    enter('pinged', REPLY_MS, retry);
    link?.send({ type: 'ping' });
  }

  function receive(frame: ServerFrame): void {
    if (frame.type === 'ready' || phase !== 'dialling') {
      enter('ready', QUIET_MS, ping);
    }
    if (frame.type === 'ready') {
      failures = 0;
      unsent.splice(0).forEach(waiting => link?.send(waiting));
      store.setState({ status: 'online' });
    }
    parts.onFrame(frame);
  }

  async function dial(): Promise<void> {
    hangUp();
    phase = 'dialling';
    const token = await parts.accessToken(refusedToken).catch(() => undefined);
    if (phase !== 'dialling') {
      return;
    }
    if (token === undefined) {
      return retry();
    }
    refusedToken = undefined;
    enter('dialling', REPLY_MS, retry);
    link = parts.openLink({
      onOpen: () => link?.send({ type: 'hello', token }),
      onFrame: receive,
      onClose(code) {
        refusedToken = code === SOCKET_UNAUTHORISED ? token : undefined;
        retry();
      },
    });
  }

  return {
    store,
    check() {
      if (phase === 'waiting') {
        void dial();
      } else if (phase === 'ready') {
        ping();
      }
    },
    reconnect() {
      if (phase === 'waiting') {
        void dial();
      } else if (link) {
        retry();
      }
    },
    send(frame) {
      if (store.getState().status === 'online') {
        link?.send(frame);
      } else {
        unsent.push(frame);
      }
    },
    close() {
      hangUp();
      phase = 'closed';
    },
  };
}
