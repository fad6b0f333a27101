import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { startLocalSite } from '../../../test/localSite';
import { streamChat } from './chatStream';

const EVENT = 'data: {"choices":[{"delta":{"content":"é😀"}}]}\n\n';

/** Serves `body` one byte at a time, and returns the deltas that the client reads. */
async function readDeltas(body: string) {
  const site = await startLocalSite({
    '/chat/completions': async response => {
      response.writeHead(200, { 'content-type': 'text/event-stream' });
      for (const byte of Buffer.from(body)) {
        response.write(Buffer.of(byte));
        await setImmediate();
      }
      response.end();
    },
  });
  const { signal } = new AbortController();
  return Readable.from(streamChat(site, {}, signal)).toArray();
}

test('a character that is split across chunks is decoded', async () => {
  expect(await readDeltas(EVENT)).toMatchObject([{ content: 'é😀' }]);
});

test('the event after a byte order mark is read', async () => {
  expect(await readDeltas(`\ufeff${EVENT}`)).toHaveLength(1);
});
