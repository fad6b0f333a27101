import {
  serverFrameSchema,
  type AppFrame,
  type ErrorReply,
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

/** RFC 6455 close codes with which the server enforces its frame rate and size limits. */
const LIMIT_ERRORS = new Map<number | undefined, ErrorReply['error']>([
  [
    1008,
    {
      code: 'too_many',
      message: 'That was too much at once. Wait a moment and try again.',
    },
  ],
  [
    1009,
    {
      code: 'too_large',
      message: 'That was too large to send to your server.',
    },
  ],
]);

export function openWebSocket(url: string, handlers: LinkHandlers): Link {
  const socket = new WebSocket(url.replace(/^http/, 'ws'));
  socket.onopen = handlers.onOpen;
  socket.onclose = ({ code }) => {
    const error = LIMIT_ERRORS.get(code);
    if (error) {
      handlers.onFrame({ type: 'error', error });
    }
    handlers.onClose(code);
  };
  socket.onmessage = ({ data }) => {
    // Unknown frame types from a newer server are ignored.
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
