import type { AppFrame, ServerFrame } from '@binnacle/protocol';

export interface Network {
  /** A `silent` network swallows everything without an error. */
  state: 'up' | 'down' | 'silent';
}

/** Takes the place of WebSocket, and is the server's end of each one. */
export function scriptSockets(network: Network) {
  const open = new Set<ScriptedSocket>();
  const received: AppFrame[] = [];
  const dialledAt: number[] = [];

  class ScriptedSocket {
    onopen?: () => void;
    onclose?: (event: { code: number }) => void;
    onmessage?: (event: { data: string }) => void;

    constructor() {
      open.add(this);
      dialledAt.push(Date.now());
      void Promise.resolve().then(() =>
        network.state === 'down' ? this.close(1006) : this.onopen?.(),
      );
    }

    send(text: string) {
      const frame: AppFrame = JSON.parse(text);
      received.push(frame);
      if (frame.type === 'hello' || frame.type === 'ping') {
        this.deliver({ type: frame.type === 'hello' ? 'ready' : 'pong' });
      }
    }

    deliver(frame: ServerFrame) {
      if (network.state === 'up') {
        const data = JSON.stringify(frame);
        void Promise.resolve().then(() => this.onmessage?.({ data }));
      }
    }

    close(code = 1000) {
      open.delete(this);
      this.onclose?.({ code });
    }
  }
  Object.assign(globalThis, { WebSocket: ScriptedSocket });

  return {
    open,
    received,
    dialledAt,
    broadcast: (frame: ServerFrame) =>
      open.forEach(socket => socket.deliver(frame)),
    drop: (code = 1006) => open.forEach(socket => socket.close(code)),
  };
}
