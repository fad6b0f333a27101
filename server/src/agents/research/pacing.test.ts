import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createPacing } from './pacing';

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
});
afterEach(() => vi.useRealTimers());

async function startTimes(
  users: string[],
  searchMs: number,
  { signal } = new AbortController(),
) {
  const paced = createPacing();
  const starts: number[] = [];
  const search = () => {
    starts.push(Date.now());
    return new Promise(resolve => setTimeout(resolve, searchMs));
  };
  await Promise.allSettled([
    ...users.map(user => paced(user, signal, search)),
    vi.runAllTimersAsync(),
  ]);
  return starts;
}

test('spreads out one user’s burst', async () => {
  expect(await startTimes([...'aaa'], 900)).toEqual([0, 250, 500]);
});

test('keeps four searches under way at most, whoever asks', async () => {
  expect(await startTimes([...'abcdef'], 900)).toEqual([0, 0, 0, 0, 900, 900]);
});

test('adds no wait when the server answers quickly', async () => {
  expect(await startTimes([...'aaa'], 5)).toEqual([0, 5, 10]);
});

test('sends nothing more after Stop', async () => {
  const run = new AbortController();
  setTimeout(() => run.abort(), 100);
  expect(await startTimes([...'aaa'], 900, run)).toEqual([0]);
});
