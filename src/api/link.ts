import {
  serverFrameSchema,
  type AppFrame,
  type ServerFrame,
} from '@binnacle/protocol';

/** One connection to the server's socket. */
export interface Link {
  send(frame: AppFrame): void;
  /** No handler is called afterwards. */
  close(): void;
}

export interface LinkHandlers {
  onOpen(): void;
  onFrame(frame: ServerFrame): void;
  onClose(code?: number): void;
}

export function openWebSocket(url: string, handlers: LinkHandlers): Link {
  const socket = new WebSocket(url.replace(/^http/, 'ws'));
  socket.onopen = handlers.onOpen;
  socket.onclose = ({ code }) => handlers.onClose(code);
  socket.onmessage = ({ data }) => {
    // A newer server may send frames that this release doesn't know.
    const frame = serverFrameSchema.safeParse(JSON.parse(data));
    if (frame.success) {
      handlers.onFrame(frame.data);
    }
  };
  return {
    send: frame => socket.send(JSON.stringify(frame)),
    close() {
      socket.onopen = socket.onclose = socket.onmessage = null;
      socket.close();
    },
  };
}
