import {
  appFrameSchema,
  SOCKET_UNAUTHORISED,
  type AppFrame,
  type ServerFrame,
} from '@binnacle/protocol';
import websocket, { type WebSocket } from '@fastify/websocket';
import { authenticate } from '../auth/authenticate';
import type { Context } from '../context';
import { mapServerError } from '../db/outage';
import type { Api, Caller } from '../http/api';
import { Problem } from '../problem';
import { handleCommand } from './handleCommand';

const MAX_FRAME_BYTES = 256 * 1024;
const MAX_UNREAD_BYTES = 16 * 1024 * 1024;
const CHECK_EVERY_MS = 30_000;
const MAX_FRAMES_PER_CHECK = 1000;

const POLICY_VIOLATION = 1008;
const SERVICE_RESTART = 1012;

function parseFrame(text: string): AppFrame {
  try {
    return appFrameSchema.parse(JSON.parse(text));
  } catch {
    throw new Problem('bad_frame', "The server didn't understand that frame.");
  }
}

function serveSocket(socket: WebSocket, context: Context): void {
  let session: { token: string; caller: Caller } | undefined;
  let framesSinceCheck = 0;
  let answeredPing = true;
  let turn = Promise.resolve();

  function send(frame: ServerFrame): void {
    if (socket.bufferedAmount > MAX_UNREAD_BYTES) {
      socket.terminate();
    } else {
      socket.send(JSON.stringify(frame));
    }
  }

  function sendError(error: unknown): void {
    const { status, code, message } = mapServerError(error, context.log);
    if (status === 401) {
      socket.close(SOCKET_UNAUTHORISED, code);
    } else {
      send({ type: 'error', error: { code, message } });
    }
  }

  function forward(frame: ServerFrame, { deviceId }: Caller): void {
    if (frame.type !== 'signed_out') {
      send(frame);
    } else if ((frame.deviceId ?? deviceId) === deviceId) {
      send(frame);
      socket.close(SOCKET_UNAUTHORISED, frame.reason);
    }
  }

  async function greet(token: string): Promise<void> {
    const caller = await authenticate(context, token);
    if (socket.readyState === socket.OPEN) {
      session = { token, caller };
      const unsubscribe = context.bus.subscribe(caller.userId, {
        onFrame: frame => forward(frame, caller),
        // Reconnecting is how the app learns what it missed.
        onGap: () => socket.close(SERVICE_RESTART),
      });
      socket.once('close', unsubscribe);
      send({ type: 'ready' });
    }
  }

  async function receive(text: string): Promise<void> {
    const frame = parseFrame(text);
    if (frame.type === 'ping') {
      send({ type: 'pong' });
    } else if (frame.type === 'hello' && !session) {
      await greet(frame.token);
    } else if (frame.type !== 'hello' && session) {
      await handleCommand(context, session.caller, frame);
    } else {
      throw new Problem('hello_first', 'Say hello first, and once.', 401);
    }
  }

  const checks = setInterval(() => {
    if (!session || !answeredPing) {
      socket.terminate();
      return;
    }
    framesSinceCheck = 0;
    answeredPing = false;
    socket.ping();
    authenticate(context, session.token).catch(sendError);
  }, CHECK_EVERY_MS);

  socket.on('pong', () => {
    answeredPing = true;
  });
  socket.on('close', () => clearInterval(checks));
  socket.on('message', data => {
    framesSinceCheck += 1;
    if (framesSinceCheck > MAX_FRAMES_PER_CHECK) {
      socket.close(POLICY_VIOLATION, 'Too many frames. Slow down.');
    } else if (socket.readyState === socket.OPEN) {
      turn = turn.then(() => receive(data.toString())).catch(sendError);
    }
  });
}

export async function socketRoute(api: Api, context: Context): Promise<void> {
  await api.register(websocket, { options: { maxPayload: MAX_FRAME_BYTES } });
  // Public, because the token comes in the first frame.
  api.get(
    '/socket',
    { websocket: true, config: { public: true }, schema: { hide: true } },
    socket => serveSocket(socket, context),
  );
}
