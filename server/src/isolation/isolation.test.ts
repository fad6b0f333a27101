import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { sourceProgram } from '../../../dev/sourceIsolation';
import { Problem } from '../problem';
import { createIsolation } from './isolation';

const entry = new URL('../../../test/unrulyTasks.ts', import.meta.url);
const quick = { lane: 'quick', timeoutMs: 30_000 };
let isolation;

function isAlive(pid) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

beforeEach(() => {
  isolation = createIsolation(sourceProgram(entry));
});

afterEach(async () => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
  await isolation.close();
});

test('one warm child carries bytes, problems and bugs, and holds no credentials', async () => {
  vi.stubEnv('MODEL_API_KEY', 'secret');
  const pid = await isolation.run('pid', null, quick);

  expect(
    await isolation.run('reverse', Uint8Array.of(0, 7, 255), quick),
  ).toEqual(Uint8Array.of(255, 7, 0));
  expect(await isolation.run('environment', null, quick)).not.toHaveProperty(
    'MODEL_API_KEY',
  );
  const problem = await isolation.run('refuse', null, quick).catch(e => e);
  expect(problem).toBeInstanceOf(Problem);
  expect(problem).toMatchObject({ code: 'locked', message: 'It is locked.' });
  await expect(isolation.run('reverse', null, quick)).rejects.toBeInstanceOf(
    TypeError,
  );
  expect(await isolation.run('pid', null, quick)).toBe(pid);
});

test('a task that arrives during a warm-up starts no second child', async () => {
  const onSpawn = vi.fn();
  subscribe('child_process', onSpawn);
  isolation.warm('pid', 'quick');
  await isolation.run('pid', null, quick);
  unsubscribe('child_process', onSpawn);
  expect(onSpawn).toHaveBeenCalledOnce();
});

test('a warm-up for many tasks starts the lane’s two children', async () => {
  const onSpawn = vi.fn();
  subscribe('child_process', onSpawn);
  isolation.warm('pid', 'quick', 6);
  await isolation.run('pid', null, quick);
  unsubscribe('child_process', onSpawn);
  expect(onSpawn).toHaveBeenCalledTimes(2);
});

test.each([
  ['spin', 100, 'too_slow'],
  ['hoardBuffers', 50_000, 'too_large'],
  ['hoardArrays', 50_000, 'too_large'],
  ['exit', 50_000, 'worker_failed'],
])('a child told to %s is replaced', async (name, timeoutMs, code) => {
  const pid = await isolation.run('pid', null, quick);

  await expect(
    isolation.run(name, null, { ...quick, timeoutMs }),
  ).rejects.toMatchObject({ code });

  expect(await isolation.run('pid', null, quick)).not.toBe(pid);
  await expect.poll(() => isAlive(pid)).toBe(false);
});

test('a task runs even if loading it makes its child oversized', async () => {
  const pid = await isolation.run('pid', null, quick);
  expect(await isolation.run('largeModule', null, quick)).toBe(pid);
});

test('an oversized child is replaced after its task', async () => {
  const pid = await isolation.run('largeModule', null, quick);
  expect(await isolation.run('pid', null, quick)).not.toBe(pid);
});

test('quick work passes long work, and aborting ends running and waiting tasks', async () => {
  const stop = new AbortController();
  const long = { timeoutMs: 50_000, signal: stop.signal };
  const pid = await isolation.run('pid', null, long);
  const stuck = Promise.allSettled(
    [1, 2, 3].map(() => isolation.run('hang', null, long)),
  );
  const behind = isolation.run('reverse', [1, 2], { timeoutMs: 50_000 });

  expect(await isolation.run('reverse', [3, 4], quick)).toEqual([4, 3]);
  stop.abort('stopped');

  expect((await stuck).map(({ reason }) => reason)).toEqual(
    Array(3).fill('stopped'),
  );
  expect(await behind).toEqual([2, 1]);
  await expect.poll(() => isAlive(pid)).toBe(false);
});

test('many tasks share two children, which end when idle', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const pids = await Promise.all(
    Array.from({ length: 20 }, () => isolation.run('pid', null, quick)),
  );
  expect(new Set(pids).size).toBe(2);

  vi.advanceTimersByTime(60_000);
  vi.useRealTimers();

  await expect.poll(() => pids.some(isAlive)).toBe(false);
});
