import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { SOCKET_UNAUTHORISED, type ServerFrame } from '@binnacle/protocol';
import { openSocket } from '../socketClient';
import type { WorkloadContext } from './operations';

const MAX_CONNECTION_MS = 3000;
const RECONNECT_DELAY_MS = 100;

function assertConsecutiveEvents(frames: ServerFrame[]) {
  const lastSeqByRunId = new Map<string, number>();
  for (const { runId, seq } of frames.filter(frame => 'seq' in frame)) {
    const lastSeq = lastSeqByRunId.get(runId) ?? seq - 1;
    if (seq !== lastSeq + 1) {
      throw new Error(`Run ${runId} sent seq ${seq} after ${lastSeq}`);
    }
    lastSeqByRunId.set(runId, seq);
  }
}

/** Listens on a random node for a random time, then drops the connection without a close frame. */
export async function observeSocket({
  cluster,
  client,
  random,
}: WorkloadContext) {
  const { url } = random.pickItem(cluster.nodes);
  const socket = await openSocket(url).catch(() => sleep(RECONNECT_DELAY_MS));
  if (socket) {
    socket.send({ type: 'hello', token: client.accessToken });
    await sleep(random.nextFraction() * MAX_CONNECTION_MS);
    socket.close();
    assert.notEqual(await socket.closed, SOCKET_UNAUTHORISED);
    assertConsecutiveEvents(socket.frames);
  }
}

/** Opens an authenticated socket that never reads. */
export async function openPausedSocket(url: string, token: string) {
  const connection = await openSocket(url);
  connection.send({ type: 'hello', token });
  connection.socket.pause();
  return connection;
}
