import { once } from 'node:events';
import {
  serverFrameSchema,
  type AppFrame,
  type ServerFrame,
} from '@binnacle/protocol';
import { WebSocket } from 'ws';

const FINAL = ['completed', 'failed', 'cancelled'];

export type SocketClient = Awaited<ReturnType<typeof openSocket>>;

/** A socket that has said nothing yet, and keeps every frame that it hears. */
export async function openSocket(serverUrl: string) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/socket`);
  const frames: ServerFrame[] = [];
  const taken = new Set<ServerFrame>();
  socket.setMaxListeners(0);
  socket.on('message', data =>
    frames.push(serverFrameSchema.parse(JSON.parse(String(data)))),
  );
  socket.on('error', () => {});
  const closed = new Promise<number>(resolve => socket.on('close', resolve));
  await once(socket, 'open');

  /** The first matching frame, past or future, that no earlier call returned. */
  async function next(matches: (frame: any) => boolean): Promise<any> {
    for (let index = 0; ; index += 1) {
      while (index === frames.length) {
        await once(socket, 'message');
      }
      const frame = frames[index]!;
      if (!taken.has(frame) && matches(frame)) {
        taken.add(frame);
        return frame;
      }
    }
  }

  return {
    socket,
    frames,
    closed,
    next,
    send: (frame: AppFrame) => socket.send(JSON.stringify(frame)),
    nextPrompt: (runId: string) =>
      next(frame => frame.runId === runId && frame.prompt).then(
        frame => frame.prompt,
      ),
    ending: (runId: string) =>
      next(frame => frame.runId === runId && FINAL.includes(frame.type)),
    close: () => socket.terminate(),
  };
}
