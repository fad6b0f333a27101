import { once } from 'node:events';
import { expect, test } from 'vitest';
import { runHealthCheck } from './runHealthCheck';

test('a check that exceeds timeoutMs is unavailable', async () => {
  async function waitForAbort(signal: AbortSignal) {
    await once(signal, 'abort');
    signal.throwIfAborted();
  }

  expect(await runHealthCheck(waitForAbort, 1)).toEqual({
    state: 'unavailable',
    message: expect.stringContaining("didn't answer in time"),
  });
});

test('an unexpected error propagates instead of becoming a status message', async () => {
  const error = new TypeError('Unexpected failure');

  await expect(runHealthCheck(() => Promise.reject(error), 1000)).rejects.toBe(
    error,
  );
});
